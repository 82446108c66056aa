import { describe, expect, it } from 'vitest';

import { calculateCareerTotals } from './careerTotals';
import { buildCard, buildRound, PARS } from '../../test';
import { summarizeRound } from '../round/summary';

describe('calculateCareerTotals', () => {
  it('has no scores without rounds', () => {
    const totals = calculateCareerTotals([]);

    expect(totals).toEqual({ roundCount: 0, courseCount: 0, bestGross: null, averageGross: null });
  });

  it('counts a nine and an incomplete round, but not their scores', () => {
    const rounds = [
      buildRound({ gross: 90 }),
      buildRound({ gross: 45, card: buildCard(PARS.slice(0, 9)), courseId: 'other-course' }),
      buildRound({ scores: [4, 5, 5] }),
    ];

    const totals = calculateCareerTotals(rounds.map(summarizeRound));

    expect(totals).toEqual({ roundCount: 3, courseCount: 2, bestGross: 90, averageGross: 90 });
  });
});
