import { calculateScorecard, DAY_MS, updateProgress } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';

import { createAcceptedFollow, listIds, pushPostedRound, pushRound } from './actions';
import { buildShot } from './builders';
import { startTestServer, type TestUser } from './testServer';

const { clock, createTestUser } = await startTestServer();
let author: TestUser;
let viewer: TestUser;

beforeEach(async () => {
  author = await createTestUser();
  viewer = await createTestUser();
  await createAcceptedFollow(viewer, author);
});

it('orders posts by the time of posting, newest first', async () => {
  const newerPost = await pushPostedRound(author, { sharing: { postedAt: 2000 } });
  const olderPost = await pushPostedRound(author, { sharing: { postedAt: 1000 } });

  expect(await listIds(viewer, '/feed')).toEqual([newerPost.id, olderPost.id]);
});

it('pages through posts with equal timestamps while a new one arrives', async () => {
  const rounds = await Promise.all(Array.from({ length: 4 }, () => pushPostedRound(author)));

  const { body: firstPage } = await viewer.get('/feed?limit=2');
  await pushPostedRound(author, { startedAt: clock.now() });
  const { body: secondPage } = await viewer.get(`/feed?limit=2&cursor=${firstPage.nextCursor}`);

  const pagedIds = [...firstPage.items, ...secondPage.items].map((post) => post.id);
  expect(pagedIds.sort()).toEqual(rounds.map((round) => round.id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it.each(['abc', '1_2', `${'9'.repeat(30)}_${randomUUID()}`])(
  'refuses the cursor %s',
  async (cursor) => {
    expect((await viewer.get(`/feed?cursor=${cursor}`)).status).toBe(400);
  },
);

it('dates a post from a clock that runs ahead at its arrival', async () => {
  await pushPostedRound(author, { startedAt: clock.now() + DAY_MS });

  const [post] = (await viewer.get('/feed')).body.items;

  expect(post.postedAt).toBe(clock.now());
});

it('carries enough to calculate the same scorecard as the author', async () => {
  const scores = [{ strokes: 4, putts: 2, fairway: 'left' }, { isPickedUp: true }, 6];
  const round = await pushPostedRound(author, { handicapIndex: 12.4, scores });

  const [post] = (await viewer.get('/feed')).body.items;

  expect(calculateScorecard(post)).toEqual(calculateScorecard(round));
});

it('carries no shots, hole notes or group', async () => {
  const scores = [{ strokes: 4, note: 'Aim at the cypress', shots: [buildShot()] }];
  await pushPostedRound(author, { scores, groupId: randomUUID(), sharing: { note: 'Windy' } });

  const [post] = (await viewer.get('/feed')).body.items;

  expect(post.note).toBe('Windy');
  expect(JSON.stringify(post)).not.toMatch(/cypress|shots|"lat"|groupId/);
});

it('drops a round that is deleted', async () => {
  const round = await pushPostedRound(author);

  await pushRound(author, updateProgress(round, { status: 'deleted' }, clock.now()));

  expect(await listIds(viewer, '/feed')).toEqual([]);
});

it('drops the posts of a user who is unfollowed', async () => {
  await pushPostedRound(author);

  await viewer.delete(`/follows/${author.id}`);

  expect(await listIds(viewer, '/feed')).toEqual([]);
});
