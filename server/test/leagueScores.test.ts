import { DAY_MS, updateProgress } from '@tap-in/golf-rules';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { pushPostedRound, pushRound } from './actions';
import {
  addLeagueMember,
  createLeague,
  getMemberScores,
  PRIVATE_LEAGUE,
  PUBLIC_LEAGUE,
} from './leagueActions';
import { startTestServer, type TestUser } from './testServer';

const { createTestUser, clock } = await startTestServer();

let owner: TestUser;
let golfer: TestUser;

beforeEach(async () => {
  owner = await createTestUser();
  golfer = await createTestUser();
});

const startedAt = clock.now();
const NO_SCORES = { gross: null, net: null, recentAverage: null };

describe('figures', () => {
  it('takes the best gross and the best net from different rounds', async () => {
    const league = await createLeague(owner);
    await pushPostedRound(owner, { startedAt, gross: 81, handicapIndex: 9, slope: 113 });
    await pushPostedRound(owner, { startedAt, gross: 83, handicapIndex: 14, slope: 113 });

    expect(await getMemberScores(owner, league, owner)).toMatchObject({
      gross: { strokes: 81, toPar: 9 },
      net: { strokes: 69, toPar: -3 },
    });
  });

  it('counts a round from before the league only toward the average', async () => {
    const league = await createLeague(owner);
    await pushPostedRound(owner, { startedAt: startedAt - DAY_MS, gross: 80 });

    expect(await getMemberScores(owner, league, owner)).toMatchObject({
      gross: null,
      recentAverage: 80,
    });
  });

  it('averages only the last 30 days', async () => {
    const league = await createLeague(owner);
    await pushPostedRound(owner, { startedAt, gross: 80 });
    await pushPostedRound(owner, { startedAt: startedAt - 29 * DAY_MS, gross: 85 });
    await pushPostedRound(owner, { startedAt: startedAt - 31 * DAY_MS, gross: 100 });

    expect(await getMemberScores(owner, league, owner)).toMatchObject({
      recentAverage: 82.5,
      recentRoundCount: 2,
    });
  });

  it('drops a deleted round from every leaderboard', async () => {
    const league = await createLeague(owner);
    const round = await pushPostedRound(owner, { startedAt, handicapIndex: 9 });

    await pushRound(owner, updateProgress(round, { status: 'deleted' }, startedAt));

    expect(await getMemberScores(owner, league, owner)).toMatchObject(NO_SCORES);
  });
});

describe('a followers-only round of a member whom the viewer does not follow', () => {
  beforeEach(async () => {
    await pushPostedRound(golfer, {
      startedAt,
      gross: 85,
      handicapIndex: 9,
      sharing: { visibility: 'followers' },
    });
  });

  it('is hidden in a public league', async () => {
    const league = await createLeague(owner, PUBLIC_LEAGUE);
    await addLeagueMember(owner, league, golfer);

    expect(await getMemberScores(owner, league, golfer)).toMatchObject(NO_SCORES);
  });

  it('shows as figures without course, date or link in a private league', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    await addLeagueMember(owner, league, golfer);

    expect((await getMemberScores(owner, league, golfer)).gross).toEqual({
      strokes: 85,
      toPar: 13,
      round: null,
    });
  });

  it('stays hidden when the owner makes a public league private', async () => {
    const league = await createLeague(owner, PUBLIC_LEAGUE);
    await addLeagueMember(owner, league, golfer);

    await owner.patch(`/leagues/${league.id}`, PRIVATE_LEAGUE);

    expect(await getMemberScores(owner, league, golfer)).toMatchObject(NO_SCORES);
  });

  it('shows once the member consents in a league that became private', async () => {
    const league = await createLeague(owner, PUBLIC_LEAGUE);
    await addLeagueMember(owner, league, golfer);
    await owner.patch(`/leagues/${league.id}`, PRIVATE_LEAGUE);

    await golfer.put(`/leagues/${league.id}/membership`);

    expect((await getMemberScores(owner, league, golfer)).gross.strokes).toBe(85);
  });
});

it('hides a blocked member from the leaderboard in both directions', async () => {
  const league = await createLeague(owner, PRIVATE_LEAGUE);
  await addLeagueMember(owner, league, golfer);

  await golfer.put(`/blocks/${owner.id}`);

  expect(await getMemberScores(owner, league, golfer)).toBeUndefined();
  expect(await getMemberScores(golfer, league, owner)).toBeUndefined();
});

describe('a round dated in the future', () => {
  it('leaves the average 30 days after it was posted', async () => {
    const league = await createLeague(owner);
    const futureTime = clock.now() + 365 * DAY_MS;
    await pushPostedRound(owner, { startedAt: futureTime });

    clock.advance(31 * DAY_MS);
    onTestFinished(() => void clock.advance(-31 * DAY_MS));

    expect(await getMemberScores(owner, league, owner)).toMatchObject({ recentAverage: null });
  });
});
