import type {
  CourseEdit,
  Group,
  PracticeSession,
  Round,
  RoundStatus,
  RoundSummary,
} from '@tap-in/golf-rules';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ApiError } from '../api/apiError';
import type { Mutation } from '../sync/mutation';

export const rounds = sqliteTable(
  'rounds',
  {
    id: text('id').primaryKey(),
    status: text('status').$type<RoundStatus>().notNull(),
    localDate: text('local_date').notNull(),
    startedAt: integer('started_at').notNull(),
    /** The courses of the first and the last hole. They differ when two nines form the round. */
    firstCourseId: text('first_course_id').notNull(),
    lastCourseId: text('last_course_id').notNull(),
    /** Derived from `document` for a finished round, so that lists and statistics read no holes. */
    summary: text('summary', { mode: 'json' }).$type<RoundSummary>(),
    document: text('document', { mode: 'json' }).$type<Round>().notNull(),
  },
  (table) => [
    index('rounds_status_date_index').on(
      table.status,
      table.localDate,
      table.startedAt,
      table.firstCourseId,
      table.lastCourseId,
    ),
  ],
);

export const practiceSessions = sqliteTable('practice_sessions', {
  id: text('id').primaryKey(),
  document: text('document', { mode: 'json' }).$type<PracticeSession>().notNull(),
});

export const courseEdits = sqliteTable('course_edits', {
  id: text('id').primaryKey(),
  courseId: text('course_id').notNull(),
  document: text('document', { mode: 'json' }).$type<CourseEdit>().notNull(),
});

/** The groups that the golfer owns, with their guests' scores. */
export const groups = sqliteTable('groups', {
  id: text('id').primaryKey(),
  document: text('document', { mode: 'json' }).$type<Group>().notNull(),
});

export const outbox = sqliteTable('outbox', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  /** Names the subject of the write. A later write with the same key replaces this one. */
  key: text('key').notNull().unique(),
  /** Incremented by each replacement, so that a write made during a request is not lost. */
  revision: integer('revision').notNull().default(1),
  mutation: text('mutation', { mode: 'json' }).$type<Mutation>().notNull(),
  /** The subject in the golfer's words, as in "Your round at Poppy Hills". */
  description: text('description').notNull(),
  /** Set when the server refused the write, which takes it out of the queue. */
  rejection: text('rejection', { mode: 'json' }).$type<ApiError>(),
});

export const syncCursors = sqliteTable('sync_cursors', {
  collection: text('collection').primaryKey(),
  cursor: integer('cursor').notNull(),
});

const keyValueColumns = {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
};

export const settings = sqliteTable('settings', keyValueColumns);

/** The last response to each query for other people's data. A migration may empty it. */
export const offlineCopies = sqliteTable('offline_copies', keyValueColumns);
