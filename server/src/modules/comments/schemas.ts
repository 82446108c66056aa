import { LIMITS } from '@tap-in/golf-rules';
import { z } from 'zod';

import { createPageSchema } from '../../pagination';
import { createTextSchema, timestampSchema } from '../../schemas';
import { userSummarySchema } from '../users/schemas';

export const newCommentSchema = z.object({
  roundId: z.uuid(),
  text: createTextSchema(LIMITS.commentLength.max).trim().min(1),
});

export const commentSchema = z
  .object({
    id: z.uuid(),
    roundId: z.uuid(),
    author: userSummarySchema,
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Comment' });

export const commentPageSchema = createPageSchema(commentSchema, 'CommentPage');

export type NewComment = z.infer<typeof newCommentSchema> & { id: string };
export type Comment = z.infer<typeof commentSchema>;
