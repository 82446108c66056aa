import { z } from 'zod';

import { IDENTITY_PROVIDER_IDS } from '../../db/schema';

const providerIdSchema = z.enum(IDENTITY_PROVIDER_IDS);
const idTokenSchema = z.string().max(8192);

export const providerParamsSchema = z.object({ provider: providerIdSchema });

/** The parameters of the app's authorization request, apart from `state` and `nonce`. */
export const authProviderSchema = z
  .object({
    id: providerIdSchema,
    clientId: z.string(),
    authorizationEndpoint: z.string(),
    redirectUri: z.string().describe("The `redirect_uri` parameter: this server's relay"),
    responseType: z.string(),
    responseMode: z.literal('form_post'),
    scopes: z.array(z.string()),
    appRedirectUri: z.string().describe('The URL that the relay redirects the browser to'),
  })
  .meta({ id: 'AuthProvider' });

/** The fields of a provider's form post that are relayed to the app. */
export const authorizationResultSchema = z
  .object({ id_token: idTokenSchema, state: z.string().max(512), error: z.string().max(512) })
  .partial();

export const identityCredentialsSchema = z.object({
  idToken: idTokenSchema,
  nonceSecret: z
    .string()
    .min(16)
    .max(256)
    .describe("The token's `nonce` is the SHA-256 of this value, in lowercase hexadecimal"),
});

export type AuthProvider = z.infer<typeof authProviderSchema>;
export type IdentityCredentials = z.infer<typeof identityCredentialsSchema>;
