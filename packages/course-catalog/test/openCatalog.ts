import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { createCatalogReader } from '../format';

/** Opens the contents of a catalog file with the reader that the app uses. */
export function openCatalog(contents: Buffer) {
  const sqlite = new Database(contents);
  return createCatalogReader(
    drizzle(async (sql, parameters) => ({ rows: sqlite.prepare(sql).raw().all(parameters) })),
  );
}
