import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineTimestamp } from './columns';

/** Fixed-window request counters. `migrateDatabase` makes the table unlogged. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});
