import { EMAIL_CODE_LENGTH, LIMITS } from '@tap-in/golf-rules';
import { z } from 'zod';

import { accountSchema } from '../account/schemas';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength.max, { abort: true })
  .check(z.email());

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
