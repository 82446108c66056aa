import { z } from 'zod';

import { IDENTITY_PROVIDER_IDS, REPORT_REASONS } from '../../db/schema';
import { timestampSchema } from '../../schemas';
import { accountSchema } from '../account/schemas';
import { commentSchema } from '../comments/schemas';
import { courseEditSchema } from '../courseEdits/schemas';
import { groupMembershipSchema, groupSchema } from '../groups/schemas';
import { leagueSchema } from '../leagues/schemas';
import { notificationSchema } from '../notifications/schemas';
import { practiceSessionSchema } from '../practice/schemas';
import { roundSchema } from '../rounds/schemas';
import { userListingSchema } from '../users/schemas';

export const accountExportSchema = z
  .object({
    exportedAt: timestampSchema,
    account: accountSchema,
    identities: z.array(z.object({ provider: z.enum(IDENTITY_PROVIDER_IDS), subject: z.string() })),
    rounds: z.array(roundSchema),
    practiceSessions: z.array(practiceSessionSchema),
    courseEdits: z.array(courseEditSchema),
    groups: z.array(groupSchema).describe('The groups that the user owns, with their guests'),
    groupMemberships: z.array(groupMembershipSchema),
    leagues: z.array(leagueSchema),
    following: z.array(userListingSchema).describe('Pending requests included'),
    followers: z.array(userListingSchema).describe('Pending requests included'),
    blockedUsers: z.array(userListingSchema),
    kudos: z.array(z.object({ roundId: z.uuid(), createdAt: timestampSchema })),
    comments: z.array(commentSchema.omit({ author: true })),
    notifications: z.array(notificationSchema),
    reports: z.array(
      z.object({
        id: z.uuid(),
        reportedUserId: z.uuid(),
        commentId: z.uuid().nullable(),
        reason: z.enum(REPORT_REASONS),
        details: z.string(),
        createdAt: timestampSchema,
      }),
    ),
  })
  .meta({ id: 'AccountExport' });

export type AccountExport = z.infer<typeof accountExportSchema>;
