import { eq } from 'drizzle-orm';

import type { SyncedCollection, SyncedItem } from './collections';
import type { Orm } from '../storage/database';
import { enqueueMutation, listOutboxKeys } from '../storage/outboxStorage';
import { syncCursors } from '../storage/schema';

export function getOutboxKeyPrefix(collectionName: string): string {
  return `${collectionName}/`;
}

/** Writes `item` and its outbox entry. Call it inside a transaction, so that neither exists alone. */
export async function saveLocalChange<Item extends SyncedItem>(
  orm: Orm,
  collection: SyncedCollection<Item>,
  item: Item,
): Promise<void> {
  await collection.writeItems(orm, [item]);
  await enqueueMutation(orm, {
    key: getOutboxKeyPrefix(collection.name) + item.id,
    mutation: collection.createMutation(item),
    description: collection.describeItem(item),
  });
}

/**
 * Stores the server's versions and returns what was written. An item with an unsent change is
 * merged. Any other is replaced, which also adopts the timestamps that the server clamped.
 */
export async function saveRemoteChanges<Item extends SyncedItem>(
  orm: Orm,
  collection: SyncedCollection<Item>,
  remoteItems: Item[],
): Promise<Item[]> {
  const outboxKeys = await listOutboxKeys(orm);
  const unsentIds = remoteItems
    .map(({ id }) => id)
    .filter((id) => outboxKeys.has(getOutboxKeyPrefix(collection.name) + id));
  const unsentItems = unsentIds.length === 0 ? [] : await collection.readItems(orm, unsentIds);

  const items = remoteItems.map((remoteItem) => {
    const unsentItem = unsentItems.find(({ id }) => id === remoteItem.id);
    return unsentItem ? collection.mergeItems(unsentItem, remoteItem) : remoteItem;
  });
  await collection.writeItems(orm, items);
  return items;
}

export async function readCursor(orm: Orm, collectionName: string): Promise<number> {
  const [row] = await orm
    .select()
    .from(syncCursors)
    .where(eq(syncCursors.collection, collectionName));
  return row?.cursor ?? 0;
}

export async function writeCursor(orm: Orm, collectionName: string, cursor: number): Promise<void> {
  await orm
    .insert(syncCursors)
    .values({ collection: collectionName, cursor })
    .onConflictDoUpdate({ target: syncCursors.collection, set: { cursor } });
}
