import { Client, escapeIdentifier } from 'pg';

import { migrateDatabase } from '../src/db/migrate';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/tap_in_dev';

/** The URL of another database on the server of `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Connects to the maintenance database, from which other databases are created and dropped. */
export async function runAsAdministrator(
  runStatements: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Can't connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}): start it, or set DATABASE_URL to a running server.`,
    );
  });
  try {
    await runStatements(client);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
  await migrateDatabase(databaseUrl, new URL('../migrations', import.meta.url));
}
