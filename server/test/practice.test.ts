import { beforeEach, expect, it } from 'vitest';

import { buildPracticeSession } from './builders';
import { startTestServer, type TestUser } from './testServer';

const { clock, createTestUser } = await startTestServer();
const session = buildPracticeSession();
const url = `/practice/${session.id}`;
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

it('keeps the newer edit when the older one arrives last', async () => {
  const newerSession = { ...session, successes: 18, updatedAt: 3000 };
  await user.put(url, newerSession);

  await user.put(url, { ...session, successes: 2, updatedAt: 2000 });

  expect((await user.get('/practice/changes')).body.items).toEqual([newerSession]);
});

it('does not revive a deleted session', async () => {
  await user.put(url, { ...session, isDeleted: true, updatedAt: 2000 });

  const response = await user.put(url, { ...session, updatedAt: 3000 });

  expect(response.body.isDeleted).toBe(true);
});

it('applies a deletion that is older than the last edit', async () => {
  await user.put(url, { ...session, updatedAt: 3000 });

  const response = await user.put(url, { ...session, isDeleted: true, updatedAt: 2000 });

  expect(response.body.isDeleted).toBe(true);
});

it("clamps a future timestamp to the server's clock", async () => {
  const response = await user.put(url, { ...session, updatedAt: clock.now() + 5000 });

  expect(response.body.updatedAt).toBe(clock.now());
});

it('refuses more successes than attempts', async () => {
  const response = await user.put(url, { ...session, attempts: 10, successes: 11 });

  expect(response.status).toBe(400);
  expect(response.body.message).toContain('successes must be between 0 and 10, received 11');
});
