import type { ReactElement } from 'react';

import { describeError } from '@/services/api/apiError';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: unknown;
  messagesByCode?: Record<string, string>;
}

/** Describes a failed action. It renders nothing without `error`. */
export function ErrorNotice({ error, messagesByCode }: ErrorNoticeProps): ReactElement | null {
  if (!error) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      message={describeError(error, messagesByCode)}
    />
  );
}
