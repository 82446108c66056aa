import { updateProgress, type Round } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createComment, listIds, pushPostedRound, pushRound } from './actions';
import { startTestServer, type TestUser } from './testServer';
import { reports } from '../src/db/schema';

const { db, clock, createTestUser } = await startTestServer();
let owner: TestUser;
let friend: TestUser;
let round: Round;
let postUrl: string;

beforeEach(async () => {
  owner = await createTestUser();
  friend = await createTestUser();
  round = await pushPostedRound(owner);
  postUrl = `/posts/${round.id}`;
});

describe('kudos', () => {
  it('counts and notifies once when the request is repeated', async () => {
    await Promise.all([friend.put(`${postUrl}/kudos`), friend.put(`${postUrl}/kudos`)]);

    expect((await friend.get(postUrl)).body).toMatchObject({ kudosCount: 1, hasGivenKudos: true });
    expect((await owner.get('/notifications')).body.items).toMatchObject([{ kind: 'kudos' }]);
  });

  it('is attributed to the user who gave it', async () => {
    await friend.put(`${postUrl}/kudos`);

    expect(await listIds(owner, `${postUrl}/kudos`)).toEqual([friend.id]);
    expect((await owner.get(postUrl)).body.hasGivenKudos).toBe(false);
  });

  it('is withdrawn with its notification', async () => {
    await friend.put(`${postUrl}/kudos`);

    await friend.delete(`${postUrl}/kudos`);

    expect((await friend.get(postUrl)).body).toMatchObject({ kudosCount: 0, hasGivenKudos: false });
    expect(await listIds(owner, '/notifications')).toEqual([]);
  });

  it("can't be withdrawn by another user", async () => {
    await friend.put(`${postUrl}/kudos`);

    await owner.delete(`${postUrl}/kudos`);

    expect((await owner.get(postUrl)).body.kudosCount).toBe(1);
  });
});

describe('comments', () => {
  it('stores and notifies once when the request is repeated', async () => {
    const comment = await createComment(friend, round.id);

    const response = await friend.put(`/comments/${comment.id}`, comment);

    expect(response.body).toEqual(comment);
    expect((await owner.get(postUrl)).body.commentCount).toBe(1);
    expect(await listIds(owner, '/notifications')).toHaveLength(1);
  });

  it("lists only the caller's comments in ownCommentIds", async () => {
    const comment = await createComment(friend, round.id);
    await createComment(owner, round.id);

    const response = await friend.get(postUrl);

    expect(response.body).toMatchObject({ commentCount: 2, ownCommentIds: [comment.id] });
  });

  it("refuses the id of another user's comment", async () => {
    const comment = await createComment(friend, round.id);

    const response = await owner.put(`/comments/${comment.id}`, { ...comment, text: 'Replaced' });

    expect(response.status).toBe(403);
  });

  it.each([
    ['500 characters', 200, 'a'.repeat(500)],
    ['501 characters', 400, 'a'.repeat(501)],
    ['only spaces', 400, '  \n'],
  ])('answers a text of %s with %i', async (_description, expectedStatus, text) => {
    const response = await friend.put(`/comments/${randomUUID()}`, { roundId: round.id, text });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['its author', () => friend],
    ["the round's owner", () => owner],
  ])('lets %s delete a comment, repeatedly', async (_description, getCaller) => {
    const comment = await createComment(friend, round.id);

    await getCaller().delete(`/comments/${comment.id}`);
    const repeatedResponse = await getCaller().delete(`/comments/${comment.id}`);

    expect(repeatedResponse.status).toBe(204);
    expect(await listIds(owner, `${postUrl}/comments`)).toEqual([]);
  });

  it('hides the reactions and notifications of a blocked user', async () => {
    await createComment(friend, round.id);
    await friend.put(`${postUrl}/kudos`);

    await owner.put(`/blocks/${friend.id}`);

    expect((await owner.get(postUrl)).body).toMatchObject({ kudosCount: 0, commentCount: 0 });
    expect(await listIds(owner, `${postUrl}/comments`)).toEqual([]);
    expect(await listIds(owner, `${postUrl}/kudos`)).toEqual([]);
    expect(await listIds(owner, '/notifications')).toEqual([]);
  });
});

describe('reports', () => {
  it('keeps the text of a reported comment after its author deletes it', async () => {
    const comment = await createComment(friend, round.id, 'Buy my clubs');
    await owner.put(`/reports/${randomUUID()}`, {
      subjectType: 'comment',
      subjectId: comment.id,
      reason: 'spam',
    });

    await friend.delete(`/comments/${comment.id}`);

    const rows = await db.select().from(reports).where(eq(reports.reporterId, owner.id));
    expect(rows).toMatchObject([{ reportedUserId: friend.id, commentText: 'Buy my clubs' }]);
  });

  it('stores one report of a user who has blocked the reporter, when sent twice', async () => {
    await friend.put(`/blocks/${owner.id}`);
    const url = `/reports/${randomUUID()}`;
    const report = { subjectType: 'user', subjectId: friend.id, reason: 'harassment' };

    await Promise.all([owner.put(url, report), owner.put(url, report)]);

    expect(await db.$count(reports, eq(reports.reportedUserId, friend.id))).toBe(1);
  });
});

describe('notifications', () => {
  it('names the actor, the round and the comment', async () => {
    await createComment(friend, round.id, 'Great back nine');

    const response = await owner.get('/notifications/unread');

    expect(response.body).toMatchObject({
      unreadCount: 1,
      items: [
        {
          kind: 'comment',
          actor: { username: friend.username },
          subjectId: round.id,
          subjectName: 'Heron Creek',
          commentText: 'Great back nine',
        },
      ],
    });
  });

  it("ignores the user's own actions", async () => {
    await createComment(owner, round.id);

    expect((await owner.get('/notifications/unread')).body).toEqual({ unreadCount: 0, items: [] });
  });

  it('marks as read only those that the user has seen', async () => {
    await friend.put(`${postUrl}/kudos`);
    const [seenNotification] = (await owner.get('/notifications')).body.items;
    clock.advance(1);
    await createComment(friend, round.id);

    await owner.post('/notifications/read', { upTo: seenNotification.createdAt });

    expect((await owner.get('/notifications')).body.items).toMatchObject([
      { kind: 'comment', isRead: false },
      { kind: 'kudos', isRead: true },
    ]);
  });

  it("does not mark another user's as read", async () => {
    await friend.put(`${postUrl}/kudos`);

    await friend.post('/notifications/read', { upTo: clock.now() });

    expect((await owner.get('/notifications/unread')).body.unreadCount).toBe(1);
  });

  it('removes those of a deleted round', async () => {
    await friend.put(`${postUrl}/kudos`);
    await createComment(friend, round.id);

    await pushRound(owner, updateProgress(round, { status: 'deleted' }, clock.now()));

    expect(await listIds(owner, '/notifications')).toEqual([]);
  });
});
