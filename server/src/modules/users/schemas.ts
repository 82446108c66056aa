import { LIMITS, normalizeUsername } from '@tap-in/golf-rules';
import { z } from 'zod';

import { FOLLOW_STATUSES } from '../../db/schema';
import { createPageSchema } from '../../pagination';
import { countSchema, createTextSchema, timestampSchema } from '../../schemas';

const followStatusSchema = z.enum(['none', ...FOLLOW_STATUSES]).meta({ id: 'FollowStatus' });

export const userSummarySchema = z
  .object({ id: z.uuid(), username: z.string(), displayName: z.string() })
  .meta({ id: 'UserSummary' });

/** What anyone who is not blocked may see of an account, private or not. */
export const userListingSchema = userSummarySchema
  .extend({
    isPrivate: z.boolean(),
    /** Whether the caller follows this user. */
    followStatus: followStatusSchema,
    /** Whether this user follows the caller. */
    followerStatus: followStatusSchema,
  })
  .meta({ id: 'UserListing' });

export const userPageSchema = createPageSchema(userListingSchema, 'UserPage');

export const profileSchema = userListingSchema
  .extend({
    homeCourseId: z.string().nullable(),
    createdAt: timestampSchema,
    handicapIndex: z.number().nullable(),
    followerCount: countSchema,
    followingCount: countSchema,
    roundCount: countSchema.describe('Finished rounds that the caller may see'),
    courseCount: countSchema,
    bestGross: z
      .int()
      .nullable()
      .describe('Of the complete 18-hole rounds that the caller may see'),
    averageGross: z.number().nullable(),
  })
  .meta({ id: 'Profile' });

export const userSearchQuerySchema = z.object({
  query: createTextSchema(LIMITS.nameLength.max).overwrite(normalizeUsername),
});

export type FollowStatus = z.infer<typeof followStatusSchema>;
export type UserListing = z.infer<typeof userListingSchema>;
export type Profile = z.infer<typeof profileSchema>;
