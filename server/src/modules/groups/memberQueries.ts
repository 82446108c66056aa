import { listActiveGuests, OWNER_SLOT, type Group, type Timestamp } from '@tap-in/golf-rules';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import type { NewInvitation } from './schemas';
import type { Database } from '../../db/client';
import { groupMembers, groups, rounds } from '../../db/schema';
import { ApiError, NotFoundError } from '../../errors';
import { createNotification, deleteNotifications } from '../notifications/queries';
import { assertOtherUser, getUser, lockUsers } from '../users/queries';

type Member = typeof groupMembers.$inferSelect;
type MemberKey = Pick<Member, 'groupId' | 'userId'>;

function matchMember({ groupId, userId }: MemberKey): SQL | undefined {
  return and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, userId));
}

export async function listMembers(db: Database, groupId: string): Promise<Member[]> {
  return db.select().from(groupMembers).where(eq(groupMembers.groupId, groupId));
}

function deleteInvitationNotification(tx: Database, { groupId, userId }: MemberKey): Promise<void> {
  return deleteNotifications(tx, ['group_invitation'], { subjectId: groupId, recipientId: userId });
}

export async function deleteMember(tx: Database, key: MemberKey): Promise<void> {
  await tx.delete(groupMembers).where(matchMember(key));
  await deleteInvitationNotification(tx, key);
}

/** Throws 404 unless `ownerId` owns the group. `courseName` is `null` until their round is uploaded. */
async function getOwnedGroup(
  db: Database,
  ownerId: string,
  groupId: string,
): Promise<{ group: Group; courseName: string | null }> {
  const [row] = await db
    .select({ group: groups.document, summary: rounds.summary })
    .from(groups)
    .innerJoin(groupMembers, matchMember({ groupId, userId: ownerId }))
    .leftJoin(rounds, and(eq(rounds.id, groupMembers.roundId), eq(rounds.userId, ownerId)))
    .where(and(eq(groups.id, groupId), eq(groups.userId, ownerId)));
  if (!row) throw new NotFoundError('group', groupId);
  return { group: row.group, courseName: row.summary?.courseName ?? null };
}

/** Idempotent: a repeat changes only the slot and the tee, and keeps the golfer's answer. */
export function inviteMember(
  db: Database,
  ownerId: string,
  invitation: MemberKey & NewInvitation,
  now: Timestamp,
): Promise<void> {
  const { groupId, userId, slot, tee } = invitation;
  assertOtherUser(ownerId, userId);
  return db.transaction(async (tx) => {
    // `putItem` takes the same lock on the owner, so no guest can enter the slot meanwhile.
    await lockUsers(tx, [ownerId, userId]);
    const { group, courseName } = await getOwnedGroup(tx, ownerId, groupId);
    await getUser(tx, ownerId, userId);

    const members = await listMembers(tx, groupId);
    const otherMembers = members.filter((member) => member.userId !== userId);
    if ([...otherMembers, ...listActiveGuests(group)].some((player) => player.slot === slot)) {
      throw new ApiError(409, 'slot_taken', `slot ${slot} of group ${groupId} has a player`);
    }

    await tx
      .insert(groupMembers)
      .values({ ...invitation, status: 'invited' })
      .onConflictDoUpdate({
        target: [groupMembers.userId, groupMembers.groupId],
        set: { slot, tee },
      });
    if (otherMembers.length < members.length) return;

    await createNotification(tx, {
      recipientId: userId,
      actorId: ownerId,
      kind: 'group_invitation',
      subjectId: groupId,
      subjectName: courseName,
      createdAt: now,
    });
  });
}

/** Frees the member's slot. Their round stays theirs. Idempotent. */
export function removeMember(db: Database, ownerId: string, key: MemberKey): Promise<void> {
  assertOtherUser(ownerId, key.userId);
  return db.transaction(async (tx) => {
    await getOwnedGroup(tx, ownerId, key.groupId);
    await deleteMember(tx, key);
  });
}

/** Accepts an invitation with the round `roundId`. Idempotent. */
export function joinGroup(db: Database, key: MemberKey, roundId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(groupMembers)
      .set({ status: 'joined', roundId })
      .where(and(matchMember(key), inArray(groupMembers.status, ['invited', 'joined'])));
    if (rowCount === 0) throw new NotFoundError('group', key.groupId);
    await deleteInvitationNotification(tx, key);
  });
}

/** Declines an invitation, or leaves after accepting it. Idempotent. */
export function leaveGroup(db: Database, key: MemberKey): Promise<void> {
  return db.transaction(async (tx) => {
    const [member] = await tx.select().from(groupMembers).where(matchMember(key)).for('update');
    if (member?.status !== 'invited' && member?.status !== 'joined') return;
    if (member.slot === OWNER_SLOT) {
      throw new ApiError(403, 'forbidden', `the owner of group ${key.groupId} can't leave it`);
    }

    const status = member.status === 'invited' ? 'declined' : 'left';
    await tx.update(groupMembers).set({ status, roundId: null }).where(matchMember(key));
    await deleteInvitationNotification(tx, key);
  });
}

/** Deletes the unanswered invitations that either of two users sent to the other. */
export async function withdrawInvitationsBetween(tx: Database, userIds: string[]): Promise<void> {
  const invitations = await tx
    .select({ groupId: groupMembers.groupId, userId: groupMembers.userId })
    .from(groupMembers)
    .innerJoin(groups, and(eq(groups.id, groupMembers.groupId), inArray(groups.userId, userIds)))
    .where(and(inArray(groupMembers.userId, userIds), eq(groupMembers.status, 'invited')));
  for (const invitation of invitations) await deleteMember(tx, invitation);
}
