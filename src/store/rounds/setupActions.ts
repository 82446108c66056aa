import { createPastScore, updateSetup, type NewRoundSetup } from '@tap-in/golf-rules';

import type { AppThunk } from '../createStore';
import { addRound, editRound } from './roundThunks';

/** Repeating the call with the same `roundId` adds no score. Resolves to whether it was saved. */
export function addPastScore(roundId: string, setup: NewRoundSetup): AppThunk<Promise<boolean>> {
  return addRound(createPastScore(roundId, setup, Date.now()));
}

/** Resolves to whether it was saved. */
export function updateRoundSetup(
  roundId: string,
  changes: Partial<NewRoundSetup>,
): AppThunk<Promise<boolean>> {
  return editRound(roundId, (round, now) => updateSetup(round, changes, now));
}
