import { FREE_ARCHIVE_ROUND_COUNT, type RoundSummary } from '@tap-in/golf-rules';

import type { Entitlement } from '@/services/api/api';

import { selectAccount } from '../account/accountSlice';
import type { RootState } from '../createStore';
import { selectHandicapRecord, selectRoundSummaries } from '../rounds/roundSelectors';

/** `trialUsed` follows the trial, and `expired` follows a paid period. */
export type PremiumStage = 'trialAvailable' | 'trial' | 'trialUsed' | 'premium' | 'expired';

export function selectEntitlement(state: RootState): Entitlement {
  return selectAccount(state).entitlement;
}

export function selectPremiumStage(state: RootState): PremiumStage {
  const { isPremium, isTrial, isTrialAvailable, premiumUntil } = selectEntitlement(state);
  if (isPremium) return isTrial ? 'trial' : 'premium';
  if (isTrialAvailable) return 'trialAvailable';
  return isTrial || premiumUntil === null ? 'trialUsed' : 'expired';
}

/** How many of the oldest finished rounds are past the free archive. */
export function selectLockedRoundCount(state: RootState): number {
  if (selectEntitlement(state).isPremium) return 0;
  return Math.max(selectRoundSummaries(state).length - FREE_ARCHIVE_ROUND_COUNT, 0);
}

export function selectIsRoundLocked(state: RootState, roundId: string): boolean {
  return (
    selectLockedRoundCount(state) > 0 &&
    selectRoundSummaries(state).findIndex(({ id }) => id === roundId) >= FREE_ARCHIVE_ROUND_COUNT
  );
}

/** The round of the latest differential, once an index is established. */
export function selectOutlookRound(state: RootState): RoundSummary | undefined {
  const { handicapIndex, entries } = selectHandicapRecord(state);
  return handicapIndex === null ? undefined : entries.at(-1)?.rounds.at(-1);
}
