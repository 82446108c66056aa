import type { Timestamp } from '@tap-in/golf-rules';
import { lte } from 'drizzle-orm';

import type { Database } from './client';
import { emailCodes, rateLimitCounters } from './schema';

/** Only reclaims space: queries already ignore expired rows. */
export async function deleteExpiredRows(db: Database, now: Timestamp): Promise<void> {
  for (const table of [emailCodes, rateLimitCounters]) {
    await db.delete(table).where(lte(table.expiresAt, now));
  }
}
