import {
  calculateGroupLeaderboard,
  extractPlayerScores,
  type RoundStatus,
} from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';

import { describeLead } from './groupText';
import type { PlayerList } from './useGroupPlayers';

describe('describeLead for Alex, who plays with two Toms', () => {
  it.each<[RoundStatus, (number | null)[], string]>([
    ['active', [4, null, null], 'No leader yet'],
    ['active', [4, 4, 4], 'All square'],
    ['active', [3, 5, 6], 'You lead by 2'],
    ['active', [5, 4, 6], 'Tom K leads by 1'],
    ['active', [4, 5, 4], 'You and Tom B share the lead'],
    ['finished', [5, 5, 4], 'Tom B won by 1'],
  ])('describes %s rounds of %j as "%s"', (status, strokes, expectedText) => {
    const players = ['Alex Morgan', 'Tom Keller', 'Tom Berg'].map((name, slot) => ({
      slot,
      name,
      userId: name,
      ...extractPlayerScores(buildRound({ status, scores: strokes.slice(slot, slot + 1) })),
    })) as PlayerList;

    expect(describeLead(calculateGroupLeaderboard(players, 'gross'), players)).toBe(expectedText);
  });
});
