import { describe, expect, it } from 'vitest';

import { rankByLowestScore } from './ranking';

describe('rankByLowestScore', () => {
  it('gives tied entries one position and skips the next', () => {
    const ranking = rankByLowestScore([74, 70, 72, 72], (score) => score);

    expect(ranking).toEqual([
      { entry: 70, position: 1, isTied: false },
      { entry: 72, position: 2, isTied: true },
      { entry: 72, position: 2, isTied: true },
      { entry: 74, position: 4, isTied: false },
    ]);
  });

  it('puts an entry without a score last, without a position', () => {
    const ranking = rankByLowestScore([null, 81], (score) => score);

    expect(ranking.map(({ position }) => position)).toEqual([1, null]);
  });
});
