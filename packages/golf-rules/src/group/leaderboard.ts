import { isCompeting } from './players';
import type { GroupPlayer } from './types';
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
}

function calculateStanding(player: GroupPlayer, basis: ScoreBasis): GroupStanding {
  const { courseHandicap, totals } = calculateScorecard(player);
  return {
    player,
    courseHandicap,
    scoredHoleCount: totals.scoredHoleCount,
    total: totals[basis],
    toPar: basis === 'gross' ? totals.toPar : totals.netToPar,
  };
}

/** Ranks by score to par over the holes that each player has scored. */
export function calculateGroupLeaderboard(
  players: readonly GroupPlayer[],
  basis: ScoreBasis,
): Ranked<GroupStanding>[] {
  const standings = players.filter(isCompeting).map((player) => calculateStanding(player, basis));
  return rankByLowestScore(standings, ({ toPar }) => toPar);
}

export interface GroupLead {
  leaders: GroupPlayer[];
  /** The strokes between the leaders and the next player. */
  margin: number;
}

/** Returns `null` while no player with a score is behind another. */
export function findGroupLead(leaderboard: readonly Ranked<GroupStanding>[]): GroupLead | null {
  const leaders = leaderboard.filter(({ position }) => position === 1);
  const leadingToPar = leaders[0]?.entry.toPar ?? null;
  const nextToPar = leaderboard[leaders.length]?.entry.toPar ?? null;
  if (leadingToPar === null || nextToPar === null) return null;
  return { leaders: leaders.map(({ entry }) => entry.player), margin: nextToPar - leadingToPar };
}
