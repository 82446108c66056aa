import {
  mergeGroups,
  mergePracticeSessions,
  mergeRounds,
  selectNewer,
  type CourseEdit,
} from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';

import type { Account } from '@/services/api/api';

/** The server's side of a synced collection: a log of merged versions, indexed by the cursor. */
function createCollection<Item extends { id: string }>(
  mergeItems: (stored: Item, incoming: Item) => Item,
) {
  const versions: Item[] = [];
  const listItems = (cursor = 0) => [
    ...new Map(versions.slice(cursor).map((item) => [item.id, item])).values(),
  ];

  return {
    listItems,
    listChanges: (cursor: number) => ({
      items: listItems(cursor),
      cursor: versions.length,
      hasMore: false,
    }),
    saveItem(incoming: Item) {
      const stored = versions.findLast(({ id }) => id === incoming.id);
      const merged = stored ? mergeItems(stored, incoming) : incoming;
      versions.push(merged);
      return merged;
    },
  };
}

export type TestUser = ReturnType<typeof buildUser>;

function buildUser(account: Account) {
  return {
    token: String(randomUUID()),
    account,
    rounds: createCollection(mergeRounds),
    groups: createCollection(mergeGroups),
    practice: createCollection(mergePracticeSessions),
    courseEdits: createCollection<CourseEdit>(selectNewer),
  };
}

const users: TestUser[] = [];

/** Registers a signed-in user on the mock server. */
export function createTestUser({
  isPremium = false,
  ...account
}: Partial<Account> & { isPremium?: boolean } = {}) {
  const user = buildUser({
    id: randomUUID(),
    email: 'alex@example.com',
    username: 'alex',
    displayName: 'Alex Morgan',
    isPrivate: false,
    homeCourseId: null,
    createdAt: Date.UTC(2026, 0, 1),
    entitlement: {
      isPremium,
      premiumUntil: isPremium ? Date.UTC(2100, 0, 1) : null,
      isTrial: false,
      isTrialAvailable: !isPremium,
    },
    ...account,
  });
  users.push(user);
  return user;
}

export function findUserByToken(token: string | undefined) {
  return users.find((user) => user.token === token);
}

/** Makes the token that the phone holds invalid. `user.token` is then the next sign-in's. */
export function rotateToken(user: TestUser) {
  user.token = randomUUID();
}
