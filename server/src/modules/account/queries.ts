import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq, ne, sql } from 'drizzle-orm';

import type { Account, AccountChanges } from './schemas';
import { getOnlyRow, isUniqueViolation, type Database } from '../../db/client';
import { emailCodes, users, type User } from '../../db/schema';
import { ApiError } from '../../errors';
import { getEntitlement } from '../billing/entitlement';
import { acceptAllRequests } from '../follows/queries';
import { transferOwnedLeagues } from '../leagues/ownership';

export function convertToAccount(user: User, now: Timestamp): Account {
  const { id, email, username, displayName, isPrivate, homeCourseId, createdAt } = user;
  const entitlement = getEntitlement(user, now);
  return { id, email, username, displayName, isPrivate, homeCourseId, createdAt, entitlement };
}

/** The caller must have verified that the requester controls `email`. */
export async function findOrCreateUser(db: Database, email: string, now: Timestamp): Promise<User> {
  return getOnlyRow(
    await db
      .insert(users)
      .values({ email, createdAt: now })
      // DO NOTHING would return no row for an existing user.
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

/** A user's own username counts as available to them. */
export async function isUsernameAvailable(
  db: Database,
  userId: string,
  username: string,
): Promise<boolean> {
  return (await db.$count(users, and(eq(users.username, username), ne(users.id, userId)))) === 0;
}

export async function updateAccount(
  db: Database,
  user: User,
  changes: AccountChanges,
  now: Timestamp,
): Promise<User> {
  // Unchanged values come from the row, because `user` predates any concurrent update.
  const displayName = sql`coalesce(
    nullif(${changes.displayName ?? users.displayName}, ''), ${changes.username ?? users.username}, ''
  )`;
  try {
    return await db.transaction(async (tx) => {
      const updatedUsers = await tx
        .update(users)
        .set({ ...changes, displayName })
        .where(eq(users.id, user.id))
        .returning();
      if (changes.isPrivate === false) await acceptAllRequests(tx, user.id, now);
      return getOnlyRow(updatedUsers);
    });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError(
      409,
      'username_taken',
      `username ${changes.username} belongs to another account`,
    );
  }
}

/** Foreign keys cascade to every row of the user, sessions included. */
export function deleteAccount(db: Database, user: Pick<User, 'id' | 'email'>): Promise<void> {
  return db.transaction(async (tx) => {
    // Waits for a league that is being transferred to this user, which the cascade would delete.
    await tx.select().from(users).where(eq(users.id, user.id)).for('update');
    await transferOwnedLeagues(tx, user.id);
    await tx.delete(emailCodes).where(eq(emailCodes.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
