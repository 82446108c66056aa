import { getOutboxKeyPrefix, readCursor, saveRemoteChanges, writeCursor } from './changes';
import type { SyncedCollection, SyncedItem } from './collections';
import type { Mutation } from './mutation';
import { parseApiError, type ApiError } from '../api/apiError';
import type { Database } from '../storage/database';
import {
  deleteOutboxEntry,
  findNextOutboxEntry,
  setOutboxRejection,
  type OutboxEntry,
} from '../storage/outboxStorage';

export interface ChangePage<Item> {
  items: Item[];
  cursor: number;
  hasMore: boolean;
}

/** Connects a collection to its pull route and to the state that shows it. */
export interface SyncSource<Item extends SyncedItem = SyncedItem> {
  collection: SyncedCollection<Item>;
  fetchChanges(cursor: number): Promise<ChangePage<Item>>;
  onStored(items: Item[]): void;
}

export interface SyncContext {
  database: Database;
  sources: SyncSource[];
  /** Resolves to the response, which for a collection's item is the server's merged version. */
  sendMutation(mutation: Mutation): Promise<unknown>;
  onRejected(entry: OutboxEntry, rejection: ApiError): void;
}

/** 401 pauses the queue until the next sign-in. 408 and 429 pass with time. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

function findRejection(error: unknown): ApiError | null {
  const apiError = parseApiError(error);
  if (!apiError || apiError.status === null || apiError.status >= 500) return null;
  return TRANSIENT_CLIENT_STATUSES.includes(apiError.status) ? null : apiError;
}

async function acknowledgeEntry(
  { database, sources }: SyncContext,
  entry: OutboxEntry,
  response: unknown,
): Promise<void> {
  const source = sources.find(({ collection }) =>
    entry.key.startsWith(getOutboxKeyPrefix(collection.name)),
  );
  const items = await database.transact(async (orm) => {
    await deleteOutboxEntry(orm, entry);
    return source ? saveRemoteChanges(orm, source.collection, [response as SyncedItem]) : [];
  });
  source?.onStored(items);
}

async function pushEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  try {
    await acknowledgeEntry(context, entry, await context.sendMutation(entry.mutation));
  } catch (error) {
    const rejection = findRejection(error);
    if (!rejection) throw error;
    await context.database.execute((orm) => setOutboxRejection(orm, entry, rejection));
    context.onRejected(entry, rejection);
  }
}

/** Sends the outbox in order. Dead-letters a refused entry, and rejects on a transient failure. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  let entry = await context.database.execute(findNextOutboxEntry);
  while (entry) {
    await pushEntry(context, entry);
    entry = await context.database.execute(findNextOutboxEntry);
  }
}

async function storePage(
  database: Database,
  source: SyncSource,
  page: ChangePage<SyncedItem>,
): Promise<void> {
  const { collection } = source;
  const items = await database.transact(async (orm) => {
    await writeCursor(orm, collection.name, page.cursor);
    return saveRemoteChanges(orm, collection, page.items);
  });
  source.onStored(items);
}

/** Downloads each page while the previous one is being stored. */
async function pullCollection(database: Database, source: SyncSource): Promise<void> {
  const cursor = await database.execute((orm) => readCursor(orm, source.collection.name));
  let page: ChangePage<SyncedItem> | null = await source.fetchChanges(cursor);
  while (page && page.items.length > 0) {
    [page] = await Promise.all([
      page.hasMore ? source.fetchChanges(page.cursor) : null,
      storePage(database, source, page),
    ]);
  }
}

export async function pullChanges({ database, sources }: SyncContext): Promise<void> {
  for (const source of sources) await pullCollection(database, source);
}
