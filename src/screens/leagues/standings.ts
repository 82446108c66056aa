import { rankByLowestScore } from '@tap-in/golf-rules';

import type { LeagueMemberScores, UserSummary } from '@/services/api/api';
import { formatShortDate } from '@/utils/formatDates';
import { formatPosition, formatToPar } from '@/utils/formatGolf';
import { formatCount, formatDecimal } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

export type LeaderboardKind = 'gross' | 'net' | 'average';

interface Result {
  /** `null` for a member without a score on this leaderboard. */
  scoreText: string | null;
  detail: string;
  strokes?: number;
  isUnderPar?: boolean;
  /** Set when the viewer may open the round. */
  roundId?: string;
}

export interface Standing extends Result {
  user: UserSummary;
  isViewer: boolean;
  isLeader: boolean;
  positionText: string;
}

function describeResult(scores: LeagueMemberScores, kind: LeaderboardKind): Result {
  if (kind === 'average') {
    if (scores.recentAverage === null) return { scoreText: null, detail: 'No rounds in 30 days' };
    return {
      scoreText: formatDecimal(scores.recentAverage),
      detail: formatCount(scores.recentRoundCount, 'round'),
    };
  }

  const bestScore = scores[kind];
  if (!bestScore)
    return { scoreText: null, detail: scores.gross ? 'Needs a handicap index' : 'No rounds yet' };

  const { strokes, toPar, round } = bestScore;
  return {
    scoreText: formatToPar(toPar),
    detail: round
      ? joinDetails(formatShortDate(round.localDate), round.courseName)
      : 'Followers-only round',
    strokes,
    isUnderPar: toPar < 0,
    roundId: round?.id,
  };
}

export function buildStandings(
  members: LeagueMemberScores[],
  kind: LeaderboardKind,
  viewerId: string,
): Standing[] {
  const ranking = rankByLowestScore(members, (scores) =>
    kind === 'average' ? scores.recentAverage : (scores[kind]?.toPar ?? null),
  );
  return ranking.map(({ entry, ...rank }) => ({
    ...describeResult(entry, kind),
    user: entry.user,
    isViewer: entry.user.id === viewerId,
    isLeader: rank.position === 1,
    positionText: formatPosition(rank),
  }));
}
