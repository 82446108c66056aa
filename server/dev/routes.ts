import { DAY_MS, type Timestamp } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { SmtpSink } from './smtpSink';
import { getOnlyRow, type Database } from '../src/db/client';
import { sessions, users, type User } from '../src/db/schema';
import type { AppDependencies, RoutePlugin } from '../src/dependencies';
import { NotFoundError } from '../src/errors';
import { findOrCreateUser, updateAccount } from '../src/modules/account/queries';
import { accountChangesSchema } from '../src/modules/account/schemas';
import { emailSchema } from '../src/modules/auth/schemas';
import { createSession } from '../src/modules/auth/sessions';
import { getEntitlement } from '../src/modules/billing/entitlement';
import { entitlementSchema } from '../src/modules/billing/schemas';
import { requireSession } from '../src/plugins/authentication';

const PREMIUM_PERIOD_MS = 365 * DAY_MS;

const testLoginSchema = accountChangesSchema.extend({ isPremium: z.boolean().optional() });
const storedEntitlementSchema = entitlementSchema.omit({ isPremium: true });

export type TestLogin = z.infer<typeof testLoginSchema>;

async function setEntitlement(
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

const callerRoutes: RoutePlugin = async (app, { db, clock }) => {
  requireSession(app, db);

  app.put(
    '/dev/entitlement',
    { schema: { body: storedEntitlementSchema } },
    async ({ user, body }) => getEntitlement(await setEntitlement(db, user.id, body), clock.now()),
  );

  app.delete('/dev/sessions', async ({ user }, reply) => {
    await db.delete(sessions).where(eq(sessions.userId, user.id));
    return reply.code(204).send();
  });
};

export const devRoutes: FastifyPluginAsyncZod<AppDependencies & { smtpSink: SmtpSink }> = async (
  app,
  { smtpSink, ...dependencies },
) => {
  const { db, clock } = dependencies;

  app.get(
    '/dev/emails/latest',
    { schema: { querystring: z.object({ to: emailSchema.optional() }) } },
    async ({ query: { to } }) => {
      const emailedCode = smtpSink.findLatestCode(to);
      if (!emailedCode) throw new NotFoundError('email', `to ${to ?? 'any address'}`);
      return emailedCode;
    },
  );

  app.post('/dev/sessions', { schema: { body: testLoginSchema.nullish() } }, async ({ body }) => {
    const now = clock.now();
    return createSession(db, await upsertTestUser(db, body ?? {}, now), now);
  });

  app.register(callerRoutes, dependencies);
};
