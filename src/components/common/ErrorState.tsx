import type { ReactElement } from 'react';

import { describeError, hasErrorStatus, isUnreachableError } from '@/services/api/apiError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  // A retry can't change a refusal.
  if (hasErrorStatus(error, 403, 404)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title="This is hidden"
        message="It was deleted, or it isn't shared with you."
      />
    );
  }

  const isUnreachable = isUnreachableError(error);
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isUnreachable ? 'No connection' : "That didn't load"}
      message={describeError(error)}
    >
      <Button label="Try again" variant="outlined" onPress={onRetry} />
    </EmptyState>
  );
}
