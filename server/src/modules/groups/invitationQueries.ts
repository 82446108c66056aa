import { isInGroup, OWNER_SLOT } from '@tap-in/golf-rules';
import { and, desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { listPlayers } from './cardQueries';
import type { GroupInvitation } from './schemas';
import type { Database } from '../../db/client';
import { groupMembers, rounds, users } from '../../db/schema';
import { PAGE_SIZE } from '../../pagination';
import { userSummarySelection } from '../users/selections';

const owners = alias(groupMembers, 'owners');

/** The user's unanswered invitations whose owner is still playing, newest round first. */
export async function listInvitations(db: Database, userId: string): Promise<GroupInvitation[]> {
  const rows = await db
    .select({
      groupId: groupMembers.groupId,
      tee: groupMembers.tee,
      owner: userSummarySelection,
      round: rounds.document,
    })
    .from(groupMembers)
    .innerJoin(owners, and(eq(owners.groupId, groupMembers.groupId), eq(owners.slot, OWNER_SLOT)))
    .innerJoin(users, eq(users.id, owners.userId))
    .innerJoin(rounds, and(eq(rounds.id, owners.roundId), eq(rounds.userId, owners.userId)))
    .where(
      and(
        eq(groupMembers.userId, userId),
        eq(groupMembers.status, 'invited'),
        eq(rounds.status, 'active'),
      ),
    )
    .orderBy(desc(rounds.startedAt))
    .limit(PAGE_SIZE.default);

  return Promise.all(
    rows.map(async ({ groupId, tee, owner, round: { setup, startedAt } }) => ({
      groupId,
      owner,
      startedAt,
      courseId: setup.courseId,
      courseName: setup.courseName,
      holesPlayed: setup.holesPlayed,
      startingHole: setup.startingHole,
      tee: tee ?? setup,
      players: (await listPlayers(db, userId, groupId)).filter(isInGroup),
    })),
  );
}
