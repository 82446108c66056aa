import { describe, expect, it } from 'vitest';

import { startTestServer } from './testServer';

const { createTestUser } = await startTestServer();

describe('updating the account', () => {
  it('normalizes a typed username and uses it as the default display name', async () => {
    const user = await createTestUser({ username: undefined });

    const response = await user.patch('/users/me', { username: ' @Birdie_Hunter ' });

    expect(response.body).toMatchObject({
      username: 'birdie_hunter',
      displayName: 'birdie_hunter',
    });
  });

  it.each(['ab', 'a'.repeat(21), 'two words', 'émile', null])(
    'refuses the username %j',
    async (username) => {
      const user = await createTestUser();

      const response = await user.patch('/users/me', { username });

      expect(response.status).toBe(400);
    },
  );

  it('gives a username to one of two users who ask at the same time', async () => {
    const users = [await createTestUser(), await createTestUser()];

    const responses = await Promise.all(
      users.map((user) => user.patch('/users/me', { username: 'contested' })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('keeps the fields that are omitted', async () => {
    const user = await createTestUser({ displayName: 'Alex', homeCourseId: 'heron-creek' });

    const response = await user.patch('/users/me', { isPrivate: true });

    expect(response.body).toMatchObject({
      displayName: 'Alex',
      homeCourseId: 'heron-creek',
      isPrivate: true,
    });
  });

  it('clears the home course', async () => {
    const user = await createTestUser({ homeCourseId: 'heron-creek' });

    const response = await user.patch('/users/me', { homeCourseId: null });

    expect(response.body.homeCourseId).toBeNull();
  });
});

describe('username availability', () => {
  it("reports another user's username as taken, in any case", async () => {
    await createTestUser({ username: 'taken' });
    const user = await createTestUser({ username: undefined });

    const response = await user.get('/users/username-availability?username=TAKEN');

    expect(response.body).toEqual({ username: 'taken', isAvailable: false });
  });

  it("reports the caller's own username as available", async () => {
    const user = await createTestUser();

    const response = await user.get(`/users/username-availability?username=${user.username}`);

    expect(response.body.isAvailable).toBe(true);
  });
});

describe('an account without a username', () => {
  it("can't follow anyone", async () => {
    const newUser = await createTestUser({ username: undefined });
    const otherUser = await createTestUser();

    const response = await newUser.put(`/follows/${otherUser.id}`);

    expect(response).toMatchObject({ status: 403, body: { code: 'username_required' } });
  });

  it('is invisible to other users', async () => {
    const newUser = await createTestUser({ username: undefined });
    const otherUser = await createTestUser();

    const response = await otherUser.get(`/users/${newUser.id}`);

    expect(response.status).toBe(404);
  });
});
