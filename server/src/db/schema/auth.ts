import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineTimestamp, defineUserReference } from './columns';

export const IDENTITY_PROVIDER_IDS = ['apple', 'google'] as const;

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: defineUserReference(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** An address has at most one code: a new request replaces the previous one. */
export const emailCodes = pgTable('email_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineTimestamp().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: IDENTITY_PROVIDER_IDS }).notNull(),
    /** The `sub` claim of the provider's ID tokens. */
    subject: text().notNull(),
    userId: defineUserReference(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('identities_user_index').on(table.userId),
  ],
);
