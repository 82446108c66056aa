import type { Group } from '@tap-in/golf-rules';
import { inArray, sql } from 'drizzle-orm';

import type { Orm } from './database';
import { groups } from './schema';

export async function readGroups(orm: Orm, ids: string[]): Promise<Group[]> {
  const rows = await orm.select().from(groups).where(inArray(groups.id, ids));
  return rows.map(({ document }) => document);
}

export async function listGroups(orm: Orm): Promise<Group[]> {
  return (await orm.select().from(groups)).map(({ document }) => document);
}

export async function writeGroups(orm: Orm, documents: Group[]): Promise<void> {
  await orm
    .insert(groups)
    .values(documents.map((document) => ({ id: document.id, document })))
    .onConflictDoUpdate({ target: groups.id, set: { document: sql`excluded.document` } });
}
