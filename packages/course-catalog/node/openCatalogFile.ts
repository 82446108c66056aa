import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createCatalogReader, type CatalogReader } from '../format';

/** Reads a built catalog in Node, through the same reader as the app. */
export function openCatalogFile(
  pathOrContents: string | Buffer,
): CatalogReader & { close(): void } {
  const sqlite = new Sqlite(pathOrContents, { readonly: true });
  const db = drizzle(async (sql, parameters) => ({
    rows: sqlite.prepare(sql).raw().all(parameters),
  }));
  return { ...createCatalogReader(db), close: () => sqlite.close() };
}
