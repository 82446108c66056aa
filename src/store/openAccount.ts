import type { CatalogReader } from '@tap-in/course-catalog';

import { api, type Session } from '@/services/api/api';
import type { Services } from '@/services/services';
import { createDatabase } from '@/services/storage/database';
import { migrateDatabase } from '@/services/storage/migrate';
import { createSyncWorker } from '@/services/sync/syncWorker';

import { createAccountStore, type AppStore } from './createStore';
import { localApi } from './localApi';
import { loadPersistedState, persistSettings } from './persistence';
import { runPull, runPush, settleSyncPass } from './sync/syncSteps';

interface OpenAccountOptions {
  services: Services;
  catalog: CatalogReader;
  session: Session;
  onUnauthorized: () => void;
}

export interface AccountRuntime {
  store: AppStore;
  /** Stops syncing and closes the database. Unsent work stays in it for the next sign-in. */
  close(): Promise<void>;
}

/** Opens an account's database and store. It needs no network. */
export async function openAccount({
  services,
  catalog,
  session,
  onUnauthorized,
}: OpenAccountOptions): Promise<AccountRuntime> {
  const database = createDatabase(
    await services.databaseService.openAccountDatabase(session.account.id),
  );
  await migrateDatabase(database);

  const syncWorker = createSyncWorker({
    push: () => store.dispatch(runPush()),
    pull: () => store.dispatch(runPull()),
    onSettled: (error) => store.dispatch(settleSyncPass(error)),
  });
  const connection = { apiUrl: services.apiUrl, token: session.token };
  const store: AppStore = createAccountStore(
    { services, catalog, database, syncWorker, connection, onUnauthorized },
    await database.execute((orm) => loadPersistedState(orm, session.account)),
  );
  const stopPersisting = persistSettings(store);

  return {
    store,
    async close() {
      syncWorker.stop();
      stopPersisting();
      store.dispatch(api.util.resetApiState());
      store.dispatch(localApi.util.resetApiState());
      await database.close();
    },
  };
}
