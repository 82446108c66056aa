import { errors } from 'jose';
import { describe, expect, it } from 'vitest';

import { createClient, createTestClock, createUniqueName, startTestServer } from './testServer';
import { createLocalIdentityProvider } from '../dev/identityProvider';
import { buildApp } from '../src/app';
import { hashSecret } from '../src/modules/auth/sessions';

const SERVER_URL = 'https://api.example.com';
const nonceSecret = 'a-secret-known-only-to-the-app';
const nonce = hashSecret(nonceSecret);

const { providers, signIdToken } = await createLocalIdentityProvider(SERVER_URL, createTestClock());
const { app, clock, dependencies, anonymous, createTestUser } = await startTestServer({
  identityProviders: providers,
});

describe.each(['apple', 'google'] as const)('signing in with %s', (provider) => {
  async function signInWithClaims(claims = {}) {
    const idToken = await signIdToken(provider, { nonce, ...claims });
    return anonymous.post(`/auth/${provider}`, { idToken, nonceSecret });
  }

  it('creates an account for a new verified email', async () => {
    const email = `${createUniqueName('golfer')}@example.com`;

    const response = await signInWithClaims({ email });

    expect(response.body.account).toMatchObject({ email, username: null });
  });

  it.each([true, 'true'])(
    'links the account of the email when email_verified is %j',
    async (isVerified) => {
      const user = await createTestUser();

      const response = await signInWithClaims({
        email: user.email.toUpperCase(),
        email_verified: isVerified,
      });

      expect(response.body.account.id).toBe(user.id);
    },
  );

  it.each([false, 'false', undefined])(
    'refuses to link an account when email_verified is %j',
    async (isVerified) => {
      const user = await createTestUser();

      const response = await signInWithClaims({ email: user.email, email_verified: isVerified });

      expect(response).toMatchObject({ status: 400, body: { code: 'email_not_verified' } });
    },
  );

  it('keeps the linked account after the email changes at the provider', async () => {
    const user = await createTestUser();
    await signInWithClaims({ sub: user.id, email: user.email });

    const response = await signInWithClaims({ sub: user.id, email: 'changed@example.com' });

    expect(response.body.account.id).toBe(user.id);
  });

  it.each([
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong issuer', { iss: 'https://issuer.example.com' }],
    ['a wrong nonce', { nonce: hashSecret('another secret') }],
    ['the unhashed secret as its nonce', { nonce: nonceSecret }],
    ['no nonce', { nonce: undefined }],
    ['a past expiry', { exp: clock.now() / 1000 - 1 }],
    ['no expiry', { exp: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const response = await signInWithClaims(claims);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_id_token' } });
  });

  it('refuses a token signed with another key', async () => {
    const otherProvider = await createLocalIdentityProvider(SERVER_URL, clock);
    const idToken = await otherProvider.signIdToken(provider, { nonce });

    const response = await anonymous.post(`/auth/${provider}`, { idToken, nonceSecret });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_id_token' } });
  });

  it.each([
    ['code=abc&id_token=a.b.c&state=xyz', 'id_token=a.b.c&state=xyz'],
    ['state=xyz&error=access_denied', 'state=xyz&error=access_denied'],
  ])("relays the form post %s to the app's scheme", async (payload, expectedQuery) => {
    const response = await app.inject({
      method: 'POST',
      url: `/auth/${provider}/callback`,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload,
    });

    expect(response.statusCode).toBe(303);
    expect(response.headers.location).toBe(`tapin://auth/callback?${expectedQuery}`);
  });
});

describe('provider configuration', () => {
  const [apple, google] = providers;
  const createClientWithProviders = (identityProviders) =>
    createClient(buildApp({ ...dependencies, identityProviders }));

  it('lists only the configured providers', async () => {
    const response = await createClientWithProviders([google]).get('/auth/providers');

    expect(response.body.items).toMatchObject([
      { id: 'google', redirectUri: 'https://api.example.com/auth/google/callback' },
    ]);
  });

  it('refuses sign-in with a provider that is not configured', async () => {
    const idToken = await signIdToken('apple', { nonce });

    const response = await createClientWithProviders([google]).post('/auth/apple', {
      idToken,
      nonceSecret,
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'provider_not_found' } });
  });

  it('distinguishes unavailable signing keys from an invalid token', async () => {
    const getSigningKey = () => Promise.reject(new errors.JWKSTimeout());
    const client = createClientWithProviders([{ ...apple, getSigningKey }]);
    const idToken = await signIdToken('apple', { nonce });

    const response = await client.post('/auth/apple', { idToken, nonceSecret });

    expect(response).toMatchObject({ status: 502, body: { code: 'provider_unavailable' } });
  });
});
