import { INVITE_CODE_LENGTH, LEAGUE_ROLES, LIMITS, normalizeInviteCode } from '@tap-in/golf-rules';
import { z } from 'zod';

import {
  countSchema,
  createTextSchema,
  idParamsSchema,
  localDateSchema,
  timestampSchema,
} from '../../schemas';
import { userSummarySchema } from '../users/schemas';

const roleSchema = z.enum(LEAGUE_ROLES);

export const leagueSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isPrivate: z.boolean(),
    createdAt: timestampSchema,
    memberCount: countSchema,
    role: roleSchema.describe("The caller's role"),
    isSharingFollowerScores: z
      .boolean()
      .describe(
        "Whether members see the caller's followers-only scores while the league is private",
      ),
    requestCount: countSchema.describe('0 unless the caller is an admin'),
    inviteCode: z.string().nullable().describe('null unless the caller is a member'),
  })
  .meta({ id: 'League' });

export const leagueListSchema = z.object({ items: z.array(leagueSchema) });

export const leagueSettingsSchema = z.object({
  name: createTextSchema(LIMITS.nameLength.max).trim().min(1),
  isPrivate: z.boolean(),
});

export const leagueSearchQuerySchema = z.object({
  query: createTextSchema(LIMITS.nameLength.max).trim().default(''),
});

export const invitationSchema = z.object({
  inviteCode: createTextSchema(LIMITS.nameLength.max)
    .overwrite(normalizeInviteCode)
    .refine(
      (code) => code.length === INVITE_CODE_LENGTH,
      `must have ${INVITE_CODE_LENGTH} characters`,
    ),
});

export const memberParamsSchema = idParamsSchema.extend({ userId: z.uuid().toLowerCase() });

export const memberChangeSchema = z.object({ role: z.enum(['member', 'admin']) });

const memberSchema = z
  .object({ user: userSummarySchema, role: roleSchema })
  .meta({ id: 'LeagueMember' });

export const memberListSchema = z.object({ items: z.array(memberSchema) });

const bestScoreSchema = z
  .object({
    strokes: z.int(),
    toPar: z.int(),
    round: z
      .object({ id: z.uuid(), courseName: z.string(), localDate: localDateSchema })
      .nullable()
      .describe('null when the caller may see only the figures'),
  })
  .meta({ id: 'LeagueBestScore' });

const memberScoresSchema = z
  .object({
    user: userSummarySchema,
    gross: bestScoreSchema.nullable(),
    net: bestScoreSchema.nullable(),
    recentAverage: z.number().nullable().describe('Mean gross of the last 30 days, rounded to 0.1'),
    recentRoundCount: countSchema,
  })
  .meta({ id: 'LeagueMemberScores' });

export const memberScoresListSchema = z.object({ items: z.array(memberScoresSchema) });

export type League = z.infer<typeof leagueSchema>;
export type LeagueSettings = z.infer<typeof leagueSettingsSchema>;
export type LeagueMember = z.infer<typeof memberSchema>;
export type BestScore = z.infer<typeof bestScoreSchema>;
export type MemberScores = z.infer<typeof memberScoresSchema>;
