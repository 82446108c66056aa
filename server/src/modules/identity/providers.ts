import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { AuthProvider } from './schemas';

/** Fixed, so that the relay is not an open redirect. */
const APP_REDIRECT_URI = 'tapin://auth/callback';

export interface IdentityProvider extends AuthProvider {
  issuers: string[];
  getSigningKey: JWTVerifyGetKey;
}

const PROVIDER_METADATA = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    jwksUri: 'https://appleid.apple.com/auth/keys',
    issuers: ['https://appleid.apple.com'],
    // Apple does not support `id_token` alone. The relay discards the code.
    responseType: 'code id_token',
    scopes: ['email'],
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    jwksUri: 'https://www.googleapis.com/oauth2/v3/certs',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    responseType: 'id_token',
    scopes: ['openid', 'email'],
  },
};

export function createIdentityProvider(
  id: AuthProvider['id'],
  clientId: string,
  publicUrl: string,
): IdentityProvider {
  const { jwksUri, ...metadata } = PROVIDER_METADATA[id];
  return {
    ...metadata,
    id,
    clientId,
    responseMode: 'form_post',
    redirectUri: `${publicUrl}/auth/${id}/callback`,
    appRedirectUri: APP_REDIRECT_URI,
    getSigningKey: createRemoteJWKSet(new URL(jwksUri)),
  };
}
