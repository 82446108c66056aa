import { afterAll, describe, expect, it } from 'vitest';

import { createClient, createUniqueName, startTestServer } from './testServer';
import { startSmtpSink } from '../dev/smtpSink';
import { buildApp } from '../src/app';
import { emailCodes, sessions } from '../src/db/schema';
import { createSmtpMailer } from '../src/mailer';
import { hashSecret } from '../src/modules/auth/sessions';
import { MINUTE_MS } from '../src/time';

const smtpSink = await startSmtpSink();
const mailer = createSmtpMailer(smtpSink.url, 'sign-in@example.com');
const { app, db, clock, dependencies, anonymous, createTestUser } = await startTestServer({
  mailer,
});
afterAll(() => smtpSink.close());

const createEmail = () => `${createUniqueName('golfer')}@example.com`;

async function requestCode(email = createEmail()) {
  await anonymous.post('/auth/email/code', { email });
  const { code } = smtpSink.findLatestCode(email)!;
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const verifyCode = ({ email, code }) => anonymous.post('/auth/email/verify', { email, code });

describe('requesting a code', () => {
  it('answers the same for a new and an existing address', async () => {
    const user = await createTestUser();

    const existingResponse = await anonymous.post('/auth/email/code', { email: user.email });
    const newResponse = await anonymous.post('/auth/email/code', { email: createEmail() });

    expect([existingResponse.status, newResponse.status]).toEqual([204, 204]);
  });

  it.each(['golfer', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      const response = await anonymous.post('/auth/email/code', { email });

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );

  it('refuses a sixth code for one address within 10 minutes', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(email);

    const response = await anonymous.post('/auth/email/code', { email });

    expect(response).toMatchObject({ status: 429, headers: { 'retry-after': '600' } });
  });

  it('reports an SMTP failure', async () => {
    const failingMailer = { sendMail: () => Promise.reject(new Error('550 rejected')) };
    const client = createClient(buildApp({ ...dependencies, mailer: failingMailer }));

    const response = await client.post('/auth/email/code', { email: createEmail() });

    expect(response).toMatchObject({ status: 502, body: { code: 'email_not_sent' } });
  });
});

describe('verifying a code', () => {
  it('creates an account that still needs onboarding', async () => {
    const credentials = await requestCode();

    const { body: session } = await verifyCode(credentials);

    expect(session.account).toMatchObject({ email: credentials.email, username: null });
    expect((await createClient(app, session.token).get('/users/me')).body).toEqual(session.account);
  });

  it('signs in to the existing account despite case and spaces', async () => {
    const user = await createTestUser();
    const { code } = await requestCode(user.email);

    const response = await verifyCode({
      email: ` ${user.email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });

    expect(response.body.account.id).toBe(user.id);
  });

  it('refuses a wrong code with 400', async () => {
    const { email, wrongCode } = await requestCode();

    const response = await verifyCode({ email, code: wrongCode });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_code' } });
  });

  it.each([
    { wrongAttemptCount: 4, expectedStatus: 200 },
    { wrongAttemptCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to the right code after $wrongAttemptCount wrong ones',
    async ({ wrongAttemptCount, expectedStatus }) => {
      const { email, code, wrongCode } = await requestCode();
      await Promise.all(
        Array.from({ length: wrongAttemptCount }, () => verifyCode({ email, code: wrongCode })),
      );

      const response = await verifyCode({ email, code });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts a code once, also when it arrives twice at the same time', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all([verifyCode(credentials), verifyCode(credentials)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 10 minutes', async () => {
    const credentials = await requestCode();
    clock.advance(10 * MINUTE_MS);

    const response = await verifyCode(credentials);

    expect(response).toMatchObject({ status: 400, body: { code: 'code_expired' } });
  });
});

describe('sessions', () => {
  it('stores a code only as a keyed hash', async () => {
    const { code } = await requestCode();

    const storedValues = (await db.select().from(emailCodes)).flatMap(Object.values);

    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(hashSecret(code));
  });

  it('stores a token only as a hash', async () => {
    const { token } = await createTestUser();

    const storedValues = (await db.select().from(sessions)).flatMap(Object.values);

    expect(storedValues).toContain(hashSecret(token));
    expect(storedValues).not.toContain(token);
  });

  it('revokes only the token of the device that signs out', async () => {
    const firstDevice = await createTestUser();
    const { body: session } = await verifyCode(await requestCode(firstDevice.email));

    await firstDevice.delete('/auth/session');

    expect((await firstDevice.get('/users/me')).status).toBe(401);
    expect((await createClient(app, session.token).get('/users/me')).status).toBe(200);
  });
});
