import { buildRoundSetup, type RoundSetupOptions } from '@tap-in/golf-rules';

import { getLocalDate } from '@/utils/formatDates';

import type { AppThunk } from '../createStore';
import { startRound } from '../rounds/roundActions';
import { selectHandicapIndex } from '../rounds/roundSelectors';

/** What the golfer chooses for a round. */
export type RoundChoices = Omit<RoundSetupOptions, 'handicapIndex' | 'localDate'>;

/** Reads the index and the date at the call, since a screen can stay open overnight. */
export function startRoundToday(
  roundId: string,
  choices: RoundChoices,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const handicapIndex = selectHandicapIndex(getState());
    const localDate = getLocalDate(Date.now());
    return dispatch(startRound(roundId, buildRoundSetup({ ...choices, handicapIndex, localDate })));
  };
}
