import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { WebBrowserAuthSessionResult } from 'expo-web-browser';

import type { AuthProvider, SignInWithProviderApiArg } from './api/api';

/** The `error` values with which Google and Apple report that the user declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export type IdentityCredentials = SignInWithProviderApiArg['body'];

export type OpenAuthSession = (
  authorizationUrl: string,
  appRedirectUri: string,
) => Promise<WebBrowserAuthSessionResult>;

export interface IdentityProvider {
  /** Opens the sign-in page of `provider`. Resolves to `null` when the user cancels. */
  requestCredentials(provider: AuthProvider): Promise<IdentityCredentials | null>;
}

/** Returns `null` after a cancellation. Throws when `state` is not the one that `request` sent. */
function parseIdToken(request: AuthRequest, returnUrl: string): string | null {
  const result = request.parseReturnUrl(returnUrl);
  if (result.type === 'success' && result.params.id_token) return result.params.id_token;

  const errorCode = (result.type === 'error' && result.error?.code) || 'missing_id_token';
  if (CANCELLATION_ERRORS.includes(errorCode)) return null;
  throw new Error(`authorization failed with error ${errorCode}`);
}

export function createIdentityProvider(openAuthSession: OpenAuthSession): IdentityProvider {
  return {
    async requestCredentials(provider) {
      const nonceSecret = randomUUID();
      const request = new AuthRequest({
        clientId: provider.clientId,
        redirectUri: provider.redirectUri,
        responseType: provider.responseType,
        scopes: provider.scopes,
        // No code is exchanged. The nonce binds the token to this request instead.
        usePKCE: false,
        extraParams: {
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret),
          response_mode: provider.responseMode,
        },
      });

      // `promptAsync` would wait for `redirectUri`, which is the server's relay and not the app.
      const result = await openAuthSession(
        await request.makeAuthUrlAsync(provider),
        provider.appRedirectUri,
      );
      const idToken = result.type === 'success' ? parseIdToken(request, result.url) : null;
      return idToken === null ? null : { idToken, nonceSecret };
    },
  };
}
