import { canManageMember, hasLeagueRole, LIMITS, type Timestamp } from '@tap-in/golf-rules';
import { and, eq, not, type SQL } from 'drizzle-orm';

import { getLeague, isApprovedMember, isMembership, lockLeague, memberRole } from './queries';
import type { League, LeagueMember } from './schemas';
import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { leagueMembers, leagues, users } from '../../db/schema';
import { ApiError, NotFoundError } from '../../errors';
import { createNotification, deleteNotifications } from '../notifications/queries';
import { userSummarySelection } from '../users/selections';

interface MemberReference {
  leagueId: string;
  userId: string;
}

function selectMembers(db: Database, filter: SQL | undefined): Promise<LeagueMember[]> {
  return db
    .select({ user: userSummarySelection, role: memberRole })
    .from(leagueMembers)
    .innerJoin(leagues, eq(leagues.id, leagueMembers.leagueId))
    .innerJoin(users, eq(users.id, leagueMembers.userId))
    .where(filter)
    .orderBy(users.displayName, users.id);
}

/** Only admins get the pending requests. */
export async function listMembers(
  db: Database,
  viewerId: string,
  leagueId: string,
): Promise<LeagueMember[]> {
  const { role } = await getLeague(db, viewerId, leagueId, 'member');
  return selectMembers(
    db,
    and(
      eq(leagues.id, leagueId),
      isNotBlocked(viewerId, users.id),
      hasLeagueRole(role, 'admin') ? undefined : isApprovedMember,
    ),
  );
}

async function notifyAdmins(
  tx: Database,
  league: League,
  actorId: string,
  now: Timestamp,
): Promise<void> {
  const admins = await selectMembers(
    tx,
    and(eq(leagues.id, league.id), eq(leagueMembers.status, 'admin')),
  );
  for (const { user } of admins) {
    await createNotification(tx, {
      kind: 'league_request',
      recipientId: user.id,
      actorId,
      subjectId: league.id,
      subjectName: league.name,
      createdAt: now,
    });
  }
}

/**
 * Joins a public league or asks to join a private one. The caller has checked that the user may see
 * `league`. For a member of a league that has become private, it records their consent.
 */
export function joinLeague(
  db: Database,
  userId: string,
  league: League,
  now: Timestamp,
): Promise<League> {
  const leagueId = league.id;
  return db.transaction(async (tx) => {
    const { isPrivate } = await lockLeague(tx, leagueId);
    // Joining a league that was public until this moment is no consent.
    const isSharingFollowerScores = isPrivate && league.isPrivate;
    const hasJoined = (await tx.$count(leagueMembers, isMembership(leagueId, userId))) > 0;
    const rowCount = await tx.$count(leagueMembers, eq(leagueMembers.leagueId, leagueId));
    if (!hasJoined && rowCount >= LIMITS.leagueMemberCount.max) {
      throw new ApiError(
        409,
        'league_full',
        `league ${leagueId} has ${rowCount} members and requests`,
      );
    }

    await tx
      .insert(leagueMembers)
      .values({
        leagueId,
        userId,
        status: isPrivate ? 'pending' : 'member',
        isSharingFollowerScores,
        createdAt: now,
      })
      .onConflictDoUpdate({
        target: [leagueMembers.leagueId, leagueMembers.userId],
        set: { isSharingFollowerScores },
      });
    if (isPrivate && !hasJoined) await notifyAdmins(tx, league, userId, now);
    return getLeague(tx, userId, leagueId);
  });
}

/** Approves the request of `userId`, or every request without it. */
export async function approveRequests(
  tx: Database,
  league: League,
  { adminId, userId }: { adminId: string; userId?: string },
  now: Timestamp,
): Promise<void> {
  const isInScope = userId
    ? isMembership(league.id, userId)
    : eq(leagueMembers.leagueId, league.id);
  const approvedMembers = await tx
    .update(leagueMembers)
    .set({ status: 'member' })
    .where(and(isInScope, not(isApprovedMember)))
    .returning();

  for (const member of approvedMembers) {
    await deleteNotifications(tx, ['league_request'], {
      subjectId: league.id,
      actorId: member.userId,
    });
    await createNotification(tx, {
      kind: 'league_approval',
      recipientId: member.userId,
      actorId: adminId,
      subjectId: league.id,
      subjectName: league.name,
      createdAt: now,
    });
  }
}

async function assertCanManage(tx: Database, league: League, userId: string): Promise<void> {
  const [member] = await selectMembers(tx, isMembership(league.id, userId));
  if (!member) throw new NotFoundError('member', userId);
  if (!canManageMember(league.role, member.role)) {
    throw new ApiError(403, 'forbidden', `role ${league.role} can't manage role ${member.role}`);
  }
}

/** Approves, promotes or demotes. */
export function setMemberRole(
  db: Database,
  adminId: string,
  { leagueId, userId }: MemberReference,
  role: 'member' | 'admin',
  now: Timestamp,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockLeague(tx, leagueId);
    const league = await getLeague(tx, adminId, leagueId, 'admin');
    await assertCanManage(tx, league, userId);
    await approveRequests(tx, league, { adminId, userId }, now);
    await tx.update(leagueMembers).set({ status: role }).where(isMembership(leagueId, userId));
  });
}

/** Leaves, withdraws a request, declines one, or removes a member. The owner can't leave. */
export function removeMember(
  db: Database,
  callerId: string,
  { leagueId, userId }: MemberReference,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockLeague(tx, leagueId);
    const isSelf = callerId === userId;
    const league = await getLeague(tx, callerId, leagueId, isSelf ? 'pending' : 'admin');
    if (!isSelf || league.role === 'owner') await assertCanManage(tx, league, userId);

    await tx.delete(leagueMembers).where(isMembership(leagueId, userId));
    await deleteNotifications(tx, ['league_request'], { subjectId: leagueId, actorId: userId });
    await deleteNotifications(tx, ['league_request', 'league_approval'], {
      subjectId: leagueId,
      recipientId: userId,
    });
  });
}
