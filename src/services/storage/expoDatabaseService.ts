import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from './database';
import catalogAssetId from '../../../assets/catalog.db';
import catalogManifest from '../../../assets/catalog.json';

const CATALOG_FILE_NAME = 'catalog.db';
const CATALOG_VERSION_KEY = 'catalogVersion';

interface KeyValueStore {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
  removeItem(key: string): void | Promise<void>;
}

function getAccountFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

async function openConnection(fileName: string, directory?: string): Promise<SqlConnection> {
  // By default two opens of a file share one native handle, which Android frees as soon as either
  // JavaScript object is garbage-collected.
  const database = await openDatabaseAsync(fileName, { useNewConnection: true }, directory);
  return {
    async execute(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing rethrows a failed step under another message, which would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}

/**
 * `versionStore` records which catalog is installed. `catalogDirectory` may be one that the system
 * purges, because a missing catalog is installed again.
 */
export function createExpoDatabaseService(
  versionStore: KeyValueStore,
  catalogDirectory?: string,
): DatabaseService {
  async function openInstalledCatalog(): Promise<SqlConnection | null> {
    if ((await versionStore.getItem(CATALOG_VERSION_KEY)) !== catalogManifest.version) return null;

    // Opening a missing file creates an empty database.
    const connection = await openConnection(CATALOG_FILE_NAME, catalogDirectory);
    const schemaRows = await connection.execute('SELECT 1 FROM sqlite_master LIMIT 1', []);
    if (schemaRows.length > 0) return connection;
    await connection.close();
    return null;
  }

  async function installCatalog(): Promise<SqlConnection> {
    // No version is recorded during the copy, so an interrupted copy is repeated.
    await versionStore.removeItem(CATALOG_VERSION_KEY);
    await importDatabaseFromAssetAsync(
      CATALOG_FILE_NAME,
      { assetId: catalogAssetId, forceOverwrite: true },
      catalogDirectory,
    );
    await versionStore.setItem(CATALOG_VERSION_KEY, catalogManifest.version);
    return openConnection(CATALOG_FILE_NAME, catalogDirectory);
  }

  return {
    openAccountDatabase: (accountId) => openConnection(getAccountFileName(accountId)),
    deleteAccountDatabase: (accountId) => deleteDatabaseAsync(getAccountFileName(accountId)),
    openCatalogDatabase: async () => (await openInstalledCatalog()) ?? installCatalog(),
  };
}
