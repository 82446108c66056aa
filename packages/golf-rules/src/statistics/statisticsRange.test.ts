import { describe, expect, it } from 'vitest';

import { filterRoundsByRange } from './statisticsRange';
import { buildRoundSeries } from '../../test';
import { summarizeRound } from '../round/summary';

describe('filterRoundsByRange', () => {
  it.each([
    ['last5', 5],
    ['last20', 20],
    ['thisYear', 10],
    ['all', 25],
  ] as const)('%s keeps the newest %i of 25 daily rounds up to January 10', (range, roundCount) => {
    const summaries = buildRoundSeries(Array(25).fill({ gross: 85 }), Date.UTC(2026, 0, 10))
      .map(summarizeRound)
      .reverse();

    const rounds = filterRoundsByRange(summaries, range, '2026-01-10');

    expect(rounds).toEqual(summaries.slice(0, roundCount));
  });
});
