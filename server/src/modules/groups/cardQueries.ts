import {
  createBlankScores,
  extractPlayerScores,
  listGuestPlayers,
  sortBySlot,
  type GroupPlayer,
  type Round,
} from '@tap-in/golf-rules';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { hash } from 'node:crypto';

import { isNotBlocked, type ViewerId } from '../../access';
import type { Database } from '../../db/client';
import { groupMembers, groups, rounds, sessions, users } from '../../db/schema';
import { defineStatement } from '../../db/statements';
import { hashSecret } from '../auth/sessions';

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

function isVisibleMember(viewerId: ViewerId): SQL | undefined {
  return and(
    eq(groupMembers.groupId, sql.placeholder('groupId')),
    isNotBlocked(viewerId, groupMembers.userId),
  );
}

const SESSION_USER_ID = sql`(
  select ${sessions.userId} from ${sessions} where ${sessions.tokenHash} = ${sql.placeholder('tokenHash')}
)`;

const selectCardRevisions = defineStatement('select_card_revisions', (db) =>
  db
    .select({
      isViewer: sql<boolean | null>`${groupMembers.userId} = ${SESSION_USER_ID}`,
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
    .where(isVisibleMember(SESSION_USER_ID))
    .orderBy(groupMembers.slot),
);

/**
 * Returns `null` unless the user of the session `token` has joined the group. It reads no document,
 * because every player polls every 2 s. It hashes the card's inputs, so no write has to invalidate it.
 */
export async function findCardEtag(
  db: Database,
  token: string,
  groupId: string,
): Promise<string | null> {
  const rows = await selectCardRevisions(db, { tokenHash: hashSecret(token), groupId });
  const hasJoined = rows.some(({ isViewer, status }) => isViewer && status === 'joined');
  return hasJoined ? `"${hash('sha256', JSON.stringify(rows), 'base64url')}"` : null;
}

const selectCardDocuments = defineStatement('select_card_documents', (db) =>
  db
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
    .where(isVisibleMember(sql.placeholder('viewerId'))),
);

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
  const rows = await selectCardDocuments(db, { viewerId, groupId });
  return sortBySlot([
    ...rows.flatMap((row) => convertToPlayer(row) ?? []),
    ...rows.flatMap(({ group, round }) => (group ? listGuestPlayers(group, round) : [])),
  ]);
}
