import type { CatalogReader } from '@tap-in/course-catalog';

import type { ApiContext } from '@/services/api/baseApi';
import type { Services } from '@/services/services';
import type { Database } from '@/services/storage/database';
import type { SyncWorker } from '@/services/sync/syncWorker';

/** The extra argument of every thunk. It belongs to one signed-in account. */
export interface AccountContext extends ApiContext {
  services: Services;
  database: Database;
  catalog: CatalogReader;
  syncWorker: SyncWorker;
}
