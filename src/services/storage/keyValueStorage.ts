import { eq, sql } from 'drizzle-orm';

import type { Orm } from './database';
import { offlineCopies, settings } from './schema';

interface KeyValueStorage {
  /** Resolves to `undefined` for a missing key. */
  readValue(orm: Orm, key: string): Promise<unknown>;
  writeValue(orm: Orm, key: string, value: unknown): Promise<void>;
  deleteValue(orm: Orm, key: string): Promise<void>;
  deleteValues(orm: Orm, keyPrefix: string): Promise<void>;
}

function createKeyValueStorage(table: typeof settings | typeof offlineCopies): KeyValueStorage {
  return {
    async readValue(orm, key) {
      const [row] = await orm.select({ value: table.value }).from(table).where(eq(table.key, key));
      return row?.value;
    },
    async writeValue(orm, key, value) {
      await orm
        .insert(table)
        .values({ key, value })
        .onConflictDoUpdate({ target: table.key, set: { value } });
    },
    async deleteValue(orm, key) {
      await orm.delete(table).where(eq(table.key, key));
    },
    async deleteValues(orm, keyPrefix) {
      await orm.delete(table).where(sql`instr(${table.key}, ${keyPrefix}) = 1`);
    },
  };
}

export const settingsStorage = createKeyValueStorage(settings);
export const offlineCopyStorage = createKeyValueStorage(offlineCopies);
