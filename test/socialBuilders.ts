import { summarizeRound } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import type { Comment, Notification, Post, Profile } from '@/services/api/api';

const CREATED_AT = Date.UTC(2026, 5, 6, 20);

/** Also serves as a `UserListing` and a `UserSummary`. */
export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    username: 'priya',
    displayName: 'Priya Raman',
    isPrivate: false,
    followStatus: 'none',
    followerStatus: 'none',
    homeCourseId: null,
    createdAt: CREATED_AT,
    handicapIndex: null,
    followerCount: 0,
    followingCount: 0,
    roundCount: 0,
    courseCount: 0,
    bestGross: null,
    averageGross: null,
    ...overrides,
  };
}

/** By default, Priya Raman's 84 at Heron Creek, with strokes only. */
export function buildPost(overrides: Partial<Post> = {}, round = buildRound({ gross: 84 })): Post {
  return {
    id: round.id,
    author: buildProfile(),
    postedAt: CREATED_AT,
    note: '',
    summary: summarizeRound(round),
    setup: round.setup,
    holes: round.holes,
    kudosCount: 0,
    hasGivenKudos: false,
    commentCount: 0,
    ownCommentIds: [],
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    id: randomUUID(),
    roundId: randomUUID(),
    author: buildProfile({ username: 'tom', displayName: 'Tom Keller' }),
    text: 'Great back nine',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    kind: 'new_follower',
    actor: buildProfile(),
    subjectId: null,
    subjectName: null,
    commentText: null,
    isRead: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
