import { calculateHandicapRecord, type HandicapRound } from '@tap-in/golf-rules';
import { and, count, countDistinct, eq, sql } from 'drizzle-orm';

import { getVisibleUser } from './queries';
import type { Profile } from './schemas';
import { canViewRound } from '../../access';
import { getOnlyRow, type Database } from '../../db/client';
import { follows, rounds, users } from '../../db/schema';
import { isFinishedRoundOf, matchesSummary } from '../rounds/queries';

type RoundTotals = Pick<Profile, 'roundCount' | 'courseCount' | 'bestGross' | 'averageGross'>;

/** Uses every finished round, whatever its visibility, so that it equals the index in the app. */
async function getHandicapIndex(db: Database, userId: string): Promise<number | null> {
  const rows = await db
    .select({ summary: sql<HandicapRound>`${rounds.summary} - 'tallies'` })
    .from(rounds)
    .where(isFinishedRoundOf(userId));
  return calculateHandicapRecord(rows.map((row) => row.summary)).handicapIndex;
}

/** Uses only the rounds that the viewer may see, since a best score reveals a round's result. */
async function getRoundTotals(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<RoundTotals> {
  const gross = sql`(${rounds.summary} ->> 'gross')::integer`;
  const isFullRound = matchesSummary({ holeCount: 18, isComplete: true });
  const isHoledOut = matchesSummary({ hasPickedUpHole: false });
  const rows = await db
    .select({
      roundCount: count(),
      courseCount: countDistinct(sql`${rounds.summary} ->> 'courseId'`),
      bestGross: sql<number | null>`min(${gross}) filter (where ${isFullRound} and ${isHoledOut})`,
      averageGross: sql<
        number | null
      >`round(avg(${gross}) filter (where ${isFullRound}), 1)::float`,
    })
    .from(rounds)
    .where(and(isFinishedRoundOf(userId), canViewRound(viewerId)));
  return getOnlyRow(rows);
}

export async function getProfile(db: Database, viewerId: string, userId: string): Promise<Profile> {
  const user = await getVisibleUser(db, viewerId, userId);
  const isAccepted = eq(follows.status, 'accepted');
  const [details, handicapIndex, totals] = await Promise.all([
    db
      .select({
        homeCourseId: users.homeCourseId,
        createdAt: users.createdAt,
        followerCount: db.$count(follows, and(eq(follows.followeeId, userId), isAccepted)),
        followingCount: db.$count(follows, and(eq(follows.followerId, userId), isAccepted)),
      })
      .from(users)
      .where(eq(users.id, userId)),
    getHandicapIndex(db, userId),
    getRoundTotals(db, viewerId, userId),
  ]);
  return { ...user, ...getOnlyRow(details), handicapIndex, ...totals };
}
