import {
  createRound,
  updateHoleScore,
  updateProgress,
  type HoleChanges,
  type NewRoundSetup,
  type RoundStatus,
} from '@tap-in/golf-rules';

import type { AppThunk } from '../createStore';
import { selectDefaultVisibility, selectOpenRounds, selectRound } from './roundSelectors';
import { addRound, editRound } from './roundThunks';

type RoundAction = AppThunk<Promise<boolean>>;

function setRoundStatus(roundId: string, status: RoundStatus): RoundAction {
  return editRound(roundId, (round, now) => updateProgress(round, { status }, now));
}

export function saveRoundForLater(roundId: string): RoundAction {
  return setRoundStatus(roundId, 'saved');
}

export function deleteRound(roundId: string): RoundAction {
  return setRoundStatus(roundId, 'deleted');
}

function saveOtherActiveRounds(roundId: string): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const otherRounds = selectOpenRounds(getState()).filter(
      ({ id, progress }) => id !== roundId && progress.status === 'active',
    );
    return Promise.all(otherRounds.map(({ id }) => dispatch(saveRoundForLater(id))));
  };
}

/** Saves any other active round for later. Repeating the call with the same `roundId` adds no round. */
export function startRound(roundId: string, setup: NewRoundSetup): RoundAction {
  return async (dispatch, getState) => {
    if (selectRound(getState(), roundId)) return true;
    await dispatch(saveOtherActiveRounds(roundId));
    const visibility = selectDefaultVisibility(getState());
    return dispatch(addRound(createRound({ id: roundId, setup, visibility, now: Date.now() })));
  };
}

/** Saves any other active round for later. */
export function resumeRound(roundId: string): RoundAction {
  return async (dispatch) => {
    await dispatch(saveOtherActiveRounds(roundId));
    return dispatch(setRoundStatus(roundId, 'active'));
  };
}

export function updateHole(roundId: string, holeNumber: number, changes: HoleChanges): RoundAction {
  return editRound(roundId, (round, now) => updateHoleScore(round, holeNumber, changes, now));
}

export function setCurrentHole(roundId: string, currentHole: number): RoundAction {
  return editRound(roundId, (round, now) => updateProgress(round, { currentHole }, now));
}
