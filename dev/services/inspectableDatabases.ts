import type { DatabaseService, SqlConnection } from '@/services/storage/database';

export interface InspectableDatabases extends DatabaseService {
  getAccountConnection(): SqlConnection | null;
}

/**
 * Shares the app's account connection with the dev menu. In a browser, a second connection to the
 * same file stays cached after the app closes it, and breaks the account's next sign-in.
 */
export function createInspectableDatabases(databases: DatabaseService): InspectableDatabases {
  let accountConnection: SqlConnection | null = null;
  return {
    ...databases,
    getAccountConnection: () => accountConnection,
    async openAccountDatabase(accountId) {
      accountConnection = await databases.openAccountDatabase(accountId);
      return accountConnection;
    },
  };
}
