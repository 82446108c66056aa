import { DAY_MS } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClient, startTestServer } from './testServer';
import { buildApp } from '../src/app';
import { deleteExpiredRows } from '../src/db/cleanup';
import { openDatabase } from '../src/db/client';
import { emailCodes, rateLimitCounters } from '../src/db/schema';
import { RATE_LIMITS } from '../src/plugins/rateLimit';

const { app, db, databaseUrl, clock, dependencies, anonymous, createTestUser } =
  await startTestServer();

describe('caching', () => {
  it("forbids a phone's HTTP cache to store a response", async () => {
    const { token } = await createTestUser();

    const response = await app.inject({
      url: '/users/me',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('errors', () => {
  it.each([
    [400, 'invalid_request', 'application/json', '{"email":'],
    [413, 'payload_too_large', 'application/json', JSON.stringify({ email: 'a'.repeat(300_000) })],
    [415, 'unsupported_media_type', 'application/xml', '<email />'],
  ])('gives %i the code %s', async (statusCode, code, contentType, payload) => {
    const response = await app.inject({
      method: 'POST',
      url: '/auth/email/code',
      headers: { 'content-type': contentType },
      payload,
    });

    expect(response.statusCode).toBe(statusCode);
    expect(response.json()).toEqual({ code, message: expect.any(String) });
  });

  it('logs a failed query without its parameters or the token', async () => {
    const { token } = await createTestUser();
    const readOnlyDb = openDatabase({
      connectionString: databaseUrl,
      options: '-c default_transaction_read_only=on',
    });
    onTestFinished(() => readOnlyDb.$client.end());
    const logLines: string[] = [];
    const logger = { stream: { write: (line: string) => logLines.push(line) } };
    const client = createClient(buildApp({ ...dependencies, db: readOnlyDb }, { logger }), token);

    const response = await client.patch('/users/me', { displayName: 'Alex Morgan' });

    expect(response.body).toEqual({
      code: 'internal_error',
      message: 'the request failed on the server',
    });
    expect(logLines.join()).toContain('read-only transaction');
    expect(logLines.join()).not.toContain('Alex Morgan');
    expect(logLines.join()).not.toContain(token);
  });
});

describe('rate limits', () => {
  const { maxCount, windowMs } = RATE_LIMITS.exports;

  async function createUserAtExportLimit() {
    const user = await createTestUser();
    await Promise.all(Array.from({ length: maxCount }, () => user.get('/users/me/export')));
    return user;
  }

  it('is shared by two app instances on one database', async () => {
    const { token } = await createUserAtExportLimit();

    const response = await createClient(buildApp(dependencies), token).get('/users/me/export');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('affects neither other routes nor other users', async () => {
    const user = await createUserAtExportLimit();
    const otherUser = await createTestUser();

    expect((await user.get('/feed')).status).toBe(200);
    expect((await otherUser.get('/users/me/export')).status).toBe(200);
  });

  it('resets after its window', async () => {
    const user = await createUserAtExportLimit();

    clock.advance(windowMs);

    expect((await user.get('/users/me/export')).status).toBe(200);
  });
});

describe('the database', () => {
  it('is reported healthy', async () => {
    expect((await anonymous.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('is cleared of expired codes and counters', async () => {
    await anonymous.post('/auth/email/code', { email: 'golfer@example.com' });

    await deleteExpiredRows(db, clock.now() + DAY_MS);

    expect([await db.$count(emailCodes), await db.$count(rateLimitCounters)]).toEqual([0, 0]);
  });

  it('accepts writes again after all of its connections are terminated', async () => {
    const user = await createTestUser();
    const round = buildRound();

    await Promise.allSettled([
      db.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database()`,
      ),
    ]);

    await expect
      .poll(() => user.put(`/rounds/${round.id}`, round), { timeout: 30_000 })
      .toMatchObject({ status: 200 });
  });

  it('replaces a connection that was lost before BEGIN', async () => {
    const singleConnectionDb = openDatabase({ connectionString: databaseUrl, max: 1 });
    onTestFinished(() => singleConnectionDb.$client.end());
    singleConnectionDb.$client.once('acquire', (client) => client.end());
    const runTransaction = () => singleConnectionDb.transaction(async () => 'committed');

    await expect(runTransaction()).rejects.toThrow('begin');

    expect(await runTransaction()).toBe('committed');
  });
});
