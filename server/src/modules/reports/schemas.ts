import { LIMITS } from '@tap-in/golf-rules';
import { z } from 'zod';

import { REPORT_REASONS } from '../../db/schema';
import { createTextSchema } from '../../schemas';

export const newReportSchema = z.object({
  subjectType: z.enum(['user', 'comment']),
  subjectId: z.uuid(),
  reason: z.enum(REPORT_REASONS),
  details: createTextSchema(LIMITS.noteLength.max).trim().default(''),
});

export type NewReport = z.infer<typeof newReportSchema> & { id: string };
