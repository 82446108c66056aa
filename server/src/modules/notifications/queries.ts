import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq, inArray, lte, not, type SQL } from 'drizzle-orm';

import type { Notification, UnreadNotifications } from './schemas';
import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { comments, notifications, users } from '../../db/schema';
import { buildPage, createKeyset, PAGE_SIZE, type Page, type PageQuery } from '../../pagination';
import { userSummarySelection } from '../users/selections';

type NewNotification = Omit<typeof notifications.$inferInsert, 'id' | 'isRead'>;

type NotificationFilter =
  | { subjectId: string; recipientId?: string; actorId?: string }
  | { subjectId?: string; recipientId: string; actorId: string };

/** Call it in the transaction of the event. Users are not notified of their own actions. */
export async function createNotification(
  tx: Database,
  notification: NewNotification,
): Promise<void> {
  if (notification.recipientId === notification.actorId) return;
  await tx.insert(notifications).values(notification);
}

/** Withdraws the notifications of an event that was undone or answered. */
export async function deleteNotifications(
  tx: Database,
  kinds: Notification['kind'][],
  { subjectId, recipientId, actorId }: NotificationFilter,
): Promise<void> {
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(notifications.kind, kinds),
        subjectId ? eq(notifications.subjectId, subjectId) : undefined,
        recipientId ? eq(notifications.recipientId, recipientId) : undefined,
        actorId ? eq(notifications.actorId, actorId) : undefined,
      ),
    );
}

function isInInbox(userId: string): SQL | undefined {
  return and(eq(notifications.recipientId, userId), isNotBlocked(userId, notifications.actorId));
}

async function selectNotificationPage(
  db: Database,
  filter: SQL | undefined,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  const { id, kind, subjectId, subjectName, isRead, createdAt } = notifications;
  const keyset = createKeyset([createdAt, id], pageQuery);
  const rows = await db
    .select({
      id,
      kind,
      actor: userSummarySelection,
      subjectId,
      subjectName,
      commentText: comments.text,
      isRead,
      createdAt,
      cursor: keyset.cursor,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.actorId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(filter, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, pageQuery.limit);
}

export function listNotifications(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Notification>> {
  return selectNotificationPage(db, isInInbox(userId), pageQuery);
}

/** The app polls this. With nothing unread it is one lookup in a partial index. */
export async function getUnreadNotifications(
  db: Database,
  userId: string,
): Promise<UnreadNotifications> {
  const isUnread = and(isInInbox(userId), not(notifications.isRead));
  const unreadCount = await db.$count(notifications, isUnread);
  if (unreadCount === 0) return { unreadCount, items: [] };

  const { items } = await selectNotificationPage(db, isUnread, { limit: PAGE_SIZE.default });
  return { unreadCount, items };
}

export async function markNotificationsRead(
  db: Database,
  userId: string,
  upTo: Timestamp,
): Promise<void> {
  const { recipientId, isRead, createdAt } = notifications;
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(recipientId, userId), not(isRead), lte(createdAt, upTo)));
}
