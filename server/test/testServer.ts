import type { InjectOptions } from 'fastify';
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';

import { buildDatabaseUrl, prepareDatabase, runAsAdministrator } from '../dev/database';
import { upsertTestUser, type TestLogin } from '../dev/testUsers';
import { buildApp } from '../src/app';
import { openDatabase } from '../src/db/client';
import type { AppDependencies } from '../src/dependencies';
import { createSession } from '../src/modules/auth/sessions';

/** Later than the default timestamps of `buildRound`, so that those are not clamped. */
const START_TIME = Date.UTC(2026, 8, 1);

export function createUniqueName(prefix: string) {
  return `${prefix}_${randomUUID().slice(0, 8)}`;
}

export function createTestClock() {
  let now = START_TIME;
  return { now: () => now, advance: (durationMs: number) => (now += durationMs) };
}

/** Creates a migrated database, which is dropped after the tests of the calling file. */
export async function createTestDatabase() {
  const name = createUniqueName('tap_in_server_test');
  const databaseUrl = buildDatabaseUrl(name);
  await prepareDatabase(databaseUrl);
  const db = openDatabase({ connectionString: databaseUrl, max: 5 });

  afterAll(async () => {
    await db.$client.end();
    await runAsAdministrator((client) => client.query(`drop database ${name} with (force)`));
  });
  return { db, databaseUrl };
}

export function createClient(app: ReturnType<typeof buildApp>, token?: string) {
  async function sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
    headers = {},
  ) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: response.body ? response.json() : undefined,
    };
  }
  return {
    get: (url: string, headers?: Record<string, string>) =>
      sendRequest('GET', url, undefined, headers),
    post: (url: string, payload?: object) => sendRequest('POST', url, payload),
    put: (url: string, payload?: object) => sendRequest('PUT', url, payload),
    patch: (url: string, payload?: object) => sendRequest('PATCH', url, payload),
    delete: (url: string) => sendRequest('DELETE', url),
  };
}

/** The production app on a database of its own. Call it once, at the top level of a test file. */
export async function startTestServer(overrides: Partial<AppDependencies> = {}) {
  const { db, databaseUrl } = await createTestDatabase();
  const clock = createTestClock();
  const dependencies = {
    db,
    clock,
    mailer: { sendMail: async () => undefined },
    identityProviders: [],
    authSecret: 'test',
    ...overrides,
  };
  const app = buildApp(dependencies, { logger: { level: process.env.LOG_LEVEL ?? 'silent' } });
  afterAll(() => app.close());

  /** A signed-in, public, free user with a unique username, unless `login` says otherwise. */
  async function createTestUser(login: TestLogin = {}) {
    const user = await upsertTestUser(
      db,
      { username: createUniqueName('user'), ...login },
      clock.now(),
    );
    const { token, account } = await createSession(db, user, clock.now());
    return { ...account, token, ...createClient(app, token) };
  }

  return {
    app,
    db,
    databaseUrl,
    clock,
    dependencies,
    anonymous: createClient(app),
    createTestUser,
  };
}

export type TestUser = Awaited<
  ReturnType<Awaited<ReturnType<typeof startTestServer>>['createTestUser']>
>;
