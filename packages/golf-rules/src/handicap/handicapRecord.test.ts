import { describe, expect, it } from 'vitest';

import { calculateHandicapRecord } from './handicapRecord';
import { buildCard, buildRound, PARS, type RoundOptions } from '../../test';
import { summarizeRound } from '../round/summary';

const NINE_HOLE_CARD = buildCard(PARS.slice(0, 9));

/** On slope 113 the differential is the score over the rating of 72, or 36 for a nine. */
function buildSummary(options: RoundOptions) {
  return summarizeRound(buildRound({ slope: 113, ...options }));
}

describe('calculateHandicapRecord', () => {
  it('orders a back-dated score by the date played', () => {
    const { entries } = calculateHandicapRecord([
      buildSummary({ gross: 87, localDate: '2026-05-02' }),
      buildSummary({ gross: 84, localDate: '2026-05-01' }),
    ]);

    expect(entries.map((entry) => entry.differential)).toEqual([12, 15]);
  });

  it('records the index after each entry', () => {
    const { entries } = calculateHandicapRecord([
      buildSummary({ gross: 87, localDate: '2026-05-01' }),
      buildSummary({ gross: 84, localDate: '2026-05-02' }),
      buildSummary({ gross: 90, localDate: '2026-05-03' }),
      buildSummary({ gross: 82, localDate: '2026-05-04' }),
    ]);

    expect(entries.map((entry) => entry.indexAfter)).toEqual([null, null, 10, 9]);
  });

  it('marks the differentials that make the index', () => {
    const { entries } = calculateHandicapRecord([
      buildSummary({ gross: 87, localDate: '2026-05-01' }),
      buildSummary({ gross: 84, localDate: '2026-05-02' }),
      buildSummary({ gross: 90, localDate: '2026-05-03' }),
    ]);

    expect(entries.map((entry) => entry.isCounted)).toEqual([false, true, false]);
  });

  it('leaves out an unrated round', () => {
    const { entries } = calculateHandicapRecord([buildSummary({ gross: 85, rating: null })]);

    expect(entries).toEqual([]);
  });

  it('pairs a nine with the next one, on the later date', () => {
    const { entries } = calculateHandicapRecord([
      buildSummary({ card: NINE_HOLE_CARD, gross: 43, localDate: '2026-05-01' }),
      buildSummary({ gross: 90, localDate: '2026-05-02' }),
      buildSummary({ card: NINE_HOLE_CARD, gross: 44, localDate: '2026-05-03' }),
    ]);

    expect(entries).toMatchObject([
      { differential: 18 },
      { differential: 15, localDate: '2026-05-03' },
    ]);
  });

  it('holds a third nine until it has a pair', () => {
    const { unpairedNine } = calculateHandicapRecord([
      buildSummary({ card: NINE_HOLE_CARD, gross: 43, localDate: '2026-05-01' }),
      buildSummary({ card: NINE_HOLE_CARD, gross: 44, localDate: '2026-05-02' }),
      buildSummary({ card: NINE_HOLE_CARD, gross: 45, localDate: '2026-05-03' }),
    ]);

    expect(unpairedNine?.gross).toBe(45);
  });
});
