import {
  finishRound,
  updateGuestHole,
  updateHoleScore,
  updateProgress,
  type Group,
  type Round,
} from '@tap-in/golf-rules';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { pushRound } from './actions';
import { buildShot } from './builders';
import { addMember, createGroup, listPlayers, sendInvitation } from './groupActions';
import { startTestServer, type TestUser } from './testServer';

const { clock, createTestUser, db } = await startTestServer();

let owner: TestUser;
let member: TestUser;
let group: Group;
let ownerRound: Round;
let memberRound: Round;

// The owner in slot 0 has a 4, the guest in slot 1 a 6, and the member in slot 2 a 3.
beforeEach(async () => {
  [owner, member] = [await createTestUser(), await createTestUser()];
  ({ group, ownerRound } = await createGroup(owner, [{ name: 'Dad', scores: [6] }]));
  memberRound = await addMember(owner, group, member, 2, { scores: [3] });
});

function pushGuestScore(holeNumber: number, strokes: number, updatedAt = clock.now()) {
  const edit = updateGuestHole(group, { slot: 1, holeNumber }, { strokes }, updatedAt);
  return owner.put(`/groups/${group.id}/scores`, edit);
}

describe('the card', () => {
  it('has the scores of the owner, the guests and the members', async () => {
    expect(await listPlayers(member, group)).toMatchObject([
      { userId: owner.id, status: 'playing', holes: [{ strokes: 4 }] },
      { userId: null, name: 'Dad', holes: [{ strokes: 6 }] },
      { userId: member.id, holes: [{ strokes: 3 }] },
    ]);
  });

  it('has no shots, notes or email addresses', async () => {
    const changes = { note: 'Aim left', shots: [buildShot()] };
    await pushRound(member, updateHoleScore(memberRound, 1, changes, clock.now()));

    const players = await listPlayers(owner, group);

    expect(JSON.stringify(players)).not.toMatch(/Aim left|"shots"|"lat"|@/);
  });

  it("drops a deleted round's scores", async () => {
    await pushRound(member, updateProgress(memberRound, { status: 'deleted' }, clock.now()));

    expect((await listPlayers(owner, group))[2]).toMatchObject({ status: 'left', holes: [] });
  });

  it("keeps the guests' scores when the owner deletes their round", async () => {
    await pushRound(owner, updateProgress(ownerRound, { status: 'deleted' }, clock.now()));

    expect(await listPlayers(member, group)).toMatchObject([
      { name: 'Dad', holes: [{ strokes: 6 }] },
      { userId: member.id },
    ]);
  });

  it("keeps taking a member's scores after the owner has finished", async () => {
    await pushRound(owner, finishRound(ownerRound, clock.now()));

    await pushRound(member, updateHoleScore(memberRound, 2, { strokes: 5 }, clock.now()));

    expect(await listPlayers(owner, group)).toMatchObject([
      { status: 'finished', holes: [{ strokes: 4 }] },
      { status: 'finished', holes: [{ strokes: 6 }] },
      { status: 'playing', holes: [{ strokes: 3 }, { strokes: 5 }] },
    ]);
  });

  it("stays readable for the members after the owner's account is deleted", async () => {
    await owner.delete('/users/me');

    expect(await listPlayers(member, group)).toMatchObject([{ holes: [{ strokes: 3 }] }]);
  });

  it('hides two members from each other after a block', async () => {
    const otherMember = await createTestUser();
    await addMember(owner, group, otherMember, 3);

    await member.put(`/blocks/${otherMember.id}`);

    expect(await listPlayers(member, group)).toMatchObject([{ slot: 0 }, { slot: 1 }, { slot: 2 }]);
    expect(await listPlayers(otherMember, group)).toMatchObject([
      { slot: 0 },
      { slot: 1 },
      { slot: 3 },
    ]);
  });
});

describe('polling', () => {
  it('answers an unchanged card with 304, for one query', async () => {
    const { headers } = await member.get(`/groups/${group.id}`);
    const querySpy = vi.spyOn(db.$client, 'query');
    onTestFinished(() => querySpy.mockRestore());

    const response = await member.get(`/groups/${group.id}`, { 'if-none-match': headers.etag! });

    expect(response).toMatchObject({ status: 304, body: undefined });
    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  it('answers 401 to the current ETag from a revoked session', async () => {
    const { body } = await member.get(`/groups/${group.id}`);
    await member.delete('/auth/session');

    const response = await member.get(`/groups/${group.id}`, { 'if-none-match': body.etag });

    expect(response.status).toBe(401);
  });

  it('answers 404 to the current ETag from a golfer outside the group', async () => {
    const { body } = await member.get(`/groups/${group.id}`);
    const otherUser = await createTestUser();

    const response = await otherUser.get(`/groups/${group.id}`, { 'if-none-match': body.etag });

    expect(response.status).toBe(404);
  });

  it('answers 400 to an ETag with a malformed group id', async () => {
    const response = await member.get('/groups/123', { 'if-none-match': '"etag"' });

    expect(response.status).toBe(400);
  });

  it.each([
    [
      "a member's score",
      () => pushRound(member, updateHoleScore(memberRound, 2, { strokes: 4 }, clock.now())),
    ],
    ["a guest's score", () => pushGuestScore(2, 5)],
    ['an invitation', async () => sendInvitation(owner, group, await createTestUser(), 3)],
    ['a member leaving', () => member.delete(`/groups/${group.id}/membership`)],
    ['a new display name', () => member.patch('/users/me', { displayName: 'Renamed' })],
    ['a block', () => member.put(`/blocks/${owner.id}`)],
    ['an account deletion', () => member.delete('/users/me')],
  ])('answers 200 after %s', async (_change, applyChange) => {
    const { body } = await owner.get(`/groups/${group.id}`);
    await applyChange();

    const response = await owner.get(`/groups/${group.id}`, { 'if-none-match': body.etag });

    expect(response.status).toBe(200);
  });
});

describe("guests' scores", () => {
  it('are merged per hole from two devices, and reach a new one', async () => {
    await pushGuestScore(1, 5);
    await pushGuestScore(2, 7);

    const response = await owner.get('/groups/changes');

    expect(response.body.items).toMatchObject([
      { guests: [{ holes: [{ strokes: 5 }, { strokes: 7 }] }] },
    ]);
  });

  it("have future timestamps clamped to the server's clock", async () => {
    const response = await pushGuestScore(1, 5, clock.now() + 60_000);

    expect(response.body.guests[0].holes).toMatchObject([{ strokes: 5, updatedAt: clock.now() }]);
  });
});
