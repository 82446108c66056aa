import formBody from '@fastify/formbody';
import { z } from 'zod';

import { verifyIdToken } from './idTokens';
import type { IdentityProvider } from './providers';
import { findOrLinkUser } from './queries';
import {
  authorizationResultSchema,
  authProviderSchema,
  identityCredentialsSchema,
  providerParamsSchema,
} from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { NotFoundError } from '../../errors';
import { sessionSchema } from '../auth/schemas';
import { createSession } from '../auth/sessions';

export const identityRoutes: RoutePlugin = async (app, { db, identityProviders, clock }) => {
  await app.register(formBody);

  function getProvider(id: IdentityProvider['id']): IdentityProvider {
    const provider = identityProviders.find((candidate) => candidate.id === id);
    if (!provider) throw new NotFoundError('provider', id);
    return provider;
  }

  app.get(
    '/auth/providers',
    {
      schema: {
        operationId: 'listAuthProviders',
        response: { 200: z.object({ items: z.array(authProviderSchema) }) },
      },
    },
    async () => ({ items: identityProviders }),
  );

  // Apple and Google redirect only to HTTPS, so they post the result here and the browser is sent
  // on to the app's scheme.
  app.post(
    '/auth/:provider/callback',
    { schema: { hide: true, params: providerParamsSchema, body: authorizationResultSchema } },
    async ({ params, body }, reply) => {
      const { appRedirectUri } = getProvider(params.provider);
      return reply.redirect(`${appRedirectUri}?${new URLSearchParams(body)}`, 303);
    },
  );

  app.post(
    '/auth/:provider',
    {
      schema: {
        operationId: 'signInWithProvider',
        params: providerParamsSchema,
        body: identityCredentialsSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ params, body }) => {
      const now = clock.now();
      const identity = await verifyIdToken(getProvider(params.provider), body, now);
      return createSession(db, await findOrLinkUser(db, identity, now), now);
    },
  );
};
