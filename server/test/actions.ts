import type { Round } from '@tap-in/golf-rules';
import { buildRound, type RoundOptions } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

import type { TestUser } from './testServer';

// Arrangement steps. Each goes through the API and fails the test if it is refused.

export async function pushRound(user: TestUser, round: Round): Promise<Round> {
  const response = await user.put(`/rounds/${round.id}`, round);
  expect(response.status, response.body.message).toBe(200);
  return response.body;
}

/** A finished public round of 85, posted when it started, unless `options` say otherwise. */
export function pushPostedRound(user: TestUser, options: RoundOptions = {}) {
  const round = buildRound({ gross: 85, ...options });
  const sharing = { ...round.sharing, postedAt: round.startedAt, ...options.sharing };
  return pushRound(user, { ...round, sharing });
}

export async function createAcceptedFollow(follower: TestUser, followee: TestUser) {
  expect((await follower.put(`/follows/${followee.id}`)).status).toBe(200);
  expect((await followee.put(`/followers/${follower.id}`)).status).toBe(204);
}

export async function createComment(author: TestUser, roundId: string, text = 'Nice round') {
  const response = await author.put(`/comments/${randomUUID()}`, { roundId, text });
  expect(response.status, response.body.message).toBe(200);
  return response.body;
}

/** The ids on the first page of a list. */
export async function listIds(user: Pick<TestUser, 'get'>, url: string): Promise<string[]> {
  const response = await user.get(url);
  expect(response.status, response.body.message).toBe(200);
  return response.body.items.map((item: { id: string }) => item.id);
}
