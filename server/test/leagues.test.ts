import { DAY_MS } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { listIds } from './actions';
import {
  acceptInviteCode,
  addLeagueMember,
  createLeague,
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

describe('the free limit', () => {
  it('answers 402 to a second private league (acceptance check 11)', async () => {
    await createLeague(owner, PRIVATE_LEAGUE);

    const response = await owner.put(`/leagues/${randomUUID()}`, PRIVATE_LEAGUE);

    expect(response.status).toBe(402);
  });

  it('answers 402 to making a second league private', async () => {
    await createLeague(owner, PRIVATE_LEAGUE);
    const league = await createLeague(owner, PUBLIC_LEAGUE);

    const response = await owner.patch(`/leagues/${league.id}`, PRIVATE_LEAGUE);

    expect(response.status).toBe(402);
  });

  it('lets only one of two simultaneous requests through', async () => {
    const responses = await Promise.all([
      owner.put(`/leagues/${randomUUID()}`, PRIVATE_LEAGUE),
      owner.put(`/leagues/${randomUUID()}`, PRIVATE_LEAGUE),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402]);
  });

  it('does not count a repeated request as a second league', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);

    const response = await owner.put(`/leagues/${league.id}`, PRIVATE_LEAGUE);

    expect(response.body).toEqual(league);
  });

  it('keeps a second private league editable after the trial ends', async () => {
    await owner.post('/billing/trial');
    await createLeague(owner, PRIVATE_LEAGUE);
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    clock.advance(8 * DAY_MS);

    const response = await owner.patch(`/leagues/${league.id}`, {
      name: 'Renamed',
      isPrivate: true,
    });

    expect(response.body.name).toBe('Renamed');
  });
});

describe('finding a league', () => {
  it('matches public leagues by words in any case and order', async () => {
    const league = await createLeague(owner, { name: 'Austin Muni Regulars', isPrivate: false });
    await createLeague(owner, { name: 'Austin Secret Regulars', isPrivate: true });

    expect(await listIds(golfer, '/leagues/public?query=regulars%20AUSTIN')).toEqual([league.id]);
  });

  it('treats % as text', async () => {
    await createLeague(owner);

    expect(await listIds(golfer, '/leagues/public?query=%25')).toEqual([]);
  });

  it('accepts a code in lowercase with spaces', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    const inviteCode = [...league.inviteCode!.toLowerCase()].join(' ');

    const response = await golfer.post('/leagues/invitations/preview', { inviteCode });

    expect(response.body.id).toBe(league.id);
  });

  it('refuses a code that was replaced', async () => {
    const { id, inviteCode } = await createLeague(owner, PRIVATE_LEAGUE);
    await owner.post(`/leagues/${id}/invite-code`);

    const response = await golfer.post('/leagues/invitations/accept', { inviteCode });

    expect(response.status).toBe(404);
  });

  it('answers 429 after 40 guesses', async () => {
    for (let guessCount = 0; guessCount < 40; guessCount += 1) {
      await golfer.post('/leagues/invitations/preview', { inviteCode: 'AAAAAA' });
    }

    const response = await golfer.post('/leagues/invitations/accept', { inviteCode: 'AAAAAA' });

    expect(response.status).toBe(429);
  });
});

describe('joining', () => {
  it('admits a golfer to a public league at once', async () => {
    const league = await createLeague(owner);

    const response = await golfer.put(`/leagues/${league.id}/membership`);

    expect(response.body).toMatchObject({ role: 'member', memberCount: 2 });
  });

  it('leaves a request to a private league pending, also when it is repeated', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    await acceptInviteCode(golfer, league);

    const response = await golfer.put(`/leagues/${league.id}/membership`);

    expect(response.body).toMatchObject({ role: 'pending', inviteCode: null });
  });

  it('notifies an admin once of a repeated request', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);

    await acceptInviteCode(golfer, league);
    await acceptInviteCode(golfer, league);

    expect((await owner.get('/notifications')).body.items).toMatchObject([
      { kind: 'league_request' },
    ]);
  });

  it('notifies the golfer of the approval', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);

    await addLeagueMember(owner, league, golfer);

    expect((await golfer.get('/notifications')).body.items).toMatchObject([
      { kind: 'league_approval', subjectId: league.id },
    ]);
  });

  it('approves open requests when the league becomes public', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    await acceptInviteCode(golfer, league);

    await owner.patch(`/leagues/${league.id}`, PUBLIC_LEAGUE);

    expect((await golfer.get(`/leagues/${league.id}`)).body.role).toBe('member');
  });
});

describe('leaving', () => {
  it("removes the league from the member's list", async () => {
    const league = await createLeague(owner);
    await addLeagueMember(owner, league, golfer);

    await golfer.delete(`/leagues/${league.id}/members/${golfer.id}`);

    expect(await listIds(golfer, '/leagues')).toEqual([]);
  });

  it('passes the league to an admin before an earlier member when the owner deletes their account', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    await addLeagueMember(owner, league, await createTestUser());
    clock.advance(1);
    await addLeagueMember(owner, league, golfer, 'admin');

    await owner.delete('/users/me');

    expect((await golfer.get(`/leagues/${league.id}`)).body.role).toBe('owner');
  });

  it('never passes the league to a pending golfer', async () => {
    const league = await createLeague(owner, PRIVATE_LEAGUE);
    await acceptInviteCode(golfer, league);

    await owner.delete('/users/me');

    expect((await golfer.get(`/leagues/${league.id}`)).status).toBe(404);
  });
});
