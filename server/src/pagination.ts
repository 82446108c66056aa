import { desc, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { ApiError } from './errors';
import { localDateSchema } from './schemas';

export const PAGE_SIZE = { default: 20, max: 50 };

const CURSOR_SEPARATOR = '_';

/** By SQL type. PostgreSQL raises an error for a value that it can't cast. */
const CURSOR_VALUE_SCHEMAS: Record<string, z.ZodType> = {
  bigint: z.string().regex(/^\d{1,16}$/),
  date: localDateSchema,
  uuid: z.uuid(),
};

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional().describe('`nextCursor` of the previous page'),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.default),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: string | null;
}

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
  id: string,
): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** The clauses of a query for one page. The query must select `cursor`. */
interface Keyset {
  cursor: SQL<string>;
  condition: SQL | undefined;
  order: SQL[];
  limit: number;
}

function buildCursorCondition(columns: Column[], cursor: string): SQL {
  const values = cursor.split(CURSOR_SEPARATOR);
  const isValid =
    values.length === columns.length &&
    columns.every(
      (column, index) =>
        CURSOR_VALUE_SCHEMAS[column.getSQLType()]?.safeParse(values[index]).success,
    );
  if (!isValid) throw new ApiError(400, 'invalid_request', 'cursor is not from this list');
  return sql`${columns} < ${values}`;
}

/** Keyset pagination in descending order of `columns`, whose values must be unique together. */
export function createKeyset(columns: Column[], { cursor, limit }: PageQuery): Keyset {
  return {
    cursor: sql`concat_ws(${CURSOR_SEPARATOR}, ${sql.join(columns, sql`, `)})`.mapWith(String),
    condition: cursor ? buildCursorCondition(columns, cursor) : undefined,
    order: columns.map(desc),
    // The extra row shows whether another page follows.
    limit: limit + 1,
  };
}

/** The first `itemCount` rows, with a cursor if `rows` holds more. */
export function buildPage<Row extends { cursor: string }>(
  rows: Row[],
  itemCount: number,
): Page<Row> {
  const items = rows.slice(0, itemCount);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > itemCount ? lastItem.cursor : null };
}
