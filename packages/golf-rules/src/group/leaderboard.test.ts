import { describe, expect, it } from 'vitest';

import { calculateGroupLeaderboard, findGroupLead } from './leaderboard';
import { listGuestPlayers } from './players';
import { buildCard, buildGroup, buildRound, type GuestOptions } from '../../test';

function buildPlayers(guests: GuestOptions[]) {
  return listGuestPlayers(buildGroup(buildRound(), guests), null);
}

describe('calculateGroupLeaderboard', () => {
  it('ranks 81 off 9 first on net 72, and a player without scores last and blank', () => {
    const players = buildPlayers([
      { name: 'B', courseHandicap: 20 },
      { name: 'A', courseHandicap: 9, gross: 81 },
    ]);

    expect(calculateGroupLeaderboard(players, 'net')).toMatchObject([
      { position: 1, entry: { player: { name: 'A' }, total: 72, toPar: 0, scoredHoleCount: 18 } },
      { position: null, entry: { player: { name: 'B' }, total: null, toPar: null } },
    ]);
  });

  it('gives a +2 guest with gross 72 a net 74', () => {
    const players = buildPlayers([{ name: 'June', courseHandicap: -2, gross: 72 }]);

    expect(calculateGroupLeaderboard(players, 'net')).toMatchObject([{ entry: { total: 74 } }]);
  });

  it('ranks by score to par, not by strokes, when players are through different holes', () => {
    const players = buildPlayers([
      { name: 'One hole', scores: [5] },
      { name: 'Three holes', scores: [4, 5, 4] },
    ]);

    expect(calculateGroupLeaderboard(players, 'gross')).toMatchObject([
      { entry: { player: { name: 'Three holes' }, toPar: 0 } },
      { entry: { player: { name: 'One hole' }, toPar: 1 } },
    ]);
  });

  it('ranks by strokes over the holes that everyone has scored when the card has no pars', () => {
    const card = buildCard(Array(18).fill(null));
    const players = buildPlayers([
      { name: 'No holes', card },
      { name: 'Two holes', card, scores: [5, 6] },
      { name: 'Three holes', card, scores: [4, 5, 7] },
    ]);

    expect(calculateGroupLeaderboard(players, 'gross')).toMatchObject([
      { position: 1, entry: { player: { name: 'Three holes' }, rankingScore: 9 } },
      { position: 2, entry: { player: { name: 'Two holes' }, rankingScore: 11 } },
      { position: null, entry: { player: { name: 'No holes' } } },
    ]);
  });

  it('subtracts only the strokes received on the holes scored', () => {
    const players = buildPlayers([{ name: 'Dad', courseHandicap: 18, scores: [5, 6] }]);

    expect(calculateGroupLeaderboard(players, 'net')).toMatchObject([{ entry: { toPar: 0 } }]);
  });

  it("allocates strokes by each player's own tee", () => {
    const redCard = buildCard().map((hole) => ({ ...hole, strokeIndex: 19 - hole.number }));
    const players = buildPlayers([
      { name: 'Red', courseHandicap: 8, scores: [5], card: redCard },
      { name: 'White', courseHandicap: 8, scores: [5] },
    ]);

    expect(calculateGroupLeaderboard(players, 'net')).toMatchObject([
      { entry: { player: { name: 'White' }, total: 4 } },
      { entry: { player: { name: 'Red' }, total: 5 } },
    ]);
  });

  it.each(['invited', 'declined', 'left'] as const)('omits a player with status %s', (status) => {
    const players = buildPlayers([{ name: 'Priya' }]).map((player) => ({ ...player, status }));

    expect(calculateGroupLeaderboard(players, 'gross')).toEqual([]);
  });
});

describe('findGroupLead', () => {
  it('returns tied leaders with their margin over the next player', () => {
    const players = buildPlayers([
      { name: 'A', scores: [4] },
      { name: 'B', scores: [6] },
      { name: 'C', scores: [4] },
    ]);

    const lead = findGroupLead(calculateGroupLeaderboard(players, 'gross'));

    expect(lead).toMatchObject({ leaders: [{ name: 'A' }, { name: 'C' }], margin: 2 });
  });

  it.each([
    ['all players are tied', [4]],
    ['only one player has a score', []],
  ])('returns null when %s', (_case, scores) => {
    const players = buildPlayers([
      { name: 'A', scores: [4] },
      { name: 'B', scores },
    ]);

    expect(findGroupLead(calculateGroupLeaderboard(players, 'gross'))).toBeNull();
  });
});
