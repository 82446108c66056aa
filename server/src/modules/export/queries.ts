import type { Timestamp } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';

import type { AccountExport } from './schemas';
import type { Database } from '../../db/client';
import {
  comments,
  follows,
  groupMembers,
  identities,
  kudos,
  reports,
  type User,
} from '../../db/schema';
import type { PageQuery } from '../../pagination';
import { convertToAccount } from '../account/queries';
import { listBlockedUsers } from '../blocks/queries';
import { courseEditCollection } from '../courseEdits/collection';
import { groupCollection } from '../groups/collection';
import { listOwnLeagues } from '../leagues/queries';
import { listNotifications } from '../notifications/queries';
import { practiceCollection } from '../practice/collection';
import { roundCollection } from '../rounds/collection';
import { listChanges, type SyncedCollection } from '../sync/queries';
import { listRelatedUsers } from '../users/queries';

const ALL_ROWS: PageQuery = { limit: 2 ** 31 };

/** Everything stored for the user, on any tier. The response schema drops internal columns. */
export async function exportAccount(
  db: Database,
  user: User,
  now: Timestamp,
): Promise<AccountExport> {
  async function listItems<Item>(collection: SyncedCollection<Item>): Promise<Item[]> {
    return (await listChanges(db, collection, user.id, 0, ALL_ROWS.limit)).items;
  }
  const { followerId, followeeId } = follows;
  const following = { table: follows, userId: followeeId, filter: eq(followerId, user.id) };
  const followers = { table: follows, userId: followerId, filter: eq(followeeId, user.id) };

  return {
    exportedAt: now,
    account: convertToAccount(user, now),
    identities: await db.select().from(identities).where(eq(identities.userId, user.id)),
    rounds: (await listItems(roundCollection)).filter(
      (round) => round.progress.status !== 'deleted',
    ),
    practiceSessions: (await listItems(practiceCollection)).filter((session) => !session.isDeleted),
    courseEdits: (await listItems(courseEditCollection)).filter((edit) => !edit.isDeleted),
    groups: await listItems(groupCollection),
    groupMemberships: await db.select().from(groupMembers).where(eq(groupMembers.userId, user.id)),
    leagues: await listOwnLeagues(db, user.id),
    following: (await listRelatedUsers(db, user.id, following, ALL_ROWS)).items,
    followers: (await listRelatedUsers(db, user.id, followers, ALL_ROWS)).items,
    blockedUsers: (await listBlockedUsers(db, user.id, ALL_ROWS)).items,
    kudos: await db.select().from(kudos).where(eq(kudos.userId, user.id)),
    comments: await db.select().from(comments).where(eq(comments.userId, user.id)),
    notifications: (await listNotifications(db, user.id, ALL_ROWS)).items,
    reports: await db.select().from(reports).where(eq(reports.reporterId, user.id)),
  };
}
