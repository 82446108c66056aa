import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq } from 'drizzle-orm';

import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { kudos } from '../../db/schema';
import type { Page, PageQuery } from '../../pagination';
import { createNotification, deleteNotifications } from '../notifications/queries';
import { getPostReference } from '../posts/queries';
import { listRelatedUsers } from '../users/queries';
import type { UserListing } from '../users/schemas';

/** Idempotent. */
export function giveKudos(
  db: Database,
  userId: string,
  roundId: string,
  now: Timestamp,
): Promise<void> {
  return db.transaction(async (tx) => {
    const post = await getPostReference(tx, userId, roundId, { isLocking: true });
    const { rowCount } = await tx
      .insert(kudos)
      .values({ roundId, userId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) return;

    await createNotification(tx, {
      kind: 'kudos',
      recipientId: post.authorId,
      actorId: userId,
      subjectId: roundId,
      subjectName: post.courseName,
      createdAt: now,
    });
  });
}

/** Idempotent, and allowed after the user has lost access to the post. */
export function removeKudos(db: Database, userId: string, roundId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(kudos).where(and(eq(kudos.roundId, roundId), eq(kudos.userId, userId)));
    await deleteNotifications(tx, ['kudos'], { actorId: userId, subjectId: roundId });
  });
}

export async function listKudos(
  db: Database,
  viewerId: string,
  roundId: string,
  pageQuery: PageQuery,
): Promise<Page<UserListing>> {
  await getPostReference(db, viewerId, roundId);
  const filter = and(eq(kudos.roundId, roundId), isNotBlocked(viewerId, kudos.userId));
  return listRelatedUsers(db, viewerId, { table: kudos, userId: kudos.userId, filter }, pageQuery);
}
