import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

import { blocks, follows, rounds, users } from './db/schema';

// Who may see what, as SQL conditions. Each brings its own subqueries, so it needs no join.

/** The id of the viewing user: a value, a prepared statement's placeholder, or a subquery. */
export type ViewerId = string | Placeholder | SQL;

/** Neither user has blocked the other. */
export function isNotBlocked(viewerId: ViewerId, userId: Column): SQL {
  return sql`${userId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
  )`;
}

/** The viewer is an accepted follower of the user. */
export function isFollowing(viewerId: ViewerId, userId: Column): SQL {
  return sql`${userId} in (
    select ${follows.followeeId} from ${follows}
    where ${follows.followerId} = ${viewerId} and ${follows.status} = 'accepted'
  )`;
}

const IS_OWNER_PRIVATE = sql`(
  select ${users.isPrivate} from ${users} where ${users.id} = ${rounds.userId}
)`;

/**
 * The visibility predicate. Every query that reads another user's `rounds` row must use it. A query
 * that joins the round's owner passes `isOwnerPrivate`, which saves a lookup per round.
 */
export function canViewRound(
  viewerId: ViewerId,
  isOwnerPrivate: Column | SQL = IS_OWNER_PRIVATE,
): SQL<boolean> {
  return sql`(
    ${rounds.userId} = ${viewerId}
    or (
      ${rounds.postedAt} is not null
      and ${rounds.visibility} <> 'private'
      and ${isNotBlocked(viewerId, rounds.userId)}
      and (
        ${isFollowing(viewerId, rounds.userId)}
        or (${rounds.visibility} = 'public' and not ${isOwnerPrivate})
      )
    )
  )`;
}
