import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { VerifiedIdentity } from './idTokens';
import type { Database } from '../../db/client';
import { identities, users, type User } from '../../db/schema';
import { ApiError } from '../../errors';
import { findOrCreateUser } from '../account/queries';

/** At its first sign-in an identity is linked to the account of its verified email. */
export async function findOrLinkUser(
  db: Database,
  { provider, subject, verifiedEmail }: VerifiedIdentity,
  now: Timestamp,
): Promise<User> {
  const [linkedUser] = await db
    .select(getTableColumns(users))
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (linkedUser) return linkedUser;

  if (verifiedEmail === null) {
    throw new ApiError(400, 'email_not_verified', `idToken has no email that ${provider} verified`);
  }
  const user = await findOrCreateUser(db, verifiedEmail, now);
  await db.insert(identities).values({ provider, subject, userId: user.id }).onConflictDoNothing();
  return user;
}
