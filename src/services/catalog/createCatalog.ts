import { createCatalogReader, type CatalogReader } from '@tap-in/course-catalog';

import { createOrm, type DatabaseService, type SqlConnection } from '../storage/database';

/** Opens the catalog on its first query, so that installing it never delays the first screen. */
export function createCatalog(databaseService: DatabaseService): CatalogReader {
  let connection: Promise<SqlConnection> | null = null;

  function getConnection(): Promise<SqlConnection> {
    connection ??= databaseService.openCatalogDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return createCatalogReader(
    createOrm(async (sql, params) => (await getConnection()).execute(sql, params)),
  );
}
