import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp, defineUserReference } from './columns';
import { comments } from './social';

export const NOTIFICATION_KINDS = [
  'follow_request',
  'new_follower',
  'follow_accepted',
  'kudos',
  'comment',
  'group_invitation',
  'league_request',
  'league_approval',
] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: defineUserReference(),
    actorId: defineUserReference(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    /** The round, group or league that `kind` refers to. `null` for the follow kinds. */
    subjectId: uuid(),
    /** The course or league name at the time of the event. */
    subjectName: text(),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    isRead: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    index('notifications_inbox_index').on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.recipientId)
      .where(sql`not is_read`),
    index('notifications_actor_index').on(table.actorId),
    index('notifications_subject_index').on(table.subjectId),
    index('notifications_comment_index').on(table.commentId),
  ],
);
