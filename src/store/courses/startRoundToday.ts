import { buildRoundSetup, type RoundSetupOptions } from '@tap-in/golf-rules';

import { getLocalDate } from '@/utils/formatDates';

import type { AppThunk } from '../createStore';
import { startRound } from '../rounds/roundActions';
import { selectHandicapIndex } from '../rounds/roundSelectors';
import { synchronizeAccount } from '../sync/outboxThunks';
import { selectIsRestoring } from '../sync/syncSlice';

/** What the golfer chooses for a round. */
export type RoundChoices = Omit<RoundSetupOptions, 'handicapIndex' | 'localDate'>;

/** Reads the index and the date at the call, since a screen can stay open overnight. */
export function startRoundToday(
  roundId: string,
  choices: RoundChoices,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    // A round keeps the index that it starts with, so a new phone first finishes its download.
    if (selectIsRestoring(getState())) await dispatch(synchronizeAccount());

    const handicapIndex = selectHandicapIndex(getState());
    const localDate = getLocalDate(Date.now());
    return dispatch(startRound(roundId, buildRoundSetup({ ...choices, handicapIndex, localDate })));
  };
}
