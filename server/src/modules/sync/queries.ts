import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { Changes } from './schemas';
import { createVersionClamp, type VersionClamp } from './versionClamp';
import { getOnlyRow, type Database } from '../../db/client';
import {
  users,
  type ClampLog,
  type courseEdits,
  type groups,
  type practiceSessions,
  type rounds,
} from '../../db/schema';

export const CHANGES_PAGE_SIZE = 100;

export interface SyncedRow<Item> {
  id: string;
  userId: string;
  revision: number;
  document: Item;
  clampLog: ClampLog;
}

/** A kind of item that a user's devices edit offline and exchange through the server. */
export interface SyncedCollection<Item> {
  table: typeof rounds | typeof practiceSessions | typeof courseEdits | typeof groups;
  /** Clamps the timestamps of `incoming` and resolves its conflicts with `stored`. */
  mergeItem(incoming: Item, stored: Item | null, clamp: VersionClamp): Item;
  upsertRow(tx: Database, row: SyncedRow<Item>): Promise<unknown>;
}

/**
 * Locks the user's row until commit. One user's writes therefore merge one at a time and commit in
 * revision order, so a cursor never passes a revision that has yet to become visible.
 */
async function allocateRevision(tx: Database, userId: string): Promise<number> {
  const rows = await tx
    .update(users)
    .set({ syncRevision: sql`${users.syncRevision} + 1` })
    .where(eq(users.id, userId))
    .returning({ revision: users.syncRevision });
  return getOnlyRow(rows).revision;
}

/** Merges `incoming` into the stored item, and returns the result. */
export function putItem<Item extends { id: string }>(
  db: Database,
  { table, mergeItem, upsertRow }: SyncedCollection<Item>,
  userId: string,
  incoming: Item,
  now: Timestamp,
): Promise<Item> {
  const { id } = incoming;
  return db.transaction(async (tx) => {
    const revision = await allocateRevision(tx, userId);
    const [stored] = await tx
      .select({ document: sql<Item>`${table.document}`, clampLog: table.clampLog })
      .from(table)
      .where(and(eq(table.userId, userId), eq(table.id, id)));
    const clamp = createVersionClamp(now, stored?.clampLog);
    const document = mergeItem(incoming, stored?.document ?? null, clamp);
    await upsertRow(tx, { id, userId, revision, document, clampLog: clamp.clampLog });
    return document;
  });
}

/** The items written after `cursor`, in the order of their last write. */
export async function listChanges<Item>(
  db: Database,
  { table }: SyncedCollection<Item>,
  userId: string,
  cursor: number,
  limit = CHANGES_PAGE_SIZE,
): Promise<Changes<Item>> {
  const rows = await db
    .select({ document: sql<Item>`${table.document}`, revision: table.revision })
    .from(table)
    .where(and(eq(table.userId, userId), gt(table.revision, cursor)))
    .orderBy(table.revision)
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  return {
    items: pageRows.map((row) => row.document),
    cursor: pageRows.at(-1)?.revision ?? cursor,
    hasMore: rows.length > limit,
  };
}
