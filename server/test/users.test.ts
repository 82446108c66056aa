import {
  calculateHandicapRecord,
  DAY_MS,
  summarizeRound,
  updateProgress,
} from '@tap-in/golf-rules';
import { buildCard, buildRound } from '@tap-in/golf-rules/test';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAcceptedFollow, pushRound } from './actions';
import { startTestServer } from './testServer';

const { clock, createTestUser } = await startTestServer();
const viewer = await createTestUser({ username: 'viewer' });

describe('search', () => {
  beforeAll(async () => {
    await createTestUser({ username: 'atom', displayName: 'Priya Raman' });
    await createTestUser({ username: 'tommy', displayName: 'Tom Keller' });
    await createTestUser({ username: 'tom', displayName: 'Thomas' });
  });

  it.each([
    [' @Tom ', ['tom', 'tommy', 'atom']],
    ['RAMAN', ['atom']],
    ['t_m', []],
    ['%', []],
    ['\0', []],
  ])('answers %j with %j', async (query, expectedUsernames) => {
    const response = await viewer.get(`/users?query=${encodeURIComponent(query)}`);

    expect(response.body.items.map((user) => user.username)).toEqual(expectedUsernames);
  });
});

describe('profile', () => {
  it('has an index of 10.0 after differentials of 15.0, 12.0 and 18.0 (acceptance check 4)', async () => {
    const user = await createTestUser();
    for (const gross of [87, 84, 90])
      await pushRound(user, buildRound({ gross, rating: 72, slope: 113 }));

    const response = await viewer.get(`/users/${user.id}/profile`);

    expect(response.body.handicapIndex).toBe(10);
  });

  it('has the index that the app calculates from the same record', async () => {
    const user = await createTestUser();
    const variants = [
      (index) => ({ gross: 78 + index }),
      (index) => ({ gross: 38 + (index % 7), card: buildCard().slice(0, 9) }),
      (index) => ({ pastScoreTotal: 110 - index }),
      () => ({ gross: 72, countsForHandicap: false }),
    ];
    const rounds = Array.from({ length: 36 }, (_, index) =>
      buildRound({ startedAt: clock.now() - index * DAY_MS, ...variants[index % 4](index) }),
    );
    await Promise.all(rounds.map((round) => pushRound(user, round)));

    const { handicapIndex } = (await viewer.get(`/users/${user.id}/profile`)).body;

    expect(handicapIndex).toBeTypeOf('number');
    expect(handicapIndex).toBe(calculateHandicapRecord(rounds.map(summarizeRound)).handicapIndex);
  });

  it('loses the index when one of three rounds is deleted', async () => {
    const user = await createTestUser();
    const [round] = await Promise.all(
      [87, 84, 90].map((gross) => pushRound(user, buildRound({ gross }))),
    );

    await pushRound(user, updateProgress(round, { status: 'deleted' }, clock.now()));

    expect((await viewer.get(`/users/${user.id}/profile`)).body.handicapIndex).toBeNull();
  });

  it('keeps nines and incomplete rounds out of the best and average score', async () => {
    const user = await createTestUser();
    await pushRound(user, buildRound({ gross: 90 }));
    await pushRound(user, buildRound({ gross: 45, card: buildCard().slice(0, 9) }));
    await pushRound(user, buildRound({ scores: [5, 5, 4] }));

    const response = await user.get(`/users/${user.id}/profile`);

    expect(response.body).toMatchObject({
      roundCount: 3,
      courseCount: 1,
      bestGross: 90,
      averageGross: 90,
    });
  });

  it('counts accepted follows only', async () => {
    const user = await createTestUser({ isPrivate: true });
    await createAcceptedFollow(await createTestUser(), user);
    await viewer.put(`/follows/${user.id}`);

    const response = await user.get(`/users/${user.id}/profile`);

    expect(response.body).toMatchObject({ followerCount: 1, followingCount: 0 });
  });
});
