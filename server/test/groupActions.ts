import { extractTeeSnapshot, type Group } from '@tap-in/golf-rules';
import {
  buildGroup,
  buildRound,
  type GuestOptions,
  type RoundOptions,
} from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import { pushRound } from './actions';
import type { TestUser } from './testServer';

/** Starts the owner's round, with a 4 on the first hole, and its group. */
export async function createGroup(owner: TestUser, guests: GuestOptions[] = []) {
  const ownerRound = await pushRound(
    owner,
    buildRound({ status: 'active', groupId: randomUUID(), scores: [4] }),
  );
  const group = buildGroup(ownerRound, guests);
  const response = await owner.put(`/groups/${group.id}/scores`, group);
  expect(response.status, response.body.message).toBe(200);
  return { group, ownerRound };
}

export function sendInvitation(caller: TestUser, group: Group, user: TestUser, slot: number) {
  const tee = extractTeeSnapshot(buildRound({ teeName: 'Red' }).setup);
  return caller.put(`/groups/${group.id}/members/${user.id}`, { slot, tee });
}

/** Invites `user`, who accepts. Returns their round. */
export async function addMember(
  owner: TestUser,
  group: Group,
  user: TestUser,
  slot: number,
  options: RoundOptions = {},
) {
  expect((await sendInvitation(owner, group, user, slot)).status).toBe(204);
  const round = await pushRound(
    user,
    buildRound({ status: 'active', groupId: group.id, ...options }),
  );
  const response = await user.put(`/groups/${group.id}/membership`, { roundId: round.id });
  expect(response.status).toBe(204);
  return round;
}

export async function listPlayers(viewer: TestUser, group: Group) {
  const response = await viewer.get(`/groups/${group.id}`);
  expect(response.status, response.body.message).toBe(200);
  return response.body.players;
}
