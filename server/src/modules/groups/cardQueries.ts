import {
  createBlankScores,
  extractPlayerScores,
  listGuestPlayers,
  sortBySlot,
  type GroupPlayer,
  type Round,
} from '@tap-in/golf-rules';
import { and, eq, sql } from 'drizzle-orm';
import { hash } from 'node:crypto';

import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { groupMembers, groups, rounds, users } from '../../db/schema';
import { NotFoundError } from '../../errors';

// A member shares a round with the group by joining with it, so `canViewRound` does not apply here.

/** Comparing the user keeps a member from naming another golfer's round. */
const IS_MEMBER_ROUND = and(
  eq(rounds.id, groupMembers.roundId),
  eq(rounds.userId, groupMembers.userId),
);

/** Attaches the guests to the owner's row, so a block that hides the owner hides them too. */
const IS_OWNED_GROUP = and(
  eq(groups.id, groupMembers.groupId),
  eq(groups.userId, groupMembers.userId),
);

/** Resolves to the ETag of the viewer's card. Throws 404 unless the viewer has joined the group. */
type EtagLookup = (viewerId: string, groupId: string) => Promise<string>;

/**
 * One prepared statement that reads no document, because every player calls it every 2 s. The ETag
 * is derived from the card's inputs, so no write has to remember to invalidate it.
 */
export function prepareEtagLookup(db: Database): EtagLookup {
  const statement = db
    .select({
      userId: groupMembers.userId,
      slot: groupMembers.slot,
      status: groupMembers.status,
      name: users.displayName,
      roundRevision: rounds.revision,
      groupRevision: groups.revision,
    })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .leftJoin(rounds, IS_MEMBER_ROUND)
    .leftJoin(groups, IS_OWNED_GROUP)
    .where(
      and(
        eq(groupMembers.groupId, sql.placeholder('groupId')),
        isNotBlocked(sql.placeholder('viewerId'), groupMembers.userId),
      ),
    )
    .orderBy(groupMembers.slot)
    .prepare('list_group_revisions');

  return async (viewerId, groupId) => {
    const rows = await statement.execute({ viewerId, groupId });
    if (!rows.some(({ userId, status }) => userId === viewerId && status === 'joined')) {
      throw new NotFoundError('group', groupId);
    }
    return `"${hash('sha256', JSON.stringify(rows), 'base64url')}"`;
  };
}

interface MemberRow {
  member: typeof groupMembers.$inferSelect;
  name: string;
  round: Round | null;
}

/** Returns `null` for an owner whose round is missing. */
function convertToPlayer({ member, name, round }: MemberRow): GroupPlayer | null {
  const { groupId, slot, userId, tee } = member;
  if (round?.setup.groupId === groupId && round.progress.status !== 'deleted') {
    return { slot, userId, name, ...extractPlayerScores(round) };
  }
  if (!tee) return null;

  // The round of a joined member was deleted or taken out of the group, or is not uploaded yet.
  const joinedStatus = round ? 'left' : 'playing';
  const status = member.status === 'joined' ? joinedStatus : member.status;
  return { slot, userId, name, status, ...createBlankScores(tee) };
}

/** The members and guests whom no block hides from the viewer. The caller checks access. */
export async function listPlayers(
  db: Database,
  viewerId: string,
  groupId: string,
): Promise<GroupPlayer[]> {
  const rows = await db
    .select({
      member: groupMembers,
      name: users.displayName,
      round: rounds.document,
      group: groups.document,
    })
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .leftJoin(rounds, IS_MEMBER_ROUND)
    .leftJoin(groups, IS_OWNED_GROUP)
    .where(and(eq(groupMembers.groupId, groupId), isNotBlocked(viewerId, groupMembers.userId)));

  return sortBySlot([
    ...rows.flatMap((row) => convertToPlayer(row) ?? []),
    ...rows.flatMap(({ group, round }) => (group ? listGuestPlayers(group, round) : [])),
  ]);
}
