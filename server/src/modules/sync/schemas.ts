import { z } from 'zod';

import { ApiError } from '../../errors';
import { countSchema } from '../../schemas';

export interface Changes<Item> {
  items: Item[];
  cursor: number;
  hasMore: boolean;
}

export const changesQuerySchema = z.object({
  cursor: z.coerce.number<number>().int().min(0).default(0),
});

export function createChangesSchema<Item>(
  itemSchema: z.ZodType<Item>,
  id: string,
): z.ZodType<Changes<Item>> {
  return z
    .object({ items: z.array(itemSchema), cursor: countSchema, hasMore: z.boolean() })
    .meta({ id });
}

export function assertMatchingIds(params: { id: string }, body: { id: string }): void {
  if (params.id !== body.id.toLowerCase()) {
    throw new ApiError(400, 'invalid_request', `body.id must be ${params.id}, received ${body.id}`);
  }
}
