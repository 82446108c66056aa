import { z } from 'zod';

import { createPageSchema } from '../../pagination';
import { countSchema, timestampSchema } from '../../schemas';
import { holeEntrySchema, scoringSetupSchema } from '../rounds/schemas';
import { roundSummarySchema } from '../rounds/summarySchemas';
import { userSummarySchema } from '../users/schemas';

/** A posted round as other users see it. It can be passed to `calculateScorecard`. */
export const postSchema = z
  .object({
    id: z.uuid().describe('The id of the round'),
    author: userSummarySchema,
    postedAt: timestampSchema,
    note: z.string(),
    summary: roundSummarySchema,
    setup: scoringSetupSchema,
    holes: z.array(holeEntrySchema),
    kudosCount: countSchema,
    hasGivenKudos: z.boolean(),
    commentCount: countSchema,
    ownCommentIds: z
      .array(z.uuid())
      .describe("The caller's comments, which `commentCount` includes"),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema, 'PostPage');

export type Post = z.infer<typeof postSchema>;
