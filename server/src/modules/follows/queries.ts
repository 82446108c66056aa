import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq, type SQL } from 'drizzle-orm';

import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { follows } from '../../db/schema';
import { NotFoundError } from '../../errors';
import type { Page, PageQuery } from '../../pagination';
import { createNotification, deleteNotifications } from '../notifications/queries';
import {
  assertOtherUser,
  getUser,
  getVisibleUser,
  listRelatedUsers,
  lockUsers,
} from '../users/queries';
import type { UserListing } from '../users/schemas';

interface FollowKey {
  followerId: string;
  followeeId: string;
}

function matchesKey({ followerId, followeeId }: FollowKey): SQL | undefined {
  return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

/** Follows a public account, or asks a private one. Idempotent. Returns the followee. */
export function followUser(
  db: Database,
  { followerId, followeeId }: FollowKey,
  now: Timestamp,
): Promise<UserListing> {
  assertOtherUser(followerId, followeeId);
  return db.transaction(async (tx) => {
    // Waits for a concurrent block or privacy change.
    await lockUsers(tx, [followerId, followeeId]);
    const followee = await getUser(tx, followerId, followeeId);
    if (followee.followStatus !== 'none') return followee;

    const status = followee.isPrivate ? 'pending' : 'accepted';
    await tx.insert(follows).values({ followerId, followeeId, status, createdAt: now });
    await createNotification(tx, {
      kind: followee.isPrivate ? 'follow_request' : 'new_follower',
      recipientId: followeeId,
      actorId: followerId,
      createdAt: now,
    });
    return { ...followee, followStatus: status };
  });
}

async function acceptRequests(
  tx: Database,
  filter: SQL | undefined,
  now: Timestamp,
): Promise<void> {
  const acceptedFollows = await tx
    .update(follows)
    .set({ status: 'accepted' })
    .where(and(filter, eq(follows.status, 'pending')))
    .returning();
  for (const { followerId, followeeId } of acceptedFollows) {
    await deleteNotifications(tx, ['follow_request'], {
      recipientId: followeeId,
      actorId: followerId,
    });
    await createNotification(tx, {
      kind: 'follow_accepted',
      recipientId: followerId,
      actorId: followeeId,
      createdAt: now,
    });
  }
}

export function acceptAllRequests(tx: Database, followeeId: string, now: Timestamp): Promise<void> {
  return acceptRequests(tx, eq(follows.followeeId, followeeId), now);
}

/** Idempotent. Throws 404 when the request was cancelled or never made. */
export function approveFollower(db: Database, key: FollowKey, now: Timestamp): Promise<void> {
  return db.transaction(async (tx) => {
    await acceptRequests(tx, matchesKey(key), now);
    if ((await tx.$count(follows, matchesKey(key))) === 0) {
      throw new NotFoundError('follow_request', key.followerId);
    }
  });
}

/** Unfollow, cancel, decline and remove are all this one transition. Idempotent. */
export function deleteFollow(db: Database, key: FollowKey): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(follows).where(matchesKey(key));
    await deleteNotifications(tx, ['follow_request', 'new_follower'], {
      recipientId: key.followeeId,
      actorId: key.followerId,
    });
    await deleteNotifications(tx, ['follow_accepted'], {
      recipientId: key.followerId,
      actorId: key.followeeId,
    });
  });
}

export async function listFollows(
  db: Database,
  viewerId: string,
  userId: string,
  direction: 'followers' | 'following',
  pageQuery: PageQuery,
): Promise<Page<UserListing>> {
  await getVisibleUser(db, viewerId, userId);
  const { followerId, followeeId, status } = follows;
  const [ownerId, listedId] =
    direction === 'followers' ? [followeeId, followerId] : [followerId, followeeId];
  const filter = and(eq(ownerId, userId), eq(status, 'accepted'), isNotBlocked(viewerId, listedId));
  return listRelatedUsers(db, viewerId, { table: follows, userId: listedId, filter }, pageQuery);
}

export function listFollowRequests(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<UserListing>> {
  const filter = and(eq(follows.followeeId, userId), eq(follows.status, 'pending'));
  return listRelatedUsers(
    db,
    userId,
    { table: follows, userId: follows.followerId, filter },
    pageQuery,
  );
}
