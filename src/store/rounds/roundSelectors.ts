import { createSelector } from '@reduxjs/toolkit';
import {
  calculateHandicapRecord,
  compareRoundsByDate,
  type Round,
  type RoundSummary,
  type Visibility,
} from '@tap-in/golf-rules';

import { selectAccount } from '../account/accountSlice';
import { selectPreferences } from '../account/preferencesSlice';
import type { RootState } from '../createStore';
import { isRoundOpen } from './roundsSlice';

/** A finished round is present only after `useRound` or `loadRound` has asked for it. */
export function selectRound(state: RootState, roundId: string): Round | undefined {
  return state.rounds.loadedRounds[roundId];
}

export function selectRoundSummary(state: RootState, roundId: string): RoundSummary | undefined {
  return state.rounds.summaries[roundId];
}

/** Most recently played first. */
export const selectOpenRounds = createSelector(
  (state: RootState) => state.rounds.loadedRounds,
  (rounds) =>
    Object.values(rounds)
      .filter(isRoundOpen)
      .sort((a, b) => b.progress.updatedAt - a.progress.updatedAt),
);

/** When two devices each started a round offline, the later one is active and the other counts as saved. */
export function selectActiveRound(state: RootState): Round | undefined {
  return selectOpenRounds(state).find((round) => round.progress.status === 'active');
}

export const selectSavedRounds = createSelector(
  selectOpenRounds,
  selectActiveRound,
  (rounds, activeRound) => rounds.filter((round) => round !== activeRound),
);

/** Every finished round, newest first. */
export const selectRoundSummaries = createSelector(
  (state: RootState) => state.rounds.summaries,
  (summaries) => Object.values(summaries).sort((a, b) => compareRoundsByDate(b, a)),
);

export const selectHandicapRecord = createSelector(selectRoundSummaries, (summaries) =>
  calculateHandicapRecord(summaries),
);

export function selectHandicapIndex(state: RootState): number | null {
  return selectHandicapRecord(state).handicapIndex;
}

/** The visibility last used, on this phone or in the newest round. At first it follows the account's privacy. */
export function selectDefaultVisibility(state: RootState): Visibility {
  const lastVisibility =
    selectPreferences(state).lastVisibility ??
    selectRoundSummaries(state).find((summary) => !summary.isPastScore)?.visibility;
  return lastVisibility ?? (selectAccount(state).isPrivate ? 'followers' : 'public');
}
