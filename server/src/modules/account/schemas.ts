import { LIMITS, normalizeUsername, USERNAME_PATTERN } from '@tap-in/golf-rules';
import { z } from 'zod';

import { createTextSchema, textIdSchema, timestampSchema } from '../../schemas';
import { entitlementSchema } from '../billing/schemas';

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(LIMITS.usernameLength.min)
  .max(LIMITS.usernameLength.max)
  .regex(USERNAME_PATTERN);

export const accountSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    username: z.string().nullable().describe('null until onboarding'),
    displayName: z.string(),
    isPrivate: z.boolean(),
    homeCourseId: z.string().nullable(),
    createdAt: timestampSchema,
    entitlement: entitlementSchema,
  })
  .meta({ id: 'Account' });

export const accountChangesSchema = z
  .object({
    username: usernameSchema,
    displayName: createTextSchema(LIMITS.nameLength.max)
      .trim()
      .describe('Defaults to the username when empty'),
    isPrivate: z.boolean(),
    homeCourseId: textIdSchema.nullable(),
  })
  .partial();

export const usernameAvailabilitySchema = z
  .object({ username: z.string(), isAvailable: z.boolean() })
  .meta({ id: 'UsernameAvailability' });

export type Account = z.infer<typeof accountSchema>;
export type AccountChanges = z.infer<typeof accountChangesSchema>;
