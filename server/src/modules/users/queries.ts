import { and, desc, eq, inArray, isNotNull, ne, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { UserListing } from './schemas';
import { selectUserListing } from './selections';
import { isFollowing, isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { users, type User } from '../../db/schema';
import { ApiError, NotFoundError } from '../../errors';
import { buildPage, createKeyset, PAGE_SIZE, type Page, type PageQuery } from '../../pagination';

interface UserRelation {
  table: PgTable & { createdAt: Column };
  /** The column of `table` that refers to the listed user. */
  userId: Column;
  filter: SQL | undefined;
}

function isDiscoverable(viewerId: string): SQL | undefined {
  return and(isNotNull(users.username), isNotBlocked(viewerId, users.id));
}

/** Throws 404 for a missing user, and for one hidden by a block in either direction. */
export async function getUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserListing> {
  const [user] = await db
    .select(selectUserListing(viewerId))
    .from(users)
    .where(and(eq(users.id, userId), isDiscoverable(viewerId)));
  if (!user) throw new NotFoundError('user', userId);
  return user;
}

/** As `getUser`, and throws 403 for a private account that the viewer does not follow. */
export async function getVisibleUser(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<UserListing> {
  const user = await getUser(db, viewerId, userId);
  if (user.isPrivate && user.id !== viewerId && user.followStatus !== 'accepted') {
    throw new ApiError(403, 'hidden', `user ${userId} is visible to accepted followers only`);
  }
  return user;
}

/** Ranks an exact username first, then followed users, then username prefixes. */
export async function searchUsers(
  db: Database,
  viewerId: string,
  query: string,
): Promise<UserListing[]> {
  if (query === '') return [];

  // Unlike LIKE, these functions have no wildcard characters.
  const isMatch = or(
    sql`strpos(${users.username}, ${query}) > 0`,
    sql`strpos(lower(${users.displayName}), ${query}) > 0`,
  );
  return db
    .select(selectUserListing(viewerId))
    .from(users)
    .where(and(isMatch, ne(users.id, viewerId), isDiscoverable(viewerId)))
    .orderBy(
      desc(eq(users.username, query)),
      desc(isFollowing(viewerId, users.id)),
      desc(sql`starts_with(${users.username}, ${query})`),
      users.username,
    )
    .limit(PAGE_SIZE.default);
}

/** The users that the rows of a relation refer to, newest row first. */
export async function listRelatedUsers(
  db: Database,
  viewerId: string,
  { table, userId, filter }: UserRelation,
  pageQuery: PageQuery,
): Promise<Page<UserListing>> {
  const keyset = createKeyset([table.createdAt, userId], pageQuery);
  const rows = await db
    .select({ ...selectUserListing(viewerId), cursor: keyset.cursor })
    .from(users)
    .innerJoin(table, eq(users.id, userId))
    .where(and(filter, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, pageQuery.limit);
}

/** Serializes transactions that concern these users. Locking in id order prevents deadlocks. */
export async function lockUsers(tx: Database, userIds: string[]): Promise<User[]> {
  return tx
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

export function assertOtherUser(callerId: string, userId: string): void {
  if (callerId === userId) {
    throw new ApiError(400, 'invalid_request', `user ${userId} must not be the caller`);
  }
}
