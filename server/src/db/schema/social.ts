import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp, defineUserReference } from './columns';
import { rounds } from './synced';

export const FOLLOW_STATUSES = ['pending', 'accepted'] as const;
export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'other'] as const;

export const follows = pgTable(
  'follows',
  {
    followerId: defineUserReference(),
    followeeId: defineUserReference(),
    status: text({ enum: FOLLOW_STATUSES }).notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_followee_index').on(table.followeeId, table.status, table.createdAt),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: defineUserReference(),
    blockedId: defineUserReference(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId),
  ],
);

const reactionColumns = {
  roundId: uuid()
    .notNull()
    .references(() => rounds.id, { onDelete: 'cascade' }),
  userId: defineUserReference(),
  createdAt: defineTimestamp().notNull(),
};

export const kudos = pgTable('kudos', reactionColumns, (table) => [
  primaryKey({ columns: [table.roundId, table.userId] }),
  index('kudos_user_index').on(table.userId),
]);

export const comments = pgTable(
  'comments',
  { id: uuid().primaryKey(), ...reactionColumns, text: text().notNull() },
  (table) => [
    index('comments_round_index').on(table.roundId, table.createdAt, table.id),
    index('comments_user_index').on(table.userId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey(),
    reporterId: defineUserReference(),
    reportedUserId: defineUserReference(),
    commentId: uuid(),
    /** A copy, so that deleting the comment does not remove the evidence. */
    commentText: text(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    details: text().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    index('reports_reporter_index').on(table.reporterId),
    index('reports_reported_user_index').on(table.reportedUserId),
  ],
);
