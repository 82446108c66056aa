import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from './database';
import catalogAssetId from '../../../assets/catalog.db';
import catalogManifest from '../../../assets/catalog.json';

const CATALOG_FILE_NAME = 'catalog.db';
const CATALOG_VERSION_KEY = 'catalogVersion';

interface KeyValueStore {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

function getAccountFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

async function openConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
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

/** `versionStore` records which catalog is installed. */
export function createExpoDatabaseService(versionStore: KeyValueStore): DatabaseService {
  return {
    openAccountDatabase: (accountId) => openConnection(getAccountFileName(accountId)),
    deleteAccountDatabase: (accountId) => deleteDatabaseAsync(getAccountFileName(accountId)),

    async openCatalogDatabase() {
      // The version is recorded after the copy, so an interrupted copy is repeated.
      if ((await versionStore.getItem(CATALOG_VERSION_KEY)) !== catalogManifest.version) {
        await importDatabaseFromAssetAsync(CATALOG_FILE_NAME, {
          assetId: catalogAssetId,
          forceOverwrite: true,
        });
        await versionStore.setItem(CATALOG_VERSION_KEY, catalogManifest.version);
      }
      return openConnection(CATALOG_FILE_NAME);
    },
  };
}
