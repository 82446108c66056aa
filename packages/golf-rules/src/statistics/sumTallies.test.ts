import { describe, expect, it } from 'vitest';

import { sumTallies } from './sumTallies';
import { buildRound } from '../../test';
import { summarizeRound } from '../round/summary';
import { createEmptyTallies, tallyHoles } from '../scoring/holeTallies';
import { calculateScorecard } from '../scoring/scorecard';

describe('sumTallies', () => {
  it('equals the tallies of all the holes taken together', () => {
    const rounds = [
      buildRound({ scores: [{ strokes: 4, putts: 1, fairway: 'left' }, 6, null, null, 3] }),
      buildRound({ scores: [{ strokes: 5, putts: 3, fairway: 'hit' }, 4, null, null, 6] }),
    ];

    const totals = sumTallies(rounds.map(summarizeRound));

    expect(totals).toEqual(tallyHoles(rounds.flatMap((round) => calculateScorecard(round).holes)));
  });

  it('takes nothing from a past score', () => {
    const pastScore = summarizeRound(buildRound({ pastScoreTotal: 85 }));

    expect(sumTallies([pastScore])).toEqual(createEmptyTallies());
  });
});
