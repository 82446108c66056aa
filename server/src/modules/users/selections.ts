import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { FollowStatus } from './schemas';
import { follows, users } from '../../db/schema';

/** Selects a `UserSummary`. Only users with a username are ever shown to others. */
export const userSummarySelection = {
  id: users.id,
  username: sql<string>`${users.username}`,
  displayName: users.displayName,
};

type UserListingSelection = typeof userSummarySelection & {
  isPrivate: typeof users.isPrivate;
  followStatus: SQL<FollowStatus>;
  followerStatus: SQL<FollowStatus>;
};

function selectFollowStatus(
  followerId: Column | string,
  followeeId: Column | string,
): SQL<FollowStatus> {
  const isMatch = and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
  return sql`coalesce((select ${follows.status} from ${follows} where ${isMatch}), 'none')`;
}

export function selectUserListing(viewerId: string): UserListingSelection {
  return {
    ...userSummarySelection,
    isPrivate: users.isPrivate,
    followStatus: selectFollowStatus(viewerId, users.id),
    followerStatus: selectFollowStatus(users.id, viewerId),
  };
}
