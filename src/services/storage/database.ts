import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

export type SqlValue = string | number | null | Uint8Array;

/** An open SQLite file. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays. */
  execute(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Each account has a file of its own, so one never sees or uploads another's rows. */
  openAccountDatabase(accountId: string): Promise<SqlConnection>;
  /** The account's connection must be closed. */
  deleteAccountDatabase(accountId: string): Promise<void>;
  openCatalogDatabase(): Promise<SqlConnection>;
}

export type Orm = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

/** Runs one operation at a time, because overlapping transactions on one connection are not isolated. */
export interface Database {
  execute<Result>(operation: (orm: Orm) => PromiseLike<Result>): Promise<Result>;
  transact<Result>(operation: (orm: Orm) => Promise<Result>): Promise<Result>;
  /** Waits for the queued operations. Idempotent. */
  close(): Promise<void>;
}

export function createOrm(execute: SqlConnection['execute']): SqliteRemoteDatabase {
  return drizzle(async (sql, params, method) => {
    const rows = await execute(sql, params);
    // For `get`, drizzle expects the first row, or `undefined` when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

export function createDatabase(connection: SqlConnection): Database {
  const orm = createOrm(connection.execute);
  const mutex = new Mutex();
  let closing: Promise<void> | undefined;
  return {
    execute: (operation) => mutex.runExclusive(async () => operation(orm)),
    transact: (operation) => mutex.runExclusive(() => orm.transaction(operation)),
    close: () => (closing ??= mutex.runExclusive(connection.close)),
  };
}
