import { useEffect, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store/hooks';
import {
  refreshEntitlement,
  runBillingOperation,
  type BillingOperation,
} from '@/store/premium/billingThunks';
import { showSnackbar } from '@/store/snackbarSlice';

const UNLOCK_MESSAGES = {
  startTrial: 'Your free trial has started.',
  purchase: 'Welcome to Premium.',
};

export interface BillingActions {
  pendingOperation: BillingOperation | null;
  error: unknown;
  /** The last operation was a restore that got an answer, with or without an entitlement. */
  isRestoreComplete: boolean;
  runOperation: (operation: BillingOperation) => void;
}

/** Refreshes the entitlement on mount. `onUnlocked` runs after a trial starts or a purchase succeeds. */
export function useBillingActions(onUnlocked?: () => void): BillingActions {
  const dispatch = useAppDispatch();
  const { isPending, error, runAction } = useAsyncAction();
  const [lastOperation, setLastOperation] = useState<BillingOperation | null>(null);

  useEffect(() => void dispatch(refreshEntitlement()), [dispatch]);

  // After a failure the server may have granted a trial whose response was lost.
  useEffect(() => {
    if (error) void dispatch(refreshEntitlement());
  }, [dispatch, error]);

  function runOperation(operation: BillingOperation): void {
    if (isPending) return;
    setLastOperation(operation);
    void runAction(async () => {
      const { isPremium } = await dispatch(runBillingOperation(operation));
      if (!isPremium || operation === 'restore') return;
      dispatch(showSnackbar(UNLOCK_MESSAGES[operation]));
      onUnlocked?.();
    });
  }

  return {
    pendingOperation: isPending ? lastOperation : null,
    error,
    isRestoreComplete: lastOperation === 'restore' && !isPending && !error,
    runOperation,
  };
}
