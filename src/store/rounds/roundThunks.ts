import type { Round, Timestamp } from '@tap-in/golf-rules';

import { readRounds } from '@/services/storage/roundStorage';
import { saveLocalChange } from '@/services/sync/changes';
import { roundCollection } from '@/services/sync/collections';

import type { AppThunk } from '../createStore';
import { localApi } from '../localApi';
import { selectRound } from './roundSelectors';
import {
  addLoadedRound,
  beginRoundEdit,
  endRoundEdit,
  isRoundOpen,
  receiveStoredRounds,
} from './roundsSlice';
import { writeAndSync } from '../sync/outboxThunks';

/** Brings the state and the queries up to date with `rounds`, which SQLite has committed. */
export function publishStoredRounds(rounds: Round[]): AppThunk {
  return (dispatch) => {
    dispatch(receiveStoredRounds(rounds));
    if (!rounds.every(isRoundOpen)) dispatch(localApi.util.invalidateTags(['FinishedRounds']));
  };
}

/** Resolves to `undefined` when this phone has no such round. */
export function loadRound(roundId: string): AppThunk<Promise<Round | undefined>> {
  return async (dispatch, getState, { database }) => {
    if (!selectRound(getState(), roundId)) {
      const [round] = await database.execute((orm) => readRounds(orm, [roundId]));
      if (round) dispatch(addLoadedRound(round));
    }
    return selectRound(getState(), roundId);
  };
}

/** Stores a new round. Resolves to whether it was saved. */
export function addRound(round: Round): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isSaved = await dispatch(
      writeAndSync((orm) => saveLocalChange(orm, roundCollection, round)),
    );
    if (isSaved) dispatch(publishStoredRounds([round]));
    return isSaved;
  };
}

/** Must be pure: it runs on the round that the screen shows and again on the stored one. */
export type RoundEdit = (round: Round, now: Timestamp) => Round;

/**
 * The one way to change a round. The screen updates at once, then one transaction writes the round
 * and its outbox entry. A failed write is undone on screen. Resolves to whether it was saved.
 */
export function editRound(roundId: string, edit: RoundEdit): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const shownRound = selectRound(getState(), roundId) ?? (await dispatch(loadRound(roundId)));
    if (!shownRound) throw new Error(`round ${roundId} does not exist`);

    const now = Date.now();
    dispatch(beginRoundEdit(edit(shownRound, now)));

    let storedRound = shownRound;
    const isSaved = await dispatch(
      writeAndSync(async (orm) => {
        [storedRound = shownRound] = await readRounds(orm, [roundId]);
        await saveLocalChange(orm, roundCollection, edit(storedRound, now));
      }),
    );

    dispatch(endRoundEdit(roundId));
    dispatch(publishStoredRounds([isSaved ? edit(storedRound, now) : storedRound]));
    return isSaved;
  };
}
