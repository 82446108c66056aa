import { LIMITS, PRACTICE_TYPES, type PracticeSession } from '@tap-in/golf-rules';
import { z } from 'zod';

import {
  countSchema,
  createIntegerSchema,
  createTextSchema,
  localDateSchema,
  timestampSchema,
} from '../../schemas';
import { noteSchema, snapshotNameSchema } from '../rounds/schemas';
import { createChangesSchema } from '../sync/schemas';

export const practiceSessionSchema = z
  .object({
    id: z.uuid(),
    type: z.enum(PRACTICE_TYPES),
    drill: createTextSchema(LIMITS.nameLength.max),
    attempts: createIntegerSchema(LIMITS.practiceAttempts),
    successes: countSchema,
    puttDistanceFt: createIntegerSchema(LIMITS.puttDistanceFt).nullable(),
    note: noteSchema,
    courseName: snapshotNameSchema.nullable(),
    localDate: localDateSchema,
    createdAt: timestampSchema,
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .superRefine(({ attempts, successes }, context) => {
    if (successes > attempts) {
      context.addIssue(`successes must be between 0 and ${attempts}, received ${successes}`);
    }
  })
  .meta({ id: 'PracticeSession' }) satisfies z.ZodType<PracticeSession>;

export const practiceChangesSchema = createChangesSchema(practiceSessionSchema, 'PracticeChanges');
