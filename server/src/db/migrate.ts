import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { fileURLToPath } from 'node:url';
import { Client } from 'pg';

import { rateLimitCounters } from './schema';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: URL,
): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const db = drizzle({ client });
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: fileURLToPath(migrationsDirectory) });
    // Counting a request must not wait for a WAL flush, and drizzle-kit can't declare this.
    await db.execute(sql`alter table ${rateLimitCounters} set unlogged`);
  } finally {
    await client.end();
  }
}
