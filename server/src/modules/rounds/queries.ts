import {
  FREE_ARCHIVE_ROUND_COUNT,
  type Round,
  type RoundSummary,
  type Timestamp,
} from '@tap-in/golf-rules';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { rounds, type User } from '../../db/schema';
import { NotFoundError, PremiumRequiredError } from '../../errors';
import { buildPage, createKeyset, type Page, type PageQuery } from '../../pagination';
import { getEntitlement } from '../billing/entitlement';

/** The order of `compareRoundsByDate`. */
const ARCHIVE_COLUMNS = [rounds.localDate, rounds.startedAt, rounds.id];

export function isFinishedRoundOf(userId: string): SQL {
  return sql`(${rounds.userId} = ${userId} and ${rounds.status} = 'finished')`;
}

/** The round's summary has all of these values. */
export function matchesSummary(values: Partial<RoundSummary>): SQL {
  return sql`${rounds.summary} @> ${JSON.stringify(values)}`;
}

/** False for a free user's own finished rounds past the free archive, and true for all others. */
export function isRoundUnlocked(user: User, now: Timestamp): SQL<boolean> {
  if (getEntitlement(user, now).isPremium) return sql`true`;

  const isArchived = isFinishedRoundOf(user.id);
  return sql`(not ${isArchived} or ${rounds.id} in (
    select ${rounds.id} from ${rounds} where ${isArchived}
    order by ${sql.join(ARCHIVE_COLUMNS.map(desc), sql`, `)} limit ${FREE_ARCHIVE_ROUND_COUNT}
  ))`;
}

export function assertUnlocked({ isUnlocked }: { isUnlocked: boolean }): void {
  if (!isUnlocked) {
    throw new PremiumRequiredError(`reading a round past the newest ${FREE_ARCHIVE_ROUND_COUNT}`);
  }
}

/** A page ends at the last unlocked round, and the page after it throws 402. */
export async function listOwnRounds(
  db: Database,
  user: User,
  pageQuery: PageQuery,
  now: Timestamp,
): Promise<Page<RoundSummary>> {
  const keyset = createKeyset(ARCHIVE_COLUMNS, pageQuery);
  const rows = await db
    .select({
      summary: rounds.summary,
      isUnlocked: isRoundUnlocked(user, now),
      cursor: keyset.cursor,
    })
    .from(rounds)
    .where(and(isFinishedRoundOf(user.id), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  if (rows[0]) assertUnlocked(rows[0]);

  const unlockedCount = rows.filter((row) => row.isUnlocked).length;
  const page = buildPage(rows, Math.min(pageQuery.limit, unlockedCount));
  return { ...page, items: page.items.map((row) => row.summary) };
}

export async function getOwnRound(
  db: Database,
  user: User,
  roundId: string,
  now: Timestamp,
): Promise<Round> {
  const [row] = await db
    .select({ document: rounds.document, isUnlocked: isRoundUnlocked(user, now) })
    .from(rounds)
    .where(and(eq(rounds.id, roundId), eq(rounds.userId, user.id), ne(rounds.status, 'deleted')));
  if (!row) throw new NotFoundError('round', roundId);
  assertUnlocked(row);
  return row.document;
}
