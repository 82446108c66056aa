import { updateSharing } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

import { createAcceptedFollow, createComment, pushPostedRound } from './actions';
import { buildCourseEdit, buildPracticeSession } from './builders';
import { addMember, createGroup, sendInvitation } from './groupActions';
import { startTestServer } from './testServer';

const { app, anonymous, clock, createTestUser } = await startTestServer();
await app.ready();

const ROLES = ['owner', 'follower', 'pending', 'stranger', 'blocked', 'blocker', 'anonymous'];
const UNBLOCKED = ['owner', 'follower', 'pending', 'stranger'];
const FOLLOWERS = ['owner', 'follower'];
const OWNER = ['owner'];

/** A public account has no pending followers, so there `pending` has cancelled the request. */
async function createCallers(isPrivate: boolean) {
  const owner = await createTestUser({ isPrivate });
  const [follower, pending, stranger, blocked, blocker] = await Promise.all(
    Array.from({ length: 5 }, () => createTestUser()),
  );
  for (const user of [follower, blocked, blocker]) await createAcceptedFollow(user, owner);
  await pending.put(`/follows/${owner.id}`);
  if (!isPrivate) await pending.delete(`/follows/${owner.id}`);
  await owner.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${owner.id}`);
  return { owner, follower, pending, stranger, blocked, blocker, anonymous };
}

async function collectStatuses(callers, sendRequest) {
  const entries = ROLES.map(async (role) => [role, (await sendRequest(callers[role])).status]);
  return Object.fromEntries(await Promise.all(entries));
}

function buildStatuses(allowedRoles: string[], allowedStatus: number, refusedStatus: number) {
  const entries = ROLES.map((role) => [
    role,
    allowedRoles.includes(role) ? allowedStatus : refusedStatus,
  ]);
  return { ...Object.fromEntries(entries), anonymous: 401 };
}

/** The roles whose response from `url` contains `text`. */
async function findRolesReceiving(callers, url: string, text: string) {
  const responses = await Promise.all(ROLES.map((role) => callers[role].get(url)));
  return ROLES.filter((_role, index) => JSON.stringify(responses[index].body).includes(text));
}

describe.each([
  { account: 'public', state: 'public', viewers: UNBLOCKED },
  { account: 'public', state: 'followers', viewers: FOLLOWERS },
  { account: 'public', state: 'private', viewers: OWNER },
  { account: 'public', state: 'unposted', viewers: [] },
  { account: 'public', state: 'active', viewers: [] },
  { account: 'public', state: 'deleted', viewers: [] },
  { account: 'private', state: 'public', viewers: FOLLOWERS },
  { account: 'private', state: 'followers', viewers: FOLLOWERS },
  { account: 'private', state: 'private', viewers: OWNER },
  { account: 'private', state: 'unposted', viewers: [] },
])('a $state round of a $account account', ({ account, state, viewers }) => {
  const roundOptions = {
    public: { sharing: { visibility: 'public' } },
    followers: { sharing: { visibility: 'followers' } },
    private: { sharing: { visibility: 'private' } },
    unposted: { sharing: { postedAt: null } },
    active: { status: 'active' },
    deleted: { status: 'deleted' },
  }[state];
  let callers;
  let round;

  beforeAll(async () => {
    callers = await createCallers(account === 'private');
    round = await pushPostedRound(callers.owner, roundOptions);
  });

  it.each([
    ['getPost', 200, (caller) => caller.get(`/posts/${round.id}`)],
    ['listKudos', 200, (caller) => caller.get(`/posts/${round.id}/kudos`)],
    ['giveKudos', 204, (caller) => caller.put(`/posts/${round.id}/kudos`)],
    ['listComments', 200, (caller) => caller.get(`/posts/${round.id}/comments`)],
    [
      'putComment',
      200,
      (caller) => caller.put(`/comments/${randomUUID()}`, { roundId: round.id, text: 'Hi' }),
    ],
  ])('allows %s to its viewers only', async (_operationId, allowedStatus, sendRequest) => {
    expect(await collectStatuses(callers, sendRequest)).toEqual(
      buildStatuses(viewers, allowedStatus, 404),
    );
  });

  it('is in listUserPosts for its viewers only', async () => {
    const url = `/users/${callers.owner.id}/posts`;

    expect(await findRolesReceiving(callers, url, round.id)).toEqual(viewers);
  });

  it('is in listFeed only for an accepted follower who may view it', async () => {
    const expectedRoles = viewers.filter((role) => role === 'follower');

    expect(await findRolesReceiving(callers, '/feed', round.id)).toEqual(expectedRoles);
  });

  it("is in other callers' getProfile totals only if they may view it", async () => {
    const roles = await findRolesReceiving(
      callers,
      `/users/${callers.owner.id}/profile`,
      '"bestGross":85',
    );

    expect(roles.filter((role) => role !== 'owner')).toEqual(viewers.slice(1));
  });

  it('allows getRound to nobody but its owner', async () => {
    const statuses = await collectStatuses(callers, (caller) => caller.get(`/rounds/${round.id}`));

    expect(statuses).toEqual(buildStatuses(state === 'deleted' ? [] : OWNER, 200, 404));
  });

  it('allows putRound to its owner only', async () => {
    const edit = updateSharing(round, { note: 'Edited' }, clock.now());

    const statuses = await collectStatuses(callers, (caller) =>
      caller.put(`/rounds/${round.id}`, edit),
    );

    expect(statuses).toEqual(buildStatuses(OWNER, 200, 404));
  });
});

describe.each([
  { account: 'public', viewers: UNBLOCKED },
  { account: 'private', viewers: FOLLOWERS },
])('a $account account', ({ account, viewers }) => {
  const privateText = 'Only mine';
  let callers;
  let owner;
  let round;

  beforeAll(async () => {
    callers = await createCallers(account === 'private');
    owner = callers.owner;
    round = await pushPostedRound(owner, { courseName: privateText });
    const session = buildPracticeSession({ note: privateText });
    await owner.put(`/practice/${session.id}`, session);
    await owner.put('/course-edits', buildCourseEdit({ id: privateText }));
    await createComment(callers.follower, round.id);
  });

  it.each(['profile', 'posts', 'followers', 'following'])(
    'shows /users/:id/%s to its viewers only',
    async (path) => {
      const statuses = await collectStatuses(callers, (caller) =>
        caller.get(`/users/${owner.id}/${path}`),
      );

      expect(statuses).toEqual({ ...buildStatuses(viewers, 200, 403), blocked: 404, blocker: 404 });
    },
  );

  it('allows getUser to everyone who is not blocked', async () => {
    const statuses = await collectStatuses(callers, (caller) => caller.get(`/users/${owner.id}`));

    expect(statuses).toEqual(buildStatuses(UNBLOCKED, 200, 404));
  });

  it('is found by searchUsers for other callers who are not blocked', async () => {
    const roles = await findRolesReceiving(callers, `/users?query=${owner.username}`, owner.id);

    expect(roles).toEqual(['follower', 'pending', 'stranger']);
  });

  it.each([
    '/rounds',
    '/rounds/changes',
    '/practice/changes',
    '/course-edits/changes',
    '/notifications',
    '/notifications/unread',
    '/users/me/export',
  ])('has its data in %s for itself only', async (url) => {
    expect(await findRolesReceiving(callers, url, privateText)).toEqual(OWNER);
  });

  it.each(['/users/:id', '/users/:id/profile', '/users/:id/posts', '/feed'])(
    'has its email address in %s for nobody',
    async (url) => {
      expect(await findRolesReceiving(callers, url.replace(':id', owner.id), owner.email)).toEqual(
        [],
      );
    },
  );

  it('allows deleteComment on its own comment to nobody else', async () => {
    const statuses = await collectStatuses(callers, async (caller) => {
      const comment = await createComment(owner, round.id);
      return caller.delete(`/comments/${comment.id}`);
    });

    expect(statuses).toEqual(buildStatuses(OWNER, 204, 403));
  });

  it('allows approveFollower to nobody, since it made no request', async () => {
    const statuses = await collectStatuses(callers, (caller) =>
      caller.put(`/followers/${owner.id}`),
    );

    expect(statuses).toEqual(buildStatuses([], 204, 404));
  });

  it('allows followUser to other callers who are not blocked', async () => {
    const newCallers = await createCallers(account === 'private');

    const statuses = await collectStatuses(newCallers, (caller) =>
      caller.put(`/follows/${newCallers.owner.id}`),
    );

    expect(statuses).toEqual({ ...buildStatuses(UNBLOCKED, 200, 404), owner: 400 });
  });
});

describe('a group that `follower` has joined and `pending` is invited to', () => {
  let callers;
  let group;
  let memberRound;

  beforeAll(async () => {
    callers = await createCallers(false);
    ({ group } = await createGroup(callers.owner));
    memberRound = await addMember(callers.owner, group, callers.follower, 1);
    await sendInvitation(callers.owner, group, callers.pending, 2);
    // Claiming the group's id in a round must grant nothing.
    await pushPostedRound(callers.stranger, { groupId: group.id });
  });

  it.each([
    ['getGroupCard', FOLLOWERS, 200, (caller) => caller.get(`/groups/${group.id}`)],
    ['putGroupScores', OWNER, 200, (caller) => caller.put(`/groups/${group.id}/scores`, group)],
    [
      'inviteGroupMember',
      OWNER,
      204,
      async (caller) => sendInvitation(caller, group, await createTestUser(), 3),
    ],
    [
      'removeGroupMember',
      OWNER,
      204,
      (caller) => caller.delete(`/groups/${group.id}/members/${randomUUID()}`),
    ],
    [
      'putRound',
      ['follower'],
      200,
      (caller) => caller.put(`/rounds/${memberRound.id}`, memberRound),
    ],
  ])('allows %s to %j only', async (_operationId, roles, allowedStatus, sendRequest) => {
    expect(await collectStatuses(callers, sendRequest)).toEqual(
      buildStatuses(roles, allowedStatus, 404),
    );
  });

  it.each([
    ['/groups/changes', OWNER],
    ['/group-invitations', ['pending']],
  ])('is in %s for %j only', async (url, roles) => {
    expect(await findRolesReceiving(callers, url, group.id)).toEqual(roles);
  });
});

describe('an anonymous caller', () => {
  const PUBLIC_OPERATION_IDS = [
    'getHealth',
    'requestEmailCode',
    'verifyEmailCode',
    'listAuthProviders',
    'signInWithProvider',
  ];
  const operations = Object.entries(app.swagger().paths!).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({ path, method, operationId })),
  );

  it.each(operations.filter(({ operationId }) => !PUBLIC_OPERATION_IDS.includes(operationId)))(
    'gets 401 from $operationId',
    async ({ path, method }) => {
      const response = await anonymous[method](path.replace(/{\w+}/g, randomUUID()));

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    },
  );
});
