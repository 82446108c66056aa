import { DAY_MS, LEAGUE_AVERAGE_DAY_COUNT, type Timestamp } from '@tap-in/golf-rules';
import {
  and,
  count,
  eq,
  gte,
  isNotNull,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';

import { getLeague, isApprovedMember } from './queries';
import type { BestScore, MemberScores } from './schemas';
import { canViewRound, isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { leagueMembers, rounds, users } from '../../db/schema';
import { defineStatement } from '../../db/statements';
import { userSummarySelection } from '../users/selections';

const VIEWER_ID = sql.placeholder('viewerId');

/** `users` is the member's row in the outer query. */
const CAN_VIEW_ROUND = canViewRound(VIEWER_ID, users.isPrivate);

const CAN_VIEW_FIGURES = sql`(
  (${sql.placeholder('isLeaguePrivate')} and ${leagueMembers.isSharingFollowerScores})
  or ${CAN_VIEW_ROUND}
)`;

/** The member's rounds since `startedAfter` that have `score`, and whose figures the viewer may see. */
function isRankedRound(score: Column, startedAfter: Placeholder): SQL | undefined {
  return and(
    eq(rounds.userId, leagueMembers.userId),
    isNotNull(score),
    gte(rounds.startedAt, startedAfter),
    // Unlike `startedAt` this is clamped, so a round dated in the future expires like any other.
    gte(rounds.postedAt, startedAfter),
    CAN_VIEW_FIGURES,
  );
}

/** Of equal scores the earliest is shown. */
function selectBestScore(toPar: Column): SQL<BestScore | null> {
  return sql`(
    select json_build_object(
      'strokes', ${rounds.leagueGross} - ${rounds.leagueToPar} + ${toPar},
      'toPar', ${toPar},
      'round', case when ${CAN_VIEW_ROUND} then json_build_object(
        'id', ${rounds.id},
        'courseName', ${rounds.summary} -> 'courseName',
        'localDate', ${rounds.localDate}
      ) end
    )
    from ${rounds}
    where ${isRankedRound(toPar, sql.placeholder('leagueCreatedAt'))}
    order by ${toPar}, ${rounds.startedAt}
    limit 1
  )`;
}

const selectMemberScores = defineStatement('select_member_scores', (db) => {
  const recent = db
    .select({
      average: sql<number | null>`round(avg(${rounds.leagueGross}), 1)::float`.as('average'),
      roundCount: count().as('round_count'),
    })
    .from(rounds)
    .where(isRankedRound(rounds.leagueGross, sql.placeholder('averageStartsAt')))
    .as('recent');

  return db
    .select({
      user: userSummarySelection,
      gross: selectBestScore(rounds.leagueToPar),
      net: selectBestScore(rounds.leagueNetToPar),
      recentAverage: recent.average,
      recentRoundCount: recent.roundCount,
    })
    .from(leagueMembers)
    .innerJoin(users, eq(users.id, leagueMembers.userId))
    .crossJoinLateral(recent)
    .where(
      and(
        eq(leagueMembers.leagueId, sql.placeholder('leagueId')),
        isApprovedMember,
        isNotBlocked(VIEWER_ID, users.id),
      ),
    )
    .orderBy(users.displayName, users.id);
});

/** The figures of all three leaderboards, by member name. The app ranks them. */
export async function listMemberScores(
  db: Database,
  viewerId: string,
  leagueId: string,
  now: Timestamp,
): Promise<MemberScores[]> {
  const league = await getLeague(db, viewerId, leagueId, 'member');
  return selectMemberScores(db, {
    viewerId,
    leagueId,
    isLeaguePrivate: league.isPrivate,
    leagueCreatedAt: league.createdAt,
    averageStartsAt: now - LEAGUE_AVERAGE_DAY_COUNT * DAY_MS,
  });
}
