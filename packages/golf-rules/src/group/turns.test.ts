import { describe, expect, it } from 'vitest';

import { findGroupHoleToScore, findPlayerToScore } from './turns';
import { buildRound } from '../../test';

describe('findPlayerToScore', () => {
  it('skips scored and picked-up holes, and wraps around', () => {
    const players = [
      buildRound(),
      buildRound({ scores: [4] }),
      buildRound({ scores: [{ isPickedUp: true }] }),
    ];

    expect(findPlayerToScore(players, 1, 1)).toBe(players[0]);
  });
});

describe('findGroupHoleToScore', () => {
  const round = buildRound({ status: 'active', scores: [4] });

  it('stays on the current hole while a guest has no score on it', () => {
    expect(findGroupHoleToScore(round, [buildRound()])).toBe(1);
  });

  it('moves on when every guest has a score', () => {
    expect(findGroupHoleToScore(round, [buildRound({ scores: [5] })])).toBe(2);
  });
});
