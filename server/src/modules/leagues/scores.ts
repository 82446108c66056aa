import { DAY_MS, LEAGUE_AVERAGE_DAY_COUNT, type Timestamp } from '@tap-in/golf-rules';
import { and, count, eq, gte, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';

import { getLeague, isApprovedMember } from './queries';
import type { BestScore, League, MemberScores } from './schemas';
import { canViewRound, isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { leagueMembers, rounds, users } from '../../db/schema';
import { userSummarySelection } from '../users/selections';

/** The member's rounds since `startedAfter` that have `score`, and whose figures the viewer may see. */
function isRankedRound(
  viewerId: string,
  league: League,
  score: Column,
  startedAfter: Timestamp,
): SQL | undefined {
  const canViewFigures = league.isPrivate
    ? sql`(${leagueMembers.isSharingFollowerScores} or ${canViewRound(viewerId)})`
    : canViewRound(viewerId);
  return and(
    eq(rounds.userId, leagueMembers.userId),
    isNotNull(score),
    gte(rounds.startedAt, startedAfter),
    canViewFigures,
  );
}

/** Of equal scores the earliest is shown. */
function selectBestScore(viewerId: string, league: League, toPar: Column): SQL<BestScore | null> {
  return sql`(
    select json_build_object(
      'strokes', ${rounds.leagueGross} - ${rounds.leagueToPar} + ${toPar},
      'toPar', ${toPar},
      'round', case when ${canViewRound(viewerId)} then json_build_object(
        'id', ${rounds.id},
        'courseName', ${rounds.summary} -> 'courseName',
        'localDate', ${rounds.localDate}
      ) end
    )
    from ${rounds}
    where ${isRankedRound(viewerId, league, toPar, league.createdAt)}
    order by ${toPar}, ${rounds.startedAt}
    limit 1
  )`;
}

/** The figures of all three leaderboards, by member name. The app ranks them. */
export async function listMemberScores(
  db: Database,
  viewerId: string,
  leagueId: string,
  now: Timestamp,
): Promise<MemberScores[]> {
  const league = await getLeague(db, viewerId, leagueId, 'member');
  const recent = db
    .select({
      average: sql<number | null>`round(avg(${rounds.leagueGross}), 1)::float`.as('average'),
      roundCount: count().as('round_count'),
    })
    .from(rounds)
    .where(
      isRankedRound(viewerId, league, rounds.leagueGross, now - LEAGUE_AVERAGE_DAY_COUNT * DAY_MS),
    )
    .as('recent');

  return db
    .select({
      user: userSummarySelection,
      gross: selectBestScore(viewerId, league, rounds.leagueToPar),
      net: selectBestScore(viewerId, league, rounds.leagueNetToPar),
      recentAverage: recent.average,
      recentRoundCount: recent.roundCount,
    })
    .from(leagueMembers)
    .innerJoin(users, eq(users.id, leagueMembers.userId))
    .crossJoinLateral(recent)
    .where(
      and(eq(leagueMembers.leagueId, leagueId), isApprovedMember, isNotBlocked(viewerId, users.id)),
    )
    .orderBy(users.displayName, users.id);
}
