import type { Timestamp } from '@tap-in/golf-rules';

import { useAppSelector } from '@/store/hooks';
import {
  selectEntitlement,
  selectPremiumStage,
  type PremiumStage,
} from '@/store/premium/premiumSelectors';

export interface PremiumStatus {
  isPremium: boolean;
  stage: PremiumStage;
  /** The end of the current or last premium period. */
  premiumUntil: Timestamp | null;
}

/** The gate of every premium feature. It needs no network, and changes at expiry. */
export function usePremium(): PremiumStatus {
  return {
    isPremium: useAppSelector((state) => selectEntitlement(state).isPremium),
    stage: useAppSelector(selectPremiumStage),
    premiumUntil: useAppSelector((state) => selectEntitlement(state).premiumUntil),
  };
}
