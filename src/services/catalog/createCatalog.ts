import { createCatalogReader, type CatalogReader } from '@tap-in/course-catalog';

import { createOrm, type DatabaseService, type SqlConnection } from '../storage/database';

/** Each search scans the 3 MB course table, which SQLite's default page cache of 2 MB can't hold. */
const PAGE_CACHE_KIB = 8192;

async function openConnection(databaseService: DatabaseService): Promise<SqlConnection> {
  const connection = await databaseService.openCatalogDatabase();
  await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`, []);
  return connection;
}

/** Opens the catalog on its first query, so that installing it never delays the first screen. */
export function createCatalog(databaseService: DatabaseService): CatalogReader {
  let connection: Promise<SqlConnection> | null = null;

  function getConnection(): Promise<SqlConnection> {
    connection ??= openConnection(databaseService).catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return createCatalogReader(
    createOrm(async (sql, params) => (await getConnection()).execute(sql, params)),
  );
}
