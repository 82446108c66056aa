import { beforeEach, describe, expect, it } from 'vitest';

import { createAcceptedFollow, listIds, pushPostedRound } from './actions';
import { startTestServer, type TestUser } from './testServer';

const { createTestUser } = await startTestServer();
let follower: TestUser;
let followee: TestUser;

beforeEach(async () => {
  follower = await createTestUser();
  followee = await createTestUser();
});

describe('following a public account', () => {
  it('is accepted at once', async () => {
    const response = await follower.put(`/follows/${followee.id}`);

    expect(response.body.followStatus).toBe('accepted');
    expect(await listIds(follower, `/users/${follower.id}/following`)).toEqual([followee.id]);
  });

  it('creates one follow and one notification when the request is repeated', async () => {
    await Promise.all([
      follower.put(`/follows/${followee.id}`),
      follower.put(`/follows/${followee.id}`),
    ]);

    expect(await listIds(followee, `/users/${followee.id}/followers`)).toEqual([follower.id]);
    expect((await followee.get('/notifications')).body.items).toMatchObject([
      { kind: 'new_follower' },
    ]);
  });

  it('works in both directions at the same time', async () => {
    const responses = await Promise.all([
      follower.put(`/follows/${followee.id}`),
      followee.put(`/follows/${follower.id}`),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });
});

describe('a request to a private account', () => {
  beforeEach(async () => {
    await followee.patch('/users/me', { isPrivate: true });
    await follower.put(`/follows/${followee.id}`);
  });

  it('hides rounds until it is approved (acceptance check 9)', async () => {
    const round = await pushPostedRound(followee);
    const pendingResponse = await follower.get(`/users/${followee.id}/posts`);

    await followee.put(`/followers/${follower.id}`);

    expect(pendingResponse).toMatchObject({ status: 403, body: { code: 'hidden' } });
    expect(await listIds(follower, `/users/${followee.id}/posts`)).toEqual([round.id]);
  });

  it('shows as pending to both users', async () => {
    expect((await follower.get(`/users/${followee.id}`)).body.followStatus).toBe('pending');
    expect((await followee.get('/follow-requests')).body.items).toMatchObject([
      { id: follower.id, followerStatus: 'pending', followStatus: 'none' },
    ]);
  });

  it('replaces its notification with one to the follower when approved, once', async () => {
    await followee.put(`/followers/${follower.id}`);
    await followee.put(`/followers/${follower.id}`);

    expect(await listIds(followee, '/notifications')).toEqual([]);
    expect((await follower.get('/notifications')).body.items).toMatchObject([
      { kind: 'follow_accepted' },
    ]);
  });

  it('is withdrawn with its notification when cancelled', async () => {
    await follower.delete(`/follows/${followee.id}`);

    expect(await listIds(followee, '/follow-requests')).toEqual([]);
    expect(await listIds(followee, '/notifications')).toEqual([]);
  });

  it('is removed when declined', async () => {
    await followee.delete(`/followers/${follower.id}`);

    expect((await follower.get(`/users/${followee.id}`)).body.followStatus).toBe('none');
  });

  it('is accepted when the account becomes public', async () => {
    await followee.patch('/users/me', { isPrivate: false });

    expect((await follower.get(`/users/${followee.id}`)).body.followStatus).toBe('accepted');
  });

  it('gives no access after the follower is removed', async () => {
    await followee.put(`/followers/${follower.id}`);

    await followee.delete(`/followers/${follower.id}`);

    expect((await follower.get(`/users/${followee.id}/profile`)).status).toBe(403);
  });
});

describe('blocking', () => {
  it('removes follows in both directions, and unblocking does not restore them', async () => {
    await createAcceptedFollow(follower, followee);
    await createAcceptedFollow(followee, follower);

    await followee.put(`/blocks/${follower.id}`);
    await followee.delete(`/blocks/${follower.id}`);

    expect((await follower.get(`/users/${followee.id}`)).body).toMatchObject({
      followStatus: 'none',
      followerStatus: 'none',
    });
  });

  it('is listed for the blocker only', async () => {
    await followee.put(`/blocks/${follower.id}`);

    expect(await listIds(followee, '/blocks')).toEqual([follower.id]);
    expect(await listIds(follower, '/blocks')).toEqual([]);
  });

  it("can't be undone by the blocked user", async () => {
    await followee.put(`/blocks/${follower.id}`);

    await follower.delete(`/blocks/${followee.id}`);

    expect((await follower.get(`/users/${followee.id}`)).status).toBe(404);
  });

  it("hides the blocker in a third user's follower list", async () => {
    const blockedUser = await createTestUser();
    await createAcceptedFollow(follower, followee);

    await follower.put(`/blocks/${blockedUser.id}`);

    expect(await listIds(blockedUser, `/users/${followee.id}/followers`)).toEqual([]);
  });

  it('refuses the caller as its target', async () => {
    expect((await follower.put(`/blocks/${follower.id.toUpperCase()}`)).status).toBe(400);
  });
});
