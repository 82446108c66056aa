import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Orm } from './database';
import { outbox } from './schema';
import type { ApiError } from '../api/apiError';

export type OutboxEntry = typeof outbox.$inferSelect;
export type NewOutboxEntry = Pick<OutboxEntry, 'key' | 'mutation' | 'description'>;

/** A replaced entry keeps its position, so writes that depend on it still follow it. */
export async function enqueueMutation(orm: Orm, entry: NewOutboxEntry): Promise<void> {
  await orm
    .insert(outbox)
    .values(entry)
    .onConflictDoUpdate({
      target: outbox.key,
      set: {
        mutation: sql`excluded.mutation`,
        description: entry.description,
        revision: sql`${outbox.revision} + 1`,
        rejection: null,
      },
    });
}

export async function listOutboxEntries(orm: Orm): Promise<OutboxEntry[]> {
  return orm.select().from(outbox).orderBy(outbox.id);
}

export async function listOutboxKeys(orm: Orm): Promise<Set<string>> {
  const rows = await orm.select({ key: outbox.key }).from(outbox);
  return new Set(rows.map(({ key }) => key));
}

export async function findNextOutboxEntry(orm: Orm): Promise<OutboxEntry | undefined> {
  const [entry] = await orm
    .select()
    .from(outbox)
    .where(isNull(outbox.rejection))
    .orderBy(outbox.id)
    .limit(1);
  return entry;
}

function matchRevision(entry: OutboxEntry): SQL | undefined {
  return and(eq(outbox.id, entry.id), eq(outbox.revision, entry.revision));
}

/** Does nothing when `entry` was replaced since it was read. */
export async function deleteOutboxEntry(orm: Orm, entry: OutboxEntry): Promise<void> {
  await orm.delete(outbox).where(matchRevision(entry));
}

/** Dead-letters `entry`, or queues it again when `rejection` is `null`. */
export async function setOutboxRejection(
  orm: Orm,
  entry: OutboxEntry,
  rejection: ApiError | null,
): Promise<void> {
  await orm.update(outbox).set({ rejection }).where(matchRevision(entry));
}
