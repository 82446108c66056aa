import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { DatabaseError, Pool, type PoolConfig } from 'pg';

const CASING = 'snake_case';
const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 15_000;

/** The pool or a transaction. Query functions accept either. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = Database & { $client: Pool };

/**
 * A lost connection emits `error`, which ends the process unless it has a listener. The query in
 * progress rejects with the same error, and the pool opens a new connection on demand.
 */
function ignoreConnectionError(): void {}

/** Connects lazily, at the first query. */
export function openDatabase(config: PoolConfig): PooledDatabase {
  const pool = new Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // JIT compilation takes longer than any of this server's queries.
    options: '-c jit=off',
    ...config,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  // Drizzle's own pooled transaction never releases a connection whose BEGIN failed, so each
  // PostgreSQL restart would shrink the pool.
  const transaction: Database['transaction'] = async (...transactionArguments) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(...transactionArguments);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle({ client: pool, casing: CASING }), { transaction });
}

export function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === '23505'
  );
}

/** The result of a statement that always returns a row, such as an upsert. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('expected 1 row, received 0');
  return row;
}
