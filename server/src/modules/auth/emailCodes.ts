import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@tap-in/golf-rules';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';

import { emailCodes } from '../../db/schema';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Email } from '../../mailer';
import { MINUTE_MS } from '../../time';

const MAX_ATTEMPT_COUNT = 5;

/** Keyed, because a plain hash of six digits can be reversed by enumeration. */
function hashCode(authSecret: string, email: string, code: string): string {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest('hex');
}

/** Replaces any earlier code of `email`, and returns the new one. */
export async function createEmailCode(
  { db, clock, authSecret }: AppDependencies,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const row = {
    email,
    codeHash: hashCode(authSecret, email, code),
    attemptCount: 0,
    expiresAt: clock.now() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await db
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.email, set: row });
  return code;
}

export function composeCodeEmail(to: string, code: string): Email {
  return {
    to,
    subject: `${code} is your Tap-In code`,
    text: [
      `Enter ${code} in Tap-In to sign in.`,
      `The code works once, for the next ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Throws 400 unless `code` is the current code of `email`. A code is accepted once. */
export async function consumeEmailCode(
  { db, clock, authSecret }: AppDependencies,
  email: string,
  code: string,
): Promise<void> {
  // The attempt is counted before the comparison, so concurrent guesses can't exceed the limit.
  const [attempt] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.email, email),
        gt(emailCodes.expiresAt, clock.now()),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
      ),
    )
    .returning();
  if (!attempt) {
    throw new ApiError(
      400,
      'code_expired',
      `code is expired, used, or past ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }

  const [match] = await db
    .delete(emailCodes)
    .where(
      and(eq(emailCodes.email, email), eq(emailCodes.codeHash, hashCode(authSecret, email, code))),
    )
    .returning();
  if (!match) throw new ApiError(400, 'invalid_code', 'code does not match the last one sent');
}
