import { WebBrowserResultType } from 'expo-web-browser';
import { createHash } from 'node:crypto';

import { GOOGLE_PROVIDER } from '@test/server/authProviders';

import { createIdentityProvider } from './identityProvider';

jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: nodeCrypto.randomUUID,
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      nodeCrypto.createHash(algorithm).update(text).digest('hex'),
  };
});

/** A browser that returns to the app with `params` and the request's own `state`. */
function createBrowser(params: Record<string, string>) {
  return jest.fn(async (authorizationUrl: string, appRedirectUri: string) => {
    const state = new URL(authorizationUrl).searchParams.get('state')!;
    return {
      type: 'success' as const,
      url: `${appRedirectUri}?${new URLSearchParams({ state, ...params })}`,
    };
  });
}

describe('requestCredentials', () => {
  it('sends the SHA-256 of the returned secret as the nonce', async () => {
    const browser = createBrowser({ id_token: 'token' });

    const credentials = await createIdentityProvider(browser).requestCredentials(GOOGLE_PROVIDER);

    expect(new URL(browser.mock.calls[0]![0]).searchParams.get('nonce')).toBe(
      createHash('sha256').update(credentials!.nonceSecret).digest('hex'),
    );
  });

  it("redirects to the relay and waits for the app's scheme", async () => {
    const browser = createBrowser({ id_token: 'token' });

    await createIdentityProvider(browser).requestCredentials(GOOGLE_PROVIDER);

    const [authorizationUrl, returnUrl] = browser.mock.calls[0]!;
    expect(new URL(authorizationUrl).searchParams.get('redirect_uri')).toBe(
      GOOGLE_PROVIDER.redirectUri,
    );
    expect(returnUrl).toBe('tapin://auth/callback');
  });

  it('returns null when the browser is dismissed', async () => {
    const identityProvider = createIdentityProvider(async () => ({
      type: WebBrowserResultType.DISMISS,
    }));

    expect(await identityProvider.requestCredentials(GOOGLE_PROVIDER)).toBeNull();
  });

  it.each(['access_denied', 'user_cancelled_authorize'])('returns null after %s', async (error) => {
    const identityProvider = createIdentityProvider(createBrowser({ error }));

    expect(await identityProvider.requestCredentials(GOOGLE_PROVIDER)).toBeNull();
  });

  it.each([
    ['state_mismatch', { id_token: 'token', state: 'other' }],
    ['server_error', { error: 'server_error' }],
    ['missing_id_token', {}],
  ])('rejects with %s', async (errorCode, params) => {
    const identityProvider = createIdentityProvider(createBrowser(params));

    await expect(identityProvider.requestCredentials(GOOGLE_PROVIDER)).rejects.toThrow(errorCode);
  });
});
