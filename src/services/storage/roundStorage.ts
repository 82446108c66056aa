import { isPresent, summarizeRound, type Round, type RoundSummary } from '@tap-in/golf-rules';
import { and, desc, eq, inArray, or, type SQL } from 'drizzle-orm';

import type { Orm } from './database';
import { rounds } from './schema';

const NO_LIMIT = -1;

async function selectRounds(
  orm: Orm,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<Round[]> {
  const rows = await orm
    .select({ document: rounds.document })
    .from(rounds)
    .where(condition)
    .orderBy(desc(rounds.localDate), desc(rounds.startedAt))
    .limit(limit);
  return rows.map(({ document }) => document);
}

export function readRounds(orm: Orm, ids: string[]): Promise<Round[]> {
  return selectRounds(orm, inArray(rounds.id, ids));
}

export function listOpenRounds(orm: Orm): Promise<Round[]> {
  return selectRounds(orm, inArray(rounds.status, ['active', 'saved']));
}

export interface FinishedRoundFilter {
  /** Also matches a round that has this course as its second nine. */
  courseId?: string;
  limit?: number;
}

/** Newest first. */
export function listFinishedRounds(
  orm: Orm,
  { courseId, limit }: FinishedRoundFilter,
): Promise<Round[]> {
  const courseCondition =
    courseId === undefined
      ? undefined
      : or(eq(rounds.firstCourseId, courseId), eq(rounds.lastCourseId, courseId));
  return selectRounds(orm, and(eq(rounds.status, 'finished'), courseCondition), limit);
}

export async function listRoundSummaries(orm: Orm): Promise<RoundSummary[]> {
  const rows = await orm
    .select({ summary: rounds.summary })
    .from(rounds)
    .where(eq(rounds.status, 'finished'));
  return rows.map(({ summary }) => summary).filter(isPresent);
}

function convertToRow(round: Round): typeof rounds.$inferInsert {
  const { setup, progress } = round;
  return {
    id: round.id,
    status: progress.status,
    localDate: setup.localDate,
    startedAt: round.startedAt,
    firstCourseId: setup.card.at(0)?.courseId ?? setup.courseId,
    lastCourseId: setup.card.at(-1)?.courseId ?? setup.courseId,
    summary: progress.status === 'finished' ? summarizeRound(round) : null,
    document: round,
  };
}

/** Call it inside a transaction. */
export async function writeRounds(orm: Orm, items: Round[]): Promise<void> {
  await orm.delete(rounds).where(
    inArray(
      rounds.id,
      items.map(({ id }) => id),
    ),
  );
  await orm.insert(rounds).values(items.map(convertToRow));
}
