import { updateProgress } from '@tap-in/golf-rules';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { listIds, pushPostedRound } from './actions';
import { addLeagueMember, createLeague, PRIVATE_LEAGUE } from './leagueActions';
import { startTestServer, type TestUser } from './testServer';
import type { Database } from '../src/db/client';
import { leagues, users } from '../src/db/schema';
import { deleteAccount } from '../src/modules/account/queries';
import { deleteLeague } from '../src/modules/leagues/ownership';
import { roundCollection } from '../src/modules/rounds/collection';
import { putItem } from '../src/modules/sync/queries';

const { db, clock, createTestUser } = await startTestServer();
let owner: TestUser;
let golfer: TestUser;

beforeEach(async () => {
  owner = await createTestUser();
  golfer = await createTestUser();
});

function countBlockedQueries() {
  return db.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}

/** Runs `write` in a transaction, and commits it once the request is waiting for one of its locks. */
async function sendDuringWrite<Response>(
  write: (tx: Database) => Promise<unknown>,
  sendRequest: () => Promise<Response>,
) {
  const { response } = await db.transaction(async (tx) => {
    await write(tx);
    const response = sendRequest();
    await expect.poll(countBlockedQueries, { timeout: 10_000 }).toBe(1);
    return { response };
  });
  return response;
}

describe('updating the account', () => {
  it('keeps a display name that another device sets meanwhile', async () => {
    const response = await sendDuringWrite(
      (tx) => tx.update(users).set({ displayName: 'Alex Morgan' }).where(eq(users.id, golfer.id)),
      () => golfer.patch('/users/me', { isPrivate: true }),
    );

    expect(response.body).toMatchObject({ displayName: 'Alex Morgan', isPrivate: true });
  });
});

describe('deleting the account', () => {
  it('passes on a league that the user inherits meanwhile', async () => {
    const league = await createLeague(owner);
    const lastMember = await createTestUser();
    await addLeagueMember(owner, league, golfer, 'admin');
    await addLeagueMember(owner, league, lastMember);

    await sendDuringWrite(
      (tx) => deleteAccount(tx, owner),
      () => golfer.delete('/users/me'),
    );

    expect((await lastMember.get(`/leagues/${league.id}`)).body).toMatchObject({ role: 'owner' });
  });
});

describe('joining a league', () => {
  it('needs approval, and gives no consent, if the league becomes private meanwhile', async () => {
    const { id } = await createLeague(owner);

    const response = await sendDuringWrite(
      (tx) => tx.update(leagues).set({ isPrivate: true }).where(eq(leagues.id, id)),
      () => golfer.put(`/leagues/${id}/membership`),
    );

    expect(response.body).toMatchObject({ role: 'pending', isSharingFollowerScores: false });
  });

  it('needs no approval if the league becomes public meanwhile', async () => {
    const { id, inviteCode } = await createLeague(owner, PRIVATE_LEAGUE);

    const response = await sendDuringWrite(
      (tx) => tx.update(leagues).set({ isPrivate: false }).where(eq(leagues.id, id)),
      () => golfer.post('/leagues/invitations/accept', { inviteCode }),
    );

    expect(response.body).toMatchObject({ role: 'member' });
  });

  it('answers 404 if the league is deleted meanwhile', async () => {
    const { id } = await createLeague(owner);

    const response = await sendDuringWrite(
      (tx) => deleteLeague(tx, owner.id, id),
      () => golfer.put(`/leagues/${id}/membership`),
    );

    expect(response.body).toMatchObject({ code: 'league_not_found' });
  });
});

describe('a round that is being deleted', () => {
  it.each([
    ['kudos', (roundId: string) => golfer.put(`/posts/${roundId}/kudos`)],
    [
      'comment',
      (roundId: string) => golfer.put(`/comments/${randomUUID()}`, { roundId, text: 'Nice' }),
    ],
  ])('gets no %s', async (_name, sendReaction) => {
    const round = await pushPostedRound(owner);
    const deletedRound = updateProgress(round, { status: 'deleted' }, clock.now());

    const response = await sendDuringWrite(
      (tx) => putItem(tx, roundCollection, owner.id, deletedRound, clock.now()),
      () => sendReaction(round.id),
    );

    expect(response.status).toBe(404);
    expect(await listIds(owner, '/notifications')).toEqual([]);
  });
});
