import {
  getLeagueScores,
  mergeRounds,
  summarizeRound,
  type Round,
  type Timestamp,
} from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/client';
import { comments, kudos, rounds } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { deleteNotifications } from '../notifications/queries';
import type { SyncedCollection, SyncedRow } from '../sync/queries';
import type { VersionClamp } from '../sync/versionClamp';

function mergeItem(
  incoming: Round,
  stored: Round | null,
  { clampPart, clampHoles }: VersionClamp,
): Round {
  const clamped = {
    ...incoming,
    setup: clampPart('setup', incoming.setup, stored?.setup),
    progress: clampPart('progress', incoming.progress, stored?.progress),
    sharing: clampPart('sharing', incoming.sharing, stored?.sharing),
    holes: clampHoles('holes', incoming.holes, stored?.holes),
  };
  // Merging a new round with itself orders its holes and removes duplicates.
  const round = mergeRounds(stored ?? clamped, clamped);
  if (round.progress.status !== 'deleted') return round;
  return { ...round, holes: [], sharing: { ...round.sharing, note: '' } };
}

function calculatePostedAt({ progress, sharing }: Round): Timestamp | null {
  if (progress.status !== 'finished' || sharing.postedAt === null) return null;
  // `updatedAt` is clamped, so a clock that runs ahead can't keep a post at the top of the feed.
  return Math.min(sharing.postedAt, sharing.updatedAt);
}

/** Adds the columns that are derived from the document. */
export function buildRoundRow(row: SyncedRow<Round>): typeof rounds.$inferSelect {
  const round = row.document;
  const summary = summarizeRound(round);
  const leagueScores = round.progress.status === 'finished' ? getLeagueScores(summary) : null;
  return {
    ...row,
    summary,
    status: round.progress.status,
    visibility: round.sharing.visibility,
    localDate: round.setup.localDate,
    startedAt: round.startedAt,
    postedAt: calculatePostedAt(round),
    leagueGross: leagueScores?.gross ?? null,
    leagueToPar: leagueScores?.toPar ?? null,
    leagueNetToPar: leagueScores?.netToPar ?? null,
  };
}

async function deleteReactions(tx: Database, roundId: string): Promise<void> {
  await tx.delete(kudos).where(eq(kudos.roundId, roundId));
  await tx.delete(comments).where(eq(comments.roundId, roundId));
  // Comment notifications cascade from their comments.
  await deleteNotifications(tx, ['kudos'], { subjectId: roundId });
}

async function upsertRow(tx: Database, syncedRow: SyncedRow<Round>): Promise<void> {
  const row = buildRoundRow(syncedRow);
  const { rowCount } = await tx
    .insert(rounds)
    .values(row)
    .onConflictDoUpdate({ target: rounds.id, set: row, setWhere: eq(rounds.userId, row.userId) });
  // No row is written when the id belongs to another user's round.
  if (rowCount === 0) throw new NotFoundError('round', row.id);
  if (row.status === 'deleted') await deleteReactions(tx, row.id);
}

export const roundCollection: SyncedCollection<Round> = { table: rounds, mergeItem, upsertRow };
