import type { Database } from './client';

type PlaceholderValues = Record<string, unknown>;

interface PreparedStatement<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/** A Drizzle query, which can be awaited or prepared. */
export interface Query<Result> extends PromiseLike<Result> {
  prepare(name: string): PreparedStatement<Result>;
}

/**
 * Defines a prepared statement, which Drizzle builds once and PostgreSQL plans once per connection.
 * For this server's frequent queries, those two steps take longer than execution does.
 */
export function defineStatement<Result>(
  name: string,
  buildQuery: (db: Database) => Query<Result>,
): (db: Database, values: PlaceholderValues) => Promise<Result> {
  const statements = new WeakMap<Database, PreparedStatement<Result>>();

  return (db, values) => {
    const statement = statements.get(db) ?? buildQuery(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
