import { finishRound, type Group, type Round } from '@tap-in/golf-rules';
import { buildGroup } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { listIds, pushRound } from './actions';
import { addMember, createGroup, listPlayers, sendInvitation } from './groupActions';
import { startTestServer, type TestUser } from './testServer';

const { clock, createTestUser } = await startTestServer();

let owner: TestUser;
let golfer: TestUser;
let group: Group;
let ownerRound: Round;

beforeEach(async () => {
  [owner, golfer] = [await createTestUser(), await createTestUser()];
  ({ group, ownerRound } = await createGroup(owner));
});

function pushGuests(names: string[]) {
  const guests = names.map((name) => ({ name, scores: [6] }));
  return owner.put(`/groups/${group.id}/scores`, buildGroup(ownerRound, guests));
}

describe('an invitation', () => {
  it('is listed with its owner, course and tee, and without scores', async () => {
    await sendInvitation(owner, group, golfer, 1);

    const { body } = await golfer.get('/group-invitations');

    expect(body.items).toMatchObject([
      { owner: { id: owner.id }, courseName: 'Heron Creek', tee: { teeName: 'Red' } },
    ]);
    expect(JSON.stringify(body)).not.toContain('"strokes"');
  });

  it('reaches the inbox once when it is sent twice', async () => {
    await sendInvitation(owner, group, golfer, 1);
    await sendInvitation(owner, group, golfer, 1);

    expect((await golfer.get('/notifications')).body.items).toMatchObject([
      { kind: 'group_invitation', subjectId: group.id, subjectName: 'Heron Creek' },
    ]);
  });

  it('shows as declined, also after the owner resends it', async () => {
    await sendInvitation(owner, group, golfer, 1);
    await golfer.delete(`/groups/${group.id}/membership`);

    await sendInvitation(owner, group, golfer, 1);

    expect((await listPlayers(owner, group))[1].status).toBe('declined');
  });

  it('is no longer listed once the owner has finished', async () => {
    await sendInvitation(owner, group, golfer, 1);

    await pushRound(owner, finishRound(ownerRound, clock.now()));

    expect(await listIds(golfer, '/group-invitations')).toEqual([]);
  });

  it('is refused for a golfer who blocked the owner', async () => {
    await golfer.put(`/blocks/${owner.id}`);

    expect((await sendInvitation(owner, group, golfer, 1)).body.code).toBe('user_not_found');
  });

  it.each([
    ['the golfer declines', () => golfer.delete(`/groups/${group.id}/membership`)],
    ['the owner withdraws it', () => owner.delete(`/groups/${group.id}/members/${golfer.id}`)],
    ['the owner turns it into a guest', () => pushGuests(['Priya'])],
    ['the golfer blocks the owner', () => golfer.put(`/blocks/${owner.id}`)],
  ])('is gone and cannot be accepted after %s', async (_event, applyEvent) => {
    await sendInvitation(owner, group, golfer, 1);

    await applyEvent();

    expect(await listIds(golfer, '/group-invitations')).toEqual([]);
    expect(await listIds(golfer, '/notifications')).toEqual([]);
    const response = await golfer.put(`/groups/${group.id}/membership`, { roundId: randomUUID() });
    expect(response.status).toBe(404);
  });
});

describe('a fifth player', () => {
  it('is refused as a guest', async () => {
    expect((await pushGuests(['A', 'B', 'C', 'D'])).status).toBe(400);
  });

  it.each([
    [0, 400],
    [3, 409],
    [4, 400],
  ])('is refused as an invitation to slot %i', async (slot, expectedStatus) => {
    await pushGuests(['A', 'B', 'C']);

    expect((await sendInvitation(owner, group, golfer, slot)).status).toBe(expectedStatus);
  });

  it('is refused when two invitations race for the last slot', async () => {
    await pushGuests(['A', 'B']);
    const golfers = [golfer, await createTestUser()];

    const responses = await Promise.all(
      golfers.map((user) => sendInvitation(owner, group, user, 3)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('does not result when an invitation races with a guest', async () => {
    await Promise.all([sendInvitation(owner, group, golfer, 3), pushGuests(['A', 'B', 'C'])]);

    expect(await listPlayers(owner, group)).toHaveLength(4);
  });
});

describe('a member', () => {
  it.each([
    ['leaves', () => golfer.delete(`/groups/${group.id}/membership`)],
    ['is removed', () => owner.delete(`/groups/${group.id}/members/${golfer.id}`)],
    ['was made a guest by an offline owner', () => pushGuests(['Priya'])],
  ])('who %s keeps their round and loses the card', async (_event, applyEvent) => {
    const round = await addMember(owner, group, golfer, 1, { scores: [3] });

    await applyEvent();

    expect((await golfer.get(`/rounds/${round.id}`)).body).toEqual(round);
    expect((await golfer.get(`/groups/${group.id}`)).status).toBe(404);
  });

  it("cannot show another golfer's round by joining with its id", async () => {
    await sendInvitation(owner, group, golfer, 1);

    await golfer.put(`/groups/${group.id}/membership`, { roundId: ownerRound.id });

    expect((await listPlayers(golfer, group))[1].holes).toEqual([]);
  });

  it("cannot take over the group after the owner's account is deleted", async () => {
    await addMember(owner, group, golfer, 1);
    await owner.delete('/users/me');

    expect((await golfer.put(`/groups/${group.id}/scores`, group)).status).toBe(404);
  });
});
