import { is, Table } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createAcceptedFollow, createComment, pushPostedRound } from './actions';
import { buildCourseEdit, buildPracticeSession } from './builders';
import { addMember, createGroup } from './groupActions';
import { startTestServer } from './testServer';
import * as schema from '../src/db/schema';

const { db, createTestUser } = await startTestServer();

/** A user with every kind of data, and a friend who interacted with it. */
async function createActiveUser() {
  const [user, friend, blockedUser] = [
    await createTestUser(),
    await createTestUser(),
    await createTestUser(),
  ];
  const round = await pushPostedRound(user, { scores: [{ strokes: 4, note: 'Aim left' }] });
  const friendRound = await pushPostedRound(friend);
  const session = buildPracticeSession();
  await user.put(`/practice/${session.id}`, session);
  await user.put('/course-edits', buildCourseEdit());
  await createAcceptedFollow(user, friend);
  await createAcceptedFollow(friend, user);
  await user.put(`/posts/${friendRound.id}/kudos`);
  await createComment(user, friendRound.id, 'Well played');
  await createComment(friend, round.id);
  const { group } = await createGroup(user, [{ name: 'Dad', scores: [6] }]);
  await addMember(user, group, friend, 2);
  await addMember(friend, (await createGroup(friend)).group, user, 1, { status: 'deleted' });
  await user.put(`/blocks/${blockedUser.id}`);
  await user.put(`/reports/${randomUUID()}`, {
    subjectType: 'user',
    subjectId: blockedUser.id,
    reason: 'spam',
  });
  return { user, friend, blockedUser, round, friendRound, session };
}

describe('export', () => {
  it("contains every kind of the user's data", async () => {
    const { user, friend, blockedUser, round, friendRound, session } = await createActiveUser();

    const response = await user.get('/users/me/export');

    expect(response.body).toMatchObject({
      account: { email: user.email },
      rounds: [round, { progress: { status: 'active' } }],
      groups: [{ guests: [{ details: { name: 'Dad' }, holes: [{ strokes: 6 }] }] }],
      groupMemberships: [{ status: 'joined' }, { status: 'joined' }],
      practiceSessions: [session],
      courseEdits: [buildCourseEdit()],
      following: [{ username: friend.username }],
      followers: [{ username: friend.username }],
      blockedUsers: [{ username: blockedUser.username }],
      kudos: [{ roundId: friendRound.id }],
      comments: [{ text: 'Well played' }],
      notifications: [{ actor: { id: friend.id } }, { actor: { id: friend.id } }],
      reports: [{ reason: 'spam' }],
    });
  });

  it('omits the columns that its response schema does not list', async () => {
    const { user } = await createActiveUser();

    const response = await user.get('/users/me/export');

    expect(Object.keys(response.body.kudos[0])).toEqual(['roundId', 'createdAt']);
  });

  it("contains no other user's email address", async () => {
    const { user, friend } = await createActiveUser();

    const response = await user.get('/users/me/export');

    expect(JSON.stringify(response.body)).not.toContain(friend.email);
  });
});

describe('account deletion', () => {
  it('leaves no reference to the user in any table', async () => {
    const { user } = await createActiveUser();
    await user.post('/auth/email/code', { email: user.email });
    // Request counters hold the id until their window expires.
    const tables = Object.values(schema).filter(
      (value) => is(value, Table) && value !== schema.rateLimitCounters,
    );

    await user.delete('/users/me');

    const contents = JSON.stringify(
      await Promise.all(tables.map((table) => db.select().from(table))),
    );
    expect(contents).not.toContain(user.id);
    expect(contents).not.toContain(user.email);
  });

  it('revokes the tokens of every device', async () => {
    const firstDevice = await createTestUser();
    const secondDevice = await createTestUser({ username: firstDevice.username });

    await firstDevice.delete('/users/me');

    expect((await secondDevice.get('/users/me')).status).toBe(401);
  });

  it("keeps a friend's post, without the user's kudos and comments", async () => {
    const { user, friend, friendRound } = await createActiveUser();

    await user.delete('/users/me');

    const response = await friend.get(`/posts/${friendRound.id}`);
    expect(response.body).toMatchObject({ kudosCount: 0, commentCount: 0 });
  });
});
