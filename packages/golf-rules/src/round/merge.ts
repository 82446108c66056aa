import type { Round, RoundProgress, RoundStatus } from './types';
import { selectNewer, type Versioned } from './versioning';

/** A status never gives way to one of lower rank: finished never reverts, and deletion is final. */
const STATUS_RANKS: Record<RoundStatus, number> = { active: 0, saved: 0, finished: 1, deleted: 2 };

export function mergeProgress(first: RoundProgress, second: RoundProgress): RoundProgress {
  const rankDifference = STATUS_RANKS[first.status] - STATUS_RANKS[second.status];
  if (rankDifference === 0) return selectNewer(first, second);
  return rankDifference > 0 ? first : second;
}

export interface VersionedHole extends Versioned {
  holeNumber: number;
}

/** Keeps the newer version of each hole, ordered by hole number. */
export function mergeHoles<Hole extends VersionedHole>(
  first: readonly Hole[],
  second: readonly Hole[],
): Hole[] {
  const holesByNumber = new Map<number, Hole>();
  for (const hole of [...first, ...second]) {
    const existingHole = holesByNumber.get(hole.holeNumber);
    holesByNumber.set(hole.holeNumber, existingHole ? selectNewer(existingHole, hole) : hole);
  }
  return [...holesByNumber.values()].sort((a, b) => a.holeNumber - b.holeNumber);
}

/** Merges two copies of one round. The result does not depend on order or repetition. */
export function mergeRounds(first: Round, second: Round): Round {
  return {
    id: first.id,
    startedAt: Math.min(first.startedAt, second.startedAt),
    setup: selectNewer(first.setup, second.setup),
    progress: mergeProgress(first.progress, second.progress),
    sharing: selectNewer(first.sharing, second.sharing),
    holes: mergeHoles(first.holes, second.holes),
  };
}
