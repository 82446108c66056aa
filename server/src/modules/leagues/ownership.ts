import {
  FREE_PRIVATE_LEAGUE_COUNT,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type Timestamp,
} from '@tap-in/golf-rules';
import { and, desc, eq, ne } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { approveRequests } from './membership';
import { getLeague, isApprovedMember, isMembership, lockLeague } from './queries';
import type { League, LeagueSettings } from './schemas';
import type { Database } from '../../db/client';
import { leagueMembers, leagues, type User } from '../../db/schema';
import { PremiumRequiredError } from '../../errors';
import { getEntitlement } from '../billing/entitlement';
import { deleteNotifications } from '../notifications/queries';
import { lockUsers } from '../users/queries';

async function generateInviteCode(db: Database): Promise<string> {
  const characters = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  );
  const inviteCode = characters.join('');
  const isTaken = (await db.$count(leagues, eq(leagues.inviteCode, inviteCode))) > 0;
  return isTaken ? generateInviteCode(db) : inviteCode;
}

/** The caller holds the lock on `owner`, so two simultaneous requests can't both pass. */
async function assertCanOwnPrivateLeague(
  tx: Database,
  owner: User,
  leagueId: string,
  now: Timestamp,
): Promise<void> {
  const isOtherPrivateLeague = and(
    eq(leagues.ownerId, owner.id),
    eq(leagues.isPrivate, true),
    ne(leagues.id, leagueId),
  );
  const isAtFreeLimit =
    (await tx.$count(leagues, isOtherPrivateLeague)) >= FREE_PRIVATE_LEAGUE_COUNT;
  if (isAtFreeLimit && !getEntitlement(owner, now).isPremium) {
    throw new PremiumRequiredError('owning another private league');
  }
}

/** A repeated request returns the league that the first one created. */
export function createLeague(
  db: Database,
  owner: User,
  leagueId: string,
  settings: LeagueSettings,
  now: Timestamp,
): Promise<League> {
  return db.transaction(async (tx) => {
    await lockUsers(tx, [owner.id]);
    if (settings.isPrivate) await assertCanOwnPrivateLeague(tx, owner, leagueId, now);

    const inviteCode = await generateInviteCode(tx);
    const { rowCount } = await tx
      .insert(leagues)
      .values({ ...settings, id: leagueId, ownerId: owner.id, inviteCode, createdAt: now })
      .onConflictDoNothing({ target: leagues.id });
    if (rowCount === 1) {
      await tx.insert(leagueMembers).values({
        leagueId,
        userId: owner.id,
        status: 'admin',
        isSharingFollowerScores: settings.isPrivate,
        createdAt: now,
      });
    }
    return getLeague(tx, owner.id, leagueId, 'owner');
  });
}

export function updateLeague(
  db: Database,
  owner: User,
  leagueId: string,
  settings: LeagueSettings,
  now: Timestamp,
): Promise<League> {
  return db.transaction(async (tx) => {
    await lockUsers(tx, [owner.id]);
    await lockLeague(tx, leagueId);
    const league = await getLeague(tx, owner.id, leagueId, 'owner');

    if (settings.isPrivate && !league.isPrivate) {
      await assertCanOwnPrivateLeague(tx, owner, leagueId, now);
      await tx
        .update(leagueMembers)
        .set({ isSharingFollowerScores: true })
        .where(isMembership(leagueId, owner.id));
    }
    if (!settings.isPrivate)
      await approveRequests(tx, { ...league, ...settings }, { adminId: owner.id }, now);

    await tx.update(leagues).set(settings).where(eq(leagues.id, leagueId));
    return getLeague(tx, owner.id, leagueId);
  });
}

export async function replaceInviteCode(
  db: Database,
  adminId: string,
  leagueId: string,
): Promise<League> {
  const league = await getLeague(db, adminId, leagueId, 'admin');
  const inviteCode = await generateInviteCode(db);
  await db.update(leagues).set({ inviteCode }).where(eq(leagues.id, leagueId));
  return { ...league, inviteCode };
}

export function deleteLeague(db: Database, ownerId: string, leagueId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await getLeague(tx, ownerId, leagueId, 'owner');
    await tx.delete(leagues).where(eq(leagues.id, leagueId));
    await deleteNotifications(tx, ['league_request', 'league_approval'], { subjectId: leagueId });
  });
}

/**
 * Passes each of the user's leagues to its longest-standing admin, else member. A league with
 * neither stays the user's, and is deleted with the account.
 */
export async function transferOwnedLeagues(tx: Database, ownerId: string): Promise<void> {
  const ownedLeagues = await tx
    .select({ id: leagues.id })
    .from(leagues)
    .where(eq(leagues.ownerId, ownerId))
    .for('update');

  for (const { id } of ownedLeagues) {
    const [successor] = await tx
      .select({ userId: leagueMembers.userId })
      .from(leagueMembers)
      .where(
        and(eq(leagueMembers.leagueId, id), ne(leagueMembers.userId, ownerId), isApprovedMember),
      )
      .orderBy(desc(eq(leagueMembers.status, 'admin')), leagueMembers.createdAt)
      .limit(1);
    if (!successor) continue;

    await tx.update(leagues).set({ ownerId: successor.userId }).where(eq(leagues.id, id));
    await tx
      .update(leagueMembers)
      .set({ status: 'admin' })
      .where(isMembership(id, successor.userId));
  }
}
