import { z } from 'zod';

import { accountSchema } from '../account/schemas';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

export const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/);

export const sessionSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
