import { z } from 'zod';

import { timestampSchema } from '../../schemas';

export const entitlementSchema = z
  .object({
    isPremium: z.boolean(),
    premiumUntil: timestampSchema.nullable(),
    isTrial: z.boolean().describe('The current or last premium period is the trial'),
    isTrialAvailable: z.boolean(),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;
