import { Mutex } from 'async-mutex';

import type { DatabaseService } from '@/services/storage/database';
import { createExpoDatabaseService } from '@/services/storage/expoDatabaseService';

/** SQLite in a browser holds six files, which include the catalog and the journals. */
const MAX_ACCOUNT_COUNT = 3;
const RECENT_ACCOUNTS_KEY = 'recentAccountIds';

const expoDatabaseService = createExpoDatabaseService(globalThis.localStorage);

async function evictOldAccounts(currentAccountId: string): Promise<void> {
  const storedIds: string[] = JSON.parse(localStorage.getItem(RECENT_ACCOUNTS_KEY) ?? '[]');
  const accountIds = [...new Set([currentAccountId, ...storedIds])];
  localStorage.setItem(RECENT_ACCOUNTS_KEY, JSON.stringify(accountIds.slice(0, MAX_ACCOUNT_COUNT)));
  for (const accountId of accountIds.slice(MAX_ACCOUNT_COUNT)) {
    await expoDatabaseService.deleteAccountDatabase(accountId);
  }
}

/** The SQLite worker fails when two files open at once. */
const openMutex = new Mutex();

export const browserDatabaseService: DatabaseService = {
  ...expoDatabaseService,
  openCatalogDatabase: () => openMutex.runExclusive(expoDatabaseService.openCatalogDatabase),
  openAccountDatabase: (accountId) =>
    openMutex.runExclusive(async () => {
      await evictOldAccounts(accountId);
      return expoDatabaseService.openAccountDatabase(accountId);
    }),
};
