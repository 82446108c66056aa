import { bigint, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** `null` until onboarding. */
  username: text().unique(),
  displayName: text().notNull().default(''),
  isPrivate: boolean().notNull().default(false),
  homeCourseId: text(),
  premiumUntil: bigint({ mode: 'number' }),
  isTrial: boolean().notNull().default(false),
  isTrialAvailable: boolean().notNull().default(true),
  /** The last revision given to one of this user's synced items. */
  syncRevision: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: bigint({ mode: 'number' }).notNull(),
});

export type User = typeof users.$inferSelect;
