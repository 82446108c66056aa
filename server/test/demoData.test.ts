import { calculateHandicapRecord, summarizeRound } from '@tap-in/golf-rules';
import { describe, expect, it } from 'vitest';

import { listIds } from './actions';
import { buildMappedCourse } from './builders';
import { startTestServer } from './testServer';
import { seedDemoData } from '../dev/demo';
import { generateSeason, type SeasonPlan } from '../dev/generator';

const { db, clock, createTestUser } = await startTestServer();
const courses = [buildMappedCourse()];
await seedDemoData({ db, courses, now: clock.now() });
const alex = await createTestUser({ username: 'alex' });

describe('demo data', () => {
  it("passes the API's schemas", async () => {
    const response = await alex.get('/users/me/export');

    expect(response.body.rounds).toHaveLength(60);
    expect(response.body.practiceSessions).toHaveLength(30);
  });

  it('makes alex premium and leaves sam the trial', async () => {
    const sam = await createTestUser({ username: 'sam' });

    expect(alex.entitlement.isPremium).toBe(true);
    expect(sam.entitlement).toMatchObject({ isPremium: false, isTrialAvailable: true });
  });

  it.each([
    '/feed',
    '/follow-requests',
    '/groups/changes',
    '/group-invitations',
    '/notifications/unread',
  ])('fills %s for alex', async (url) => {
    expect(await listIds(alex, url)).not.toEqual([]);
  });

  it('is not written again at the next start', async () => {
    const { cursor } = (await alex.get('/rounds/changes')).body;

    await seedDemoData({ db, courses, now: clock.now() + 1 });

    expect(await listIds(alex, `/rounds/changes?cursor=${cursor}`)).toEqual([]);
  });
});

describe('generateSeason', () => {
  const plan: SeasonPlan = {
    seed: 1,
    courses,
    gender: 'men',
    roundCount: 60,
    dayCount: 240,
    lastStartedAt: clock.now(),
    initialIndex: 18,
    finalIndex: 12,
    detailLevel: 'shots',
  };

  it('returns equal rounds for equal seeds', () => {
    expect(generateSeason(plan)).toEqual(generateSeason(plan));
  });

  it('starts the last round with the index of the rounds before it', () => {
    const summaries = generateSeason(plan).map(summarizeRound);

    const lastSummary = summaries.pop()!;

    expect(lastSummary.handicapIndex).toBe(calculateHandicapRecord(summaries).handicapIndex);
  });
});
