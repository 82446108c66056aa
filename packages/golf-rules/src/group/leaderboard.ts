import { isCompeting } from './players';
import type { GroupPlayer } from './types';
import { sumIfAllPresent } from '../arithmetic';
import { rankByLowestScore, type Ranked } from '../scoring/ranking';
import { calculateScorecard } from '../scoring/scorecard';

export type ScoreBasis = 'gross' | 'net';

export interface GroupStanding {
  player: GroupPlayer;
  courseHandicap: number | null;
  scoredHoleCount: number;
  /** `null` without a score, and on the net basis also without a course handicap. */
  total: number | null;
  toPar: number | null;
  /** `toPar`, or on a card that lacks a par, the total over the holes that every player has scored. */
  rankingScore: number | null;
}

function calculateStanding(player: GroupPlayer, basis: ScoreBasis): GroupStanding {
  const { courseHandicap, totals } = calculateScorecard(player);
  const toPar = basis === 'gross' ? totals.toPar : totals.netToPar;
  return {
    player,
    courseHandicap,
    scoredHoleCount: totals.scoredHoleCount,
    total: totals[basis],
    toPar,
    rankingScore: toPar,
  };
}

/** The total of `player` over the holes that all of `players` have scored. */
function sumSharedHoles(
  player: GroupPlayer,
  players: GroupPlayer[],
  basis: ScoreBasis,
): number | null {
  const scorecards = players.map(calculateScorecard);
  const sharedHoles = calculateScorecard(player).holes.filter(({ number }) =>
    scorecards.every(({ holes }) =>
      holes.some((hole) => hole.number === number && hole.gross !== null),
    ),
  );
  return sumIfAllPresent(sharedHoles.map((hole) => hole[basis]));
}

/** Ranks by score to par over the holes that each player has scored, or by strokes without a par. */
export function calculateGroupLeaderboard(
  players: readonly GroupPlayer[],
  basis: ScoreBasis,
): Ranked<GroupStanding>[] {
  const standings = players.filter(isCompeting).map((player) => calculateStanding(player, basis));
  const scoredStandings = standings.filter(({ total }) => total !== null);

  if (scoredStandings.some(({ toPar }) => toPar === null)) {
    const scoredPlayers = scoredStandings.map(({ player }) => player);
    for (const standing of scoredStandings) {
      standing.rankingScore = sumSharedHoles(standing.player, scoredPlayers, basis);
    }
  }
  return rankByLowestScore(standings, ({ rankingScore }) => rankingScore);
}

export interface GroupLead {
  leaders: GroupPlayer[];
  /** The strokes between the leaders and the next player. */
  margin: number;
}

/** Returns `null` while no player with a score is behind another. */
export function findGroupLead(leaderboard: readonly Ranked<GroupStanding>[]): GroupLead | null {
  const leaders = leaderboard.filter(({ position }) => position === 1);
  const leadingScore = leaders[0]?.entry.rankingScore ?? null;
  const nextScore = leaderboard[leaders.length]?.entry.rankingScore ?? null;
  if (leadingScore === null || nextScore === null) return null;
  return { leaders: leaders.map(({ entry }) => entry.player), margin: nextScore - leadingScore };
}
