import { calculateHandicapRecord, DAY_MS, summarizeRound } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { beforeAll, describe, expect, it } from 'vitest';

import { pushPostedRound, pushRound } from './actions';
import { startTestServer } from './testServer';

const { app, clock, createTestUser } = await startTestServer();

describe('the trial', () => {
  it('is available to a new account', async () => {
    const user = await createTestUser();

    const response = await user.get('/billing');

    expect(response.body).toEqual({
      isPremium: false,
      premiumUntil: null,
      isTrial: false,
      isTrialAvailable: true,
    });
  });

  it("lasts seven days on the server's clock, whatever the client sends", async () => {
    const user = await createTestUser();

    const response = await user.post('/billing/trial', { premiumUntil: clock.now() + 99 * DAY_MS });

    expect(response.body).toEqual({
      isPremium: true,
      premiumUntil: clock.now() + 7 * DAY_MS,
      isTrial: true,
      isTrialAvailable: false,
    });
  });

  it('ends at premiumUntil', async () => {
    const user = await createTestUser();
    await user.post('/billing/trial');

    clock.advance(7 * DAY_MS);

    expect((await user.get('/billing')).body).toMatchObject({ isPremium: false, isTrial: true });
  });

  it('is refused a second time', async () => {
    const user = await createTestUser();
    await user.post('/billing/trial');
    clock.advance(8 * DAY_MS);

    const response = await user.post('/billing/trial');

    expect(response).toMatchObject({ status: 409, body: { code: 'trial_unavailable' } });
  });

  it('is granted to one of two simultaneous requests', async () => {
    const user = await createTestUser();

    const responses = await Promise.all([user.post('/billing/trial'), user.post('/billing/trial')]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('the production app', () => {
  it('registers no development route', async () => {
    const user = await createTestUser();

    const response = await user.put('/dev/entitlement', {
      ...user.entitlement,
      premiumUntil: clock.now() + DAY_MS,
    });

    expect(response).toMatchObject({ status: 404, body: { code: 'route_not_found' } });
    expect(app.printRoutes({ commonPrefix: false })).not.toMatch(/dev|entitlement/);
  });

  it('ignores entitlement fields in an account update', async () => {
    const user = await createTestUser();
    const entitlement = { isPremium: true, premiumUntil: clock.now() + DAY_MS };

    const response = await user.patch('/users/me', { ...entitlement, entitlement });

    expect(response.body.entitlement).toMatchObject({ isPremium: false, premiumUntil: null });
  });
});

/** Returns the rounds newest first. */
async function createUserWith60Rounds() {
  const user = await createTestUser();
  const rounds = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      pushPostedRound(user, { startedAt: clock.now() - index * DAY_MS, gross: 80 + (index % 13) }),
    ),
  );
  return { user, rounds };
}

describe('the archive of a free account with 60 rounds', () => {
  let user;
  let rounds;

  beforeAll(async () => {
    ({ user, rounds } = await createUserWith60Rounds());
  });

  it.each(['/rounds', '/posts'])(
    'answers %s/:id with the 50th round, and 402 for the 51st',
    async (path) => {
      expect((await user.get(`${path}/${rounds[49].id}`)).status).toBe(200);
      expect(await user.get(`${path}/${rounds[50].id}`)).toMatchObject({
        status: 402,
        body: { code: 'premium_required' },
      });
    },
  );

  it('lists the newest 50 rounds, and answers 402 for the next page', async () => {
    const { body: firstPage } = await user.get('/rounds?limit=30');
    const { body: secondPage } = await user.get(`/rounds?limit=30&cursor=${firstPage.nextCursor}`);
    const thirdResponse = await user.get(`/rounds?limit=30&cursor=${secondPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toEqual(
      rounds.slice(0, 50).map(summarizeRound),
    );
    expect(thirdResponse.status).toBe(402);
  });

  it('does not lock an old unfinished round', async () => {
    const round = await pushRound(user, buildRound({ status: 'saved', startedAt: 1000 }));

    expect((await user.get(`/rounds/${round.id}`)).status).toBe(200);
  });

  it('does not lock an old post for another user', async () => {
    const viewer = await createTestUser();

    expect((await viewer.get(`/posts/${rounds[59].id}`)).status).toBe(200);
  });

  it('exports every round', async () => {
    expect((await user.get('/users/me/export')).body.rounds).toEqual(
      expect.arrayContaining(rounds),
    );
  });

  it('gives a new device the same index history as a premium account', async () => {
    const { user: premiumUser } = await createUserWith60Rounds();
    await premiumUser.post('/billing/trial');

    const [freeHistory, premiumHistory] = await Promise.all(
      [user, premiumUser].map(async (caller) => {
        const { items } = (await caller.get('/rounds/changes?cursor=0')).body;
        return calculateHandicapRecord(items.map(summarizeRound)).entries.map(
          (entry) => entry.indexAfter,
        );
      }),
    );

    expect(freeHistory).toHaveLength(60);
    expect(freeHistory).toEqual(premiumHistory);
  });
});

it('unlocks the whole archive during the trial, and locks it again afterwards', async () => {
  const { user, rounds } = await createUserWith60Rounds();

  await user.post('/billing/trial');
  const trialResponse = await user.get(`/rounds/${rounds[59].id}`);
  clock.advance(7 * DAY_MS);
  const expiredResponse = await user.get(`/rounds/${rounds[59].id}`);

  expect([trialResponse.status, expiredResponse.status]).toEqual([200, 402]);
});
