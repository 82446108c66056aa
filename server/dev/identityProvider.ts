import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

import { IDENTITY_PROVIDER_IDS } from '../src/db/schema';
import type { Clock } from '../src/dependencies';
import { emailSchema } from '../src/modules/auth/schemas';
import { createIdentityProvider, type IdentityProvider } from '../src/modules/identity/providers';
import { providerParamsSchema } from '../src/modules/identity/schemas';

const CLIENT_ID = 'tap-in-dev';
const TOKEN_LIFETIME_SECONDS = 600;

type ProviderId = IdentityProvider['id'];

export interface LocalIdentityProvider {
  providers: IdentityProvider[];
  /** Signs a valid ID token. `claims` add to the defaults or replace them. */
  signIdToken(providerId: ProviderId, claims: JWTPayload): Promise<string>;
}

/** Stands in for Apple and Google, with an RSA key that lasts as long as the process. */
export async function createLocalIdentityProvider(
  serverUrl: string,
  clock: Clock,
): Promise<LocalIdentityProvider> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const getIssuer = (id: ProviderId): string => `${serverUrl}/dev/identity/${id}`;

  return {
    providers: IDENTITY_PROVIDER_IDS.map((id) => ({
      ...createIdentityProvider(id, CLIENT_ID, serverUrl),
      authorizationEndpoint: `${getIssuer(id)}/authorize`,
      issuers: [getIssuer(id)],
      getSigningKey: () => publicKey,
    })),

    signIdToken: (id, { email = `${id}-golfer@example.com`, ...claims }) =>
      new SignJWT({
        iss: getIssuer(id),
        aud: CLIENT_ID,
        sub: `${id}:${email}`,
        exp: Math.floor(clock.now() / 1000) + TOKEN_LIFETIME_SECONDS,
        email,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256' })
        .sign(privateKey),
  };
}

/** Gives the dev app an ID token directly, in place of the provider's sign-in page. */
export const localIdentityRoutes: FastifyPluginAsyncZod<LocalIdentityProvider> = async (
  app,
  { signIdToken },
) => {
  app.post(
    '/dev/identity/:provider/authorize',
    {
      schema: {
        params: providerParamsSchema,
        body: z.object({ nonce: z.string(), email: emailSchema.optional() }),
      },
    },
    async ({ params, body }) => ({ idToken: await signIdToken(params.provider, body) }),
  );
};
