import type { Timestamp } from '@tap-in/golf-rules';

import type { Entitlement } from '@/services/api/api';

import { selectEntitlement } from './premiumSelectors';
import { expireEntitlement, setEntitlement } from '../account/accountSlice';
import type { AppThunk } from '../createStore';

/** A delay above 2^31 ms (24.8 days) overflows, and a long one ignores changes of the clock. */
const MAX_TIMER_DELAY_MS = 60_000;

export type BillingOperation = 'startTrial' | 'purchase' | 'restore';

/** Rejects when the call fails, and leaves the last known entitlement unchanged. */
export function runBillingOperation(operation: BillingOperation): AppThunk<Promise<Entitlement>> {
  return async (dispatch, _getState, { services }) => {
    const entitlement = await services.billingService[operation]();
    dispatch(setEntitlement({ entitlement, receivedAt: Date.now() }));
    return entitlement;
  };
}

/** Never rejects. It discards the response when a newer entitlement arrived during the call. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const knownEntitlement = selectEntitlement(getState());
    const entitlement = await services.billingService.getStatus().catch(() => null);
    if (entitlement && selectEntitlement(getState()) === knownEntitlement) {
      dispatch(setEntitlement({ entitlement, receivedAt: Date.now() }));
    }
  };
}

/** Ends premium at `premiumUntil`, without the network. Returns the function that cancels it. */
export function scheduleExpiry(premiumUntil: Timestamp): AppThunk<() => void> {
  return (dispatch) => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkExpiry(): void {
      const remainingMs = premiumUntil - Date.now();
      if (remainingMs <= 0) dispatch(expireEntitlement());
      else timer = setTimeout(checkExpiry, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    }

    checkExpiry();
    return () => clearTimeout(timer);
  };
}
