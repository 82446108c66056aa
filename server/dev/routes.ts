import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { seedRoundHistory } from './history';
import type { SmtpSink } from './smtpSink';
import {
  setEntitlement,
  storedEntitlementSchema,
  testLoginSchema,
  upsertTestUser,
} from './testUsers';
import { sessions } from '../src/db/schema';
import type { AppDependencies, RoutePlugin } from '../src/dependencies';
import { NotFoundError } from '../src/errors';
import { emailSchema } from '../src/modules/auth/schemas';
import { createSession } from '../src/modules/auth/sessions';
import { getEntitlement } from '../src/modules/billing/entitlement';
import { requireSession } from '../src/plugins/authentication';

const callerRoutes: RoutePlugin = async (app, { db, clock }) => {
  requireSession(app, db);

  app.put(
    '/dev/entitlement',
    { schema: { body: storedEntitlementSchema } },
    async ({ user, body }) => getEntitlement(await setEntitlement(db, user.id, body), clock.now()),
  );

  app.post(
    '/dev/history',
    { schema: { body: z.object({ roundCount: z.int().min(1).max(10_000) }) } },
    async ({ user, body }, reply) => {
      await seedRoundHistory(db, user.id, body.roundCount, clock.now());
      return reply.code(204).send();
    },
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
