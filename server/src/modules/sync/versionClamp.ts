import {
  calculateEditTimestamp,
  type Timestamp,
  type Versioned,
  type VersionedHole,
} from '@tap-in/golf-rules';

import type { ClampLog } from '../../db/schema';

/** About 25 edits of every hole. Without a maximum, each write could enlarge the item's row. */
export const MAX_CLAMP_LOG_SIZE = 500;

/** Limits the timestamps of a device whose clock is ahead, for one write of one item. */
export interface VersionClamp {
  /** `partName` identifies the separately merged part within the item. */
  clampPart<Part extends Versioned>(
    partName: string,
    incoming: Part,
    stored: Versioned | null | undefined,
  ): Part;
  clampHoles<Hole extends VersionedHole>(
    partName: string,
    incoming: readonly Hole[],
    stored: readonly Hole[] | undefined,
  ): Hole[];
  /** Store it with the item, and pass it to the next write. */
  clampLog: ClampLog;
}

/**
 * A future timestamp becomes `now`, yet still supersedes the stored version, so two quick edits keep
 * their order. A resent version gets its logged timestamp again, so it can't override a later edit.
 */
export function createVersionClamp(now: Timestamp, storedLog: ClampLog = {}): VersionClamp {
  const newestEntries = Object.entries(storedLog)
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_CLAMP_LOG_SIZE);
  const clampLog = Object.fromEntries(newestEntries);

  const clampPart: VersionClamp['clampPart'] = (partName, incoming, stored) => {
    const logKey = `${partName}@${incoming.updatedAt}`;
    const latestAllowed = calculateEditTimestamp(stored, now);
    if (incoming.updatedAt > latestAllowed) clampLog[logKey] ??= latestAllowed;
    return { ...incoming, updatedAt: clampLog[logKey] ?? incoming.updatedAt };
  };

  const clampHoles: VersionClamp['clampHoles'] = (partName, incoming, stored) =>
    incoming.map((hole) => {
      const storedHole = stored?.find(({ holeNumber }) => holeNumber === hole.holeNumber);
      return clampPart(`${partName}/${hole.holeNumber}`, hole, storedHole);
    });

  return { clampPart, clampHoles, clampLog };
}
