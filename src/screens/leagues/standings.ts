import { rankByLowestScore } from '@tap-in/golf-rules';

import type { Standing } from '@/components/leaderboard/StandingRow';
import type { LeagueMemberScores } from '@/services/api/api';
import { formatShortDate } from '@/utils/formatDates';
import { formatToPar } from '@/utils/formatGolf';
import { formatCount, formatDecimal } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

export type LeaderboardKind = 'gross' | 'net' | 'average';

export interface LeagueStanding extends Standing {
  userId: string;
  /** Set when the viewer may open the round. */
  roundId?: string;
}

type Result = Pick<
  LeagueStanding,
  'detail' | 'scoreCaption' | 'scoreText' | 'isUnderPar' | 'roundId'
>;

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
      ? joinDetails(round.courseName, formatShortDate(round.localDate))
      : 'Shared with followers',
    scoreCaption: String(strokes),
    isUnderPar: toPar < 0,
    roundId: round?.id,
  };
}

export function buildStandings(
  members: LeagueMemberScores[],
  kind: LeaderboardKind,
  viewerId: string,
): LeagueStanding[] {
  const ranking = rankByLowestScore(members, (scores) =>
    kind === 'average' ? scores.recentAverage : (scores[kind]?.toPar ?? null),
  );
  return ranking.map(({ entry, ...rank }) => ({
    ...rank,
    ...describeResult(entry, kind),
    userId: entry.user.id,
    name: entry.user.displayName,
    isViewer: entry.user.id === viewerId,
  }));
}
