import type { Timestamp } from '@tap-in/golf-rules';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';

import type { Session } from './schemas';
import type { Database } from '../../db/client';
import { sessions, users, type User } from '../../db/schema';
import { defineStatement } from '../../db/statements';
import { convertToAccount } from '../account/queries';

const TOKEN_BYTE_COUNT = 32;

/** The SHA-256 of `secret` in lowercase hexadecimal. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}

export async function createSession(db: Database, user: User, now: Timestamp): Promise<Session> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashSecret(token), userId: user.id, createdAt: now });
  return { token, account: convertToAccount(user, now) };
}

const selectSessionUser = defineStatement('select_session_user', (db) =>
  db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findSessionUser(db: Database, token: string): Promise<User | undefined> {
  const [user] = await selectSessionUser(db, { tokenHash: hashSecret(token) });
  return user;
}

export async function deleteSession(db: Database, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
}
