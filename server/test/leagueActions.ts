import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import type { TestUser } from './testServer';
import type { League } from '../src/modules/leagues/schemas';

export const PRIVATE_LEAGUE = { name: 'Dawn Patrol', isPrivate: true };
export const PUBLIC_LEAGUE = { name: 'Twilight Walkers', isPrivate: false };

export async function createLeague(owner: TestUser, settings = PUBLIC_LEAGUE): Promise<League> {
  const response = await owner.put(`/leagues/${randomUUID()}`, settings);
  expect(response.status, response.body.message).toBe(200);
  return response.body;
}

export async function acceptInviteCode(user: TestUser, { inviteCode }: League) {
  const response = await user.post('/leagues/invitations/accept', { inviteCode });
  expect(response.status, response.body.message).toBe(200);
}

export async function addLeagueMember(
  owner: TestUser,
  league: League,
  user: TestUser,
  role = 'member',
) {
  await acceptInviteCode(user, league);
  expect((await owner.patch(`/leagues/${league.id}/members/${user.id}`, { role })).status).toBe(
    204,
  );
}

/** The figures of `member` as `viewer` receives them. */
export async function getMemberScores(viewer: TestUser, league: League, member: TestUser) {
  const response = await viewer.get(`/leagues/${league.id}/scores`);
  expect(response.status, response.body.message).toBe(200);
  return response.body.items.find((item: { user: { id: string } }) => item.user.id === member.id);
}
