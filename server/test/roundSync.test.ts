import {
  DAY_MS,
  finishRound,
  postRound,
  updateHoleScore,
  updateProgress,
  updateSharing,
} from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { beforeEach, describe, expect, it } from 'vitest';

import { listIds, pushPostedRound, pushRound } from './actions';
import { startTestServer, type TestUser } from './testServer';
import { CHANGES_PAGE_SIZE } from '../src/modules/sync/queries';

const { clock, createTestUser } = await startTestServer();
const now = clock.now();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

describe('pushing a round', () => {
  it('stores one round when the request is repeated', async () => {
    const round = buildRound({ gross: 85 });

    await Promise.all([pushRound(user, round), pushRound(user, round)]);

    expect((await user.get('/rounds/changes')).body.items).toEqual([round]);
  });

  it('recomputes the totals and differential (acceptance check 3)', async () => {
    await pushRound(user, buildRound({ gross: 85, rating: 72, slope: 130 }));

    const response = await user.get('/rounds');

    expect(response.body.items).toMatchObject([{ adjustedGross: 85, differential: 11.3 }]);
  });

  it('keeps every hole when 18 copies with one hole each arrive at the same time', async () => {
    const round = buildRound({ status: 'active' });
    const copies = round.setup.card.map((hole) =>
      updateHoleScore(round, hole.number, { strokes: 5 }, now),
    );

    await Promise.all(copies.map((copy) => pushRound(user, copy)));

    expect((await user.get(`/rounds/${round.id}`)).body.holes).toHaveLength(18);
  });

  it('keeps the newer score of a hole when the older one arrives last', async () => {
    const round = buildRound({ status: 'active' });
    await pushRound(user, updateHoleScore(round, 1, { strokes: 4 }, now));

    const merged = await pushRound(user, updateHoleScore(round, 1, { strokes: 6 }, now - 1));

    expect(merged.holes[0].strokes).toBe(4);
  });

  it('does not reopen a finished round', async () => {
    const round = buildRound({ status: 'active' });
    await pushRound(user, finishRound(round, now - 1));

    const merged = await pushRound(user, updateProgress(round, { currentHole: 7 }, now));

    expect(merged.progress.status).toBe('finished');
  });

  it('does not let a stale device republish a private round', async () => {
    const publicRound = await pushPostedRound(user);
    await pushRound(user, updateSharing(publicRound, { visibility: 'private' }, now - 1));

    const merged = await pushRound(user, updateHoleScore(publicRound, 1, { strokes: 3 }, now));

    expect(merged.sharing.visibility).toBe('private');
  });

  it('keeps a deleted round deleted, without its holes or note', async () => {
    const round = await pushRound(user, buildRound({ gross: 85, sharing: { note: 'Windy' } }));
    await pushRound(user, updateProgress(round, { status: 'deleted' }, now - 1));

    await pushRound(user, postRound(round, now));

    expect((await user.get('/rounds/changes')).body.items).toMatchObject([
      { progress: { status: 'deleted' }, sharing: { note: '' }, holes: [] },
    ]);
  });

  it('clamps a future timestamp, so that a later edit on another device wins', async () => {
    const round = buildRound({ status: 'active' });
    await pushRound(user, updateHoleScore(round, 1, { strokes: 9 }, now + DAY_MS));

    const merged = await pushRound(user, updateHoleScore(round, 1, { strokes: 4 }, now + 1));

    expect(merged.holes[0].strokes).toBe(4);
  });

  it('keeps a later edit when a future-dated one is sent again', async () => {
    const round = buildRound({ status: 'active' });
    const futureDatedRound = updateHoleScore(round, 1, { strokes: 9 }, now + DAY_MS);
    await pushRound(user, futureDatedRound);
    await pushRound(user, updateHoleScore(round, 1, { strokes: 4 }, now + 1));

    const merged = await pushRound(user, futureDatedRound);

    expect(merged.holes[0].strokes).toBe(4);
  });
});

describe('pulling changes', () => {
  it('returns nothing and the same cursor when nothing changed', async () => {
    await pushRound(user, buildRound());
    const { cursor } = (await user.get('/rounds/changes?cursor=0')).body;

    const response = await user.get(`/rounds/changes?cursor=${cursor}`);

    expect(response.body).toEqual({ items: [], cursor, hasMore: false });
  });

  it('returns an old edit that reached the server after the last pull', async () => {
    await pushRound(user, buildRound({ startedAt: now }));
    const { cursor } = (await user.get('/rounds/changes?cursor=0')).body;

    const lateRound = await pushRound(user, buildRound({ startedAt: now - 30 * DAY_MS }));

    expect(await listIds(user, `/rounds/changes?cursor=${cursor}`)).toEqual([lateRound.id]);
  });

  it('pages through more rounds than fit one response', async () => {
    for (let index = 0; index <= CHANGES_PAGE_SIZE; index++) await pushRound(user, buildRound());

    const { body: firstPage } = await user.get('/rounds/changes?cursor=0');
    const { body: secondPage } = await user.get(`/rounds/changes?cursor=${firstPage.cursor}`);

    expect([firstPage.items.length, firstPage.hasMore]).toEqual([CHANGES_PAGE_SIZE, true]);
    expect([secondPage.items.length, secondPage.hasMore]).toEqual([1, false]);
  });

  it('skips no round that commits between pulls', async () => {
    const pulledIds = new Set();
    let cursor = 0;
    async function pullChanges() {
      const { body } = await user.get(`/rounds/changes?cursor=${cursor}`);
      for (const round of body.items) pulledIds.add(round.id);
      cursor = Math.max(cursor, body.cursor);
    }
    async function pushAndPullRounds() {
      for (let count = 0; count < 10; count += 1) {
        await pushRound(user, buildRound());
        await pullChanges();
      }
    }

    await Promise.all(Array.from({ length: 4 }, pushAndPullRounds));

    expect(pulledIds.size).toBe(40);
  });
});
