import type {
  CourseEdit,
  PracticeSession,
  Round,
  RoundStatus,
  RoundSummary,
  Timestamp,
  Visibility,
} from '@tap-in/golf-rules';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineTimestamp, defineUserReference } from './columns';

/** The server's timestamp for each future-dated version that it has clamped. */
export type ClampLog = Record<string, Timestamp>;

export const syncColumns = {
  userId: defineUserReference(),
  /** The value of `users.syncRevision` at the last write. */
  revision: bigint({ mode: 'number' }).notNull(),
  clampLog: jsonb().$type<ClampLog>().notNull().default({}),
};

/**
 * `document` is the source of truth. The columns after it are derived from it on every write.
 * No query looks inside a document, so documents are `json`, which needs no conversion to text.
 */
export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey(),
    ...syncColumns,
    document: json().$type<Round>().notNull(),
    summary: jsonb().$type<RoundSummary>().notNull(),
    status: text().$type<RoundStatus>().notNull(),
    visibility: text().$type<Visibility>().notNull(),
    localDate: date().notNull(),
    startedAt: defineTimestamp().notNull(),
    /** Set only while the round is both finished and posted. */
    postedAt: defineTimestamp(),
    /** Set only while the round qualifies for that leaderboard. */
    leagueGross: integer(),
    leagueToPar: integer(),
    leagueNetToPar: integer(),
  },
  (table) => [
    index('rounds_revision_index').on(table.userId, table.revision),
    index('rounds_archive_index')
      .on(table.userId, table.localDate, table.startedAt, table.id)
      .where(sql`status = 'finished'`),
    // The next two also hold the columns of `canViewRound`, which allows index-only scans.
    index('rounds_posted_index')
      .on(table.userId, table.postedAt, table.id, table.visibility)
      .where(sql`posted_at is not null`),
    index('rounds_league_recent_index')
      .on(table.userId, table.startedAt, table.leagueGross, table.postedAt, table.visibility)
      .where(sql`league_gross is not null`),
    index('rounds_league_gross_index')
      .on(table.userId, table.leagueToPar, table.startedAt)
      .where(sql`league_to_par is not null`),
    index('rounds_league_net_index')
      .on(table.userId, table.leagueNetToPar, table.startedAt)
      .where(sql`league_net_to_par is not null`),
  ],
);

export const practiceSessions = pgTable(
  'practice_sessions',
  {
    id: uuid().notNull(),
    ...syncColumns,
    document: json().$type<PracticeSession>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('practice_sessions_revision_index').on(table.userId, table.revision),
  ],
);

export const courseEdits = pgTable(
  'course_edits',
  {
    id: text().notNull(),
    ...syncColumns,
    document: json().$type<CourseEdit>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('course_edits_revision_index').on(table.userId, table.revision),
  ],
);
