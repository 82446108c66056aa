import type { PracticeSession } from '@tap-in/golf-rules';
import { inArray, sql } from 'drizzle-orm';

import type { Orm } from './database';
import { practiceSessions } from './schema';

export async function readPracticeSessions(orm: Orm, ids: string[]): Promise<PracticeSession[]> {
  const rows = await orm.select().from(practiceSessions).where(inArray(practiceSessions.id, ids));
  return rows.map(({ document }) => document);
}

/** Newest first, without deleted sessions. */
export async function listPracticeSessions(orm: Orm): Promise<PracticeSession[]> {
  const rows = await orm.select().from(practiceSessions);
  return rows
    .map(({ document }) => document)
    .filter((session) => !session.isDeleted)
    .sort((a, b) => b.createdAt - a.createdAt);
}

export async function writePracticeSessions(orm: Orm, sessions: PracticeSession[]): Promise<void> {
  await orm
    .insert(practiceSessions)
    .values(sessions.map((document) => ({ id: document.id, document })))
    .onConflictDoUpdate({ target: practiceSessions.id, set: { document: sql`excluded.document` } });
}
