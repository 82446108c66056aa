import { DAY_MS, TRIAL_DAY_COUNT, type Timestamp } from '@tap-in/golf-rules';
import { and, eq, isNull, lte, or } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { users, type User } from '../../db/schema';
import { ApiError } from '../../errors';

/** One conditional update, so that concurrent requests grant one trial. */
export async function startTrial(db: Database, userId: string, now: Timestamp): Promise<User> {
  const [user] = await db
    .update(users)
    .set({ premiumUntil: now + TRIAL_DAY_COUNT * DAY_MS, isTrial: true, isTrialAvailable: false })
    .where(
      and(
        eq(users.id, userId),
        eq(users.isTrialAvailable, true),
        or(isNull(users.premiumUntil), lte(users.premiumUntil, now)),
      ),
    )
    .returning();
  if (!user) {
    throw new ApiError(409, 'trial_unavailable', 'the account has used its trial or is premium');
  }
  return user;
}
