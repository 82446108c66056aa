import {
  ADDED_PLAYER_SLOTS,
  LIMITS,
  PLAYER_STATUSES,
  type Group,
  type GroupPlayer,
} from '@tap-in/golf-rules';
import { z } from 'zod';

import { GROUP_MEMBER_STATUSES } from '../../db/schema';
import {
  countSchema,
  createIntegerSchema,
  createTextSchema,
  idParamsSchema,
  timestampSchema,
} from '../../schemas';
import {
  checkCardAndRating,
  holeEntrySchema,
  holeScoreSchema,
  roundSetupSchema,
} from '../rounds/schemas';
import { createChangesSchema } from '../sync/schemas';
import { userSummarySchema } from '../users/schemas';

/** The fields of a round's setup without its refinement, which `pick` does not support. */
const setupFieldsSchema = z.object(roundSetupSchema.shape);
const { handicapIndex, manualCourseHandicap } = setupFieldsSchema.shape;

const slotSchema = createIntegerSchema(ADDED_PLAYER_SLOTS);

const teeSnapshotSchema = setupFieldsSchema
  .pick({ teeId: true, teeName: true, gender: true, card: true, rating: true, slope: true })
  .superRefine(checkCardAndRating)
  .meta({ id: 'TeeSnapshot' });

const guestSchema = z
  .object({
    slot: slotSchema,
    details: z.object({
      name: createTextSchema(LIMITS.nameLength.max),
      courseHandicap: manualCourseHandicap,
      tee: teeSnapshotSchema,
      isRemoved: z.boolean(),
      updatedAt: timestampSchema,
    }),
    holes: z.array(holeScoreSchema).max(18),
  })
  .meta({ id: 'Guest' });

export const groupSchema = z
  .object({
    id: z.uuid(),
    ownerRoundId: z.uuid(),
    guests: z.array(guestSchema).max(LIMITS.groupPlayerCount.max - 1),
  })
  .meta({ id: 'Group' }) satisfies z.ZodType<Group>;

export const groupChangesSchema = createChangesSchema(groupSchema, 'GroupChanges');

const groupPlayerSchema = z
  .object({
    slot: countSchema,
    userId: z.uuid().nullable().describe('null for a guest'),
    name: z.string(),
    status: z.enum(PLAYER_STATUSES),
    setup: teeSnapshotSchema.safeExtend({ handicapIndex, manualCourseHandicap }),
    holes: z.array(holeEntrySchema),
  })
  .meta({ id: 'GroupPlayer' }) satisfies z.ZodType<GroupPlayer>;

export const groupCardSchema = z
  .object({
    etag: z.string().describe('The value of the ETag header, for If-None-Match'),
    players: z.array(groupPlayerSchema),
  })
  .meta({ id: 'GroupCard' });

export const memberParamsSchema = idParamsSchema.extend({ userId: idParamsSchema.shape.id });

export const newInvitationSchema = z.object({ slot: slotSchema, tee: teeSnapshotSchema });

const groupInvitationSchema = setupFieldsSchema
  .pick({ courseId: true, courseName: true, holesPlayed: true, startingHole: true })
  .extend({
    groupId: z.uuid(),
    owner: userSummarySchema,
    tee: teeSnapshotSchema,
    players: z.array(
      groupPlayerSchema.pick({ slot: true, userId: true, name: true, status: true }),
    ),
    startedAt: timestampSchema,
  })
  .meta({ id: 'GroupInvitation' });

export const groupInvitationListSchema = z
  .object({ items: z.array(groupInvitationSchema) })
  .meta({ id: 'GroupInvitationList' });

export const groupMembershipSchema = z.object({
  groupId: z.uuid(),
  status: z.enum(GROUP_MEMBER_STATUSES),
  roundId: z.uuid().nullable(),
});

export type NewInvitation = z.infer<typeof newInvitationSchema>;
export type GroupInvitation = z.infer<typeof groupInvitationSchema>;
