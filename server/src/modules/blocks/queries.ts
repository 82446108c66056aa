import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { blocks } from '../../db/schema';
import { NotFoundError } from '../../errors';
import type { Page, PageQuery } from '../../pagination';
import { deleteFollow } from '../follows/queries';
import { withdrawInvitationsBetween } from '../groups/memberQueries';
import { assertOtherUser, listRelatedUsers, lockUsers } from '../users/queries';
import type { UserListing } from '../users/schemas';

/** Removes follows, requests and group invitations in both directions. Idempotent. */
export function blockUser(
  db: Database,
  blockerId: string,
  blockedId: string,
  now: Timestamp,
): Promise<void> {
  assertOtherUser(blockerId, blockedId);
  return db.transaction(async (tx) => {
    const lockedUsers = await lockUsers(tx, [blockerId, blockedId]);
    if (!lockedUsers.some((user) => user.id === blockedId && user.username !== null)) {
      throw new NotFoundError('user', blockedId);
    }
    await tx.insert(blocks).values({ blockerId, blockedId, createdAt: now }).onConflictDoNothing();
    await deleteFollow(tx, { followerId: blockerId, followeeId: blockedId });
    await deleteFollow(tx, { followerId: blockedId, followeeId: blockerId });
    await withdrawInvitationsBetween(tx, [blockerId, blockedId]);
  });
}

export async function unblockUser(
  db: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function listBlockedUsers(
  db: Database,
  blockerId: string,
  pageQuery: PageQuery,
): Promise<Page<UserListing>> {
  const filter = eq(blocks.blockerId, blockerId);
  return listRelatedUsers(
    db,
    blockerId,
    { table: blocks, userId: blocks.blockedId, filter },
    pageQuery,
  );
}
