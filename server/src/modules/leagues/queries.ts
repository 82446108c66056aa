import { hasLeagueRole, type LeagueRole } from '@tap-in/golf-rules';
import { and, desc, eq, ne, not, sql, type SQL } from 'drizzle-orm';

import type { League } from './schemas';
import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { leagueMembers, leagues } from '../../db/schema';
import { ApiError, NotFoundError } from '../../errors';
import { PAGE_SIZE } from '../../pagination';

/** Needs `leagues` and `leagueMembers` in the query. */
export const memberRole = sql<LeagueRole>`case
  when ${leagues.ownerId} = ${leagueMembers.userId} then 'owner'
  else coalesce(${leagueMembers.status}, 'none')
end`;

export const isApprovedMember = ne(leagueMembers.status, 'pending');

export function isMembership(leagueId: string, userId: string): SQL | undefined {
  return and(eq(leagueMembers.leagueId, leagueId), eq(leagueMembers.userId, userId));
}

/** Largest first. It applies no access rule to the leagues themselves. */
async function selectLeagues(
  db: Database,
  viewerId: string,
  filter: SQL | undefined,
  limit?: number,
): Promise<League[]> {
  const { id, name, isPrivate, createdAt, inviteCode } = leagues;
  const isVisibleRow = and(
    eq(leagueMembers.leagueId, id),
    isNotBlocked(viewerId, leagueMembers.userId),
  );
  const memberCount = db.$count(leagueMembers, and(isVisibleRow, isApprovedMember));
  const query = db
    .select({
      id,
      name,
      isPrivate,
      createdAt,
      inviteCode,
      memberCount,
      requestCount: db.$count(leagueMembers, and(isVisibleRow, not(isApprovedMember))),
      role: memberRole,
      isSharingFollowerScores: sql<boolean>`coalesce(${leagueMembers.isSharingFollowerScores}, false)`,
    })
    .from(leagues)
    .leftJoin(
      leagueMembers,
      and(eq(leagueMembers.leagueId, id), eq(leagueMembers.userId, viewerId)),
    )
    .where(filter)
    .orderBy(desc(memberCount), name, id);

  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map((row) => ({
    ...row,
    inviteCode: hasLeagueRole(row.role, 'member') ? row.inviteCode : null,
    requestCount: hasLeagueRole(row.role, 'admin') ? row.requestCount : 0,
  }));
}

/** Includes the leagues that the user has asked to join. */
export function listOwnLeagues(db: Database, userId: string): Promise<League[]> {
  return selectLeagues(db, userId, eq(leagueMembers.userId, userId));
}

/** Matches every word of `query`, in any order. */
export function searchPublicLeagues(
  db: Database,
  viewerId: string,
  query: string,
): Promise<League[]> {
  const wordMatches = query
    .split(/\s+/)
    .map((word) => sql`strpos(lower(${leagues.name}), lower(${word})) > 0`);
  return selectLeagues(db, viewerId, and(not(leagues.isPrivate), ...wordMatches), PAGE_SIZE.max);
}

export async function getLeagueByInviteCode(
  db: Database,
  viewerId: string,
  inviteCode: string,
): Promise<League> {
  const isMatch = and(eq(leagues.inviteCode, inviteCode), isNotBlocked(viewerId, leagues.ownerId));
  const [league] = await selectLeagues(db, viewerId, isMatch);
  if (!league) throw new NotFoundError('league', 'with this inviteCode');
  return league;
}

/** Throws 404 for a private league that the viewer has no part in, and 403 below `minimumRole`. */
export async function getLeague(
  db: Database,
  viewerId: string,
  leagueId: string,
  minimumRole: LeagueRole = 'none',
): Promise<League> {
  const [league] = await selectLeagues(db, viewerId, eq(leagues.id, leagueId));
  if (!league || (league.isPrivate && league.role === 'none'))
    throw new NotFoundError('league', leagueId);
  if (!hasLeagueRole(league.role, minimumRole)) {
    throw new ApiError(403, 'forbidden', `role must be at least ${minimumRole}, is ${league.role}`);
  }
  return league;
}

/** Serializes the changes to one league and its members until commit. Throws 404 if it is missing. */
export async function lockLeague(tx: Database, leagueId: string): Promise<{ isPrivate: boolean }> {
  const [league] = await tx
    .select({ isPrivate: leagues.isPrivate })
    .from(leagues)
    .where(eq(leagues.id, leagueId))
    .for('update');
  if (!league) throw new NotFoundError('league', leagueId);
  return league;
}
