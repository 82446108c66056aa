import BetterSqlite from 'better-sqlite3';

import type { DatabaseService, SqlConnection } from '@/services/storage/database';

export function wrapDatabase(database: BetterSqlite.Database): SqlConnection {
  return {
    async execute(sql, params) {
      const statement = database.prepare(sql);
      if (statement.reader) return [...statement.raw().all(params)] as unknown[][];
      statement.run(params);
      return [];
    },
    // The database stays in memory, as a file stays on disk, so that a test can reopen it.
    close: async () => undefined,
  };
}

/** The databases of one phone, on real SQLite. */
export function createSqliteDatabaseService(): DatabaseService {
  const accountDatabases = new Map<string, BetterSqlite.Database>();
  return {
    async openAccountDatabase(accountId) {
      const database = accountDatabases.get(accountId) ?? new BetterSqlite(':memory:');
      accountDatabases.set(accountId, database);
      return wrapDatabase(database);
    },
    deleteAccountDatabase: async (accountId) => void accountDatabases.delete(accountId),
    openCatalogDatabase: async () =>
      wrapDatabase(new BetterSqlite('output/test-catalog/catalog.db', { readonly: true })),
  };
}
