import { DAY_MS, type Timestamp } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { getOnlyRow, type Database } from '../src/db/client';
import { users, type User } from '../src/db/schema';
import { findOrCreateUser, updateAccount } from '../src/modules/account/queries';
import { accountChangesSchema } from '../src/modules/account/schemas';
import { entitlementSchema } from '../src/modules/billing/schemas';

const PREMIUM_PERIOD_MS = 365 * DAY_MS;

export const testLoginSchema = accountChangesSchema.extend({ isPremium: z.boolean().optional() });
export const storedEntitlementSchema = entitlementSchema.omit({ isPremium: true });

export type TestLogin = z.infer<typeof testLoginSchema>;

export async function setEntitlement(
  db: Database,
  userId: string,
  entitlement: z.infer<typeof storedEntitlementSchema>,
): Promise<User> {
  return getOnlyRow(
    await db.update(users).set(entitlement).where(eq(users.id, userId)).returning(),
  );
}

/** Creates the user if `username` is new or omitted. Omitted fields of an existing user are kept. */
export async function upsertTestUser(
  db: Database,
  { isPremium, ...changes }: TestLogin,
  now: Timestamp,
): Promise<User> {
  const name = changes.username ?? `golfer-${randomUUID().slice(0, 8)}`;
  const [existingUser] = await db.select().from(users).where(eq(users.username, name));
  const user = await updateAccount(
    db,
    existingUser ?? (await findOrCreateUser(db, `${name}@example.com`, now)),
    changes,
    now,
  );
  if (isPremium === undefined) return user;

  const premiumUntil = isPremium ? now + PREMIUM_PERIOD_MS : null;
  return setEntitlement(db, user.id, {
    premiumUntil,
    isTrial: false,
    isTrialAvailable: !isPremium,
  });
}
