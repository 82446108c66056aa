import { sql } from 'drizzle-orm';

import type { Database } from './database';
import migrations from './migrations/statements.json';

/** Applies each pending migration in a transaction. SQLite's `user_version` is the format version. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.execute((orm) => orm.values<[number]>(sql`PRAGMA user_version`));
  const formatVersion = row?.[0] ?? 0;

  for (const [index, statements] of migrations.entries()) {
    if (index < formatVersion) continue;
    await database.transact(async (orm) => {
      for (const statement of statements) await orm.run(sql.raw(statement));
      await orm.run(sql.raw(`PRAGMA user_version = ${index + 1}`));
    });
  }
}
