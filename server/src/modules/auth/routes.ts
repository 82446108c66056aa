import { z } from 'zod';

import { composeCodeEmail, consumeEmailCode, createEmailCode } from './emailCodes';
import { emailCodeSchema, emailSchema, sessionSchema } from './schemas';
import { createSession, deleteSession, hashSecret } from './sessions';
import type { RoutePlugin } from '../../dependencies';
import { ApiError } from '../../errors';
import { getBearerToken } from '../../plugins/authentication';
import { enforceRateLimit } from '../../plugins/rateLimit';
import { noContentSchema } from '../../schemas';
import { findOrCreateUser } from '../account/queries';

export const signInRoutes: RoutePlugin = async (app, dependencies) => {
  const { db, mailer, clock } = dependencies;

  app.post(
    '/auth/email/code',
    {
      config: { rateLimit: 'emailCodesPerIp' },
      schema: {
        operationId: 'requestEmailCode',
        body: z.object({ email: emailSchema }),
        response: { 204: noContentSchema },
      },
    },
    async ({ body: { email }, log }, reply) => {
      // Hashed, because a counter can outlive the account that the address belongs to.
      await enforceRateLimit(dependencies, 'emailCodesPerAddress', hashSecret(email));
      await enforceRateLimit(dependencies, 'dailyEmailCodesPerAddress', hashSecret(email));

      const code = await createEmailCode(dependencies, email);
      await mailer.sendMail(composeCodeEmail(email, code)).catch((error: unknown) => {
        log.error(error);
        throw new ApiError(502, 'email_not_sent', 'the SMTP server did not accept the email');
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      schema: {
        operationId: 'verifyEmailCode',
        body: z.object({ email: emailSchema, code: emailCodeSchema }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body: { email, code } }) => {
      await consumeEmailCode(dependencies, email, code);
      const now = clock.now();
      return createSession(db, await findOrCreateUser(db, email, now), now);
    },
  );
};

export const sessionRoutes: RoutePlugin = async (app, { db }) => {
  app.delete(
    '/auth/session',
    { schema: { operationId: 'deleteSession', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteSession(db, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};
