import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/components/common';
import { usePremium } from '@/hooks/usePremium';
import { describeError } from '@/services/api/apiError';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync/connectivity';

import type { BillingActions } from './useBillingActions';

const ERROR_MESSAGES = { trial_unavailable: 'This account has already had its free trial.' };

interface BillingNoticeProps {
  actions: BillingActions;
  /** Shown while there is no result, failure or lost connection to report. */
  fallback: ReactNode;
}

export function BillingNotice({
  actions: { error, isRestoreComplete },
  fallback,
}: BillingNoticeProps): ReactElement {
  const { isPremium } = usePremium();
  const isOnline = useAppSelector(selectIsOnline);

  if (isPremium && isRestoreComplete) {
    return (
      <Notice
        icon="check-circle-outline"
        title="Premium restored"
        message="Everything is unlocked again."
      />
    );
  }
  if (isPremium) return <>{fallback}</>;
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-off-outline"
        tone="neutral"
        title="You're offline"
        message="Connect to unlock Premium. After that it works without a signal."
      />
    );
  }
  if (error) {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        title="That didn't go through"
        message={describeError(error, ERROR_MESSAGES)}
      />
    );
  }
  if (isRestoreComplete) {
    return (
      <Notice
        icon="information-outline"
        tone="neutral"
        title="Nothing to restore"
        message="This account has no active trial or subscription."
      />
    );
  }
  return <>{fallback}</>;
}
