import { describe, expect, it } from 'vitest';

import { calculatePastScoreRange, createPastScore } from './pastScore';
import { buildCard, buildRound, PARS } from '../../test';
import { summarizeRound } from '../round/summary';

describe('calculatePastScoreRange', () => {
  it('excludes a nine-hole total from 18 holes', () => {
    expect(calculatePastScoreRange({ card: buildCard(), rating: 72 })).toEqual({
      min: 58,
      max: 162,
    });
  });

  it('scales to nine holes', () => {
    const card = buildCard(PARS.slice(0, 9));

    expect(calculatePastScoreRange({ card, rating: 36 })).toEqual({ min: 29, max: 81 });
  });

  it('uses the rating when the pars are unknown', () => {
    const card = buildCard(PARS.map(() => null));

    expect(calculatePastScoreRange({ card, rating: 70.4 })).toEqual({ min: 57, max: 162 });
  });
});

describe('createPastScore', () => {
  it('counts for handicap however long ago it was played, and stays private', () => {
    const { setup } = buildRound({ pastScoreTotal: 85, localDate: '2020-05-01' });

    const round = createPastScore('score-id', setup, Date.UTC(2026, 5, 6));

    expect(summarizeRound(round)).toMatchObject({
      differential: 11.3,
      exclusionReason: null,
      localDate: '2020-05-01',
      visibility: 'private',
      isPosted: false,
    });
  });
});
