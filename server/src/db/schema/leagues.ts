import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineTimestamp, defineUserReference } from './columns';

export const leagues = pgTable(
  'leagues',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerId: defineUserReference(),
    isPrivate: boolean().notNull(),
    inviteCode: text().notNull().unique(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [index('leagues_owner_index').on(table.ownerId)],
);

export const leagueMembers = pgTable(
  'league_members',
  {
    leagueId: uuid()
      .notNull()
      .references(() => leagues.id, { onDelete: 'cascade' }),
    userId: defineUserReference(),
    /** The owner's status is `admin`. */
    status: text({ enum: ['pending', 'member', 'admin'] }).notNull(),
    /** Consent, given by joining a private league. Making a league private does not give it for others. */
    isSharingFollowerScores: boolean().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.leagueId, table.userId] }),
    index('league_members_status_index').on(table.leagueId, table.status, table.userId),
    index('league_members_user_index').on(table.userId),
  ],
);
