import type { NumberRange } from '@tap-in/golf-rules';
import { z } from 'zod';

const MAX_TEXT_ID_LENGTH = 400;

/** PostgreSQL can store neither NUL nor the lone surrogate of a truncated emoji. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').toWellFormed())
    .max(maxLength);
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodInt {
  return z.int().min(min).max(max);
}

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);

export const countSchema = z.int().min(0);

export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900', 'year must be 1900 or later');

/** The id of a course, a tee or a course edit, which the server does not interpret. */
export const textIdSchema = createTextSchema(MAX_TEXT_ID_LENGTH).min(1);

export const holeNumberSchema = createIntegerSchema({ min: 1, max: 18 });

export const geoPointSchema = z
  .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
  .meta({ id: 'GeoPoint' });

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const noContentSchema = z.undefined().describe('No content');

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'ErrorBody' });
