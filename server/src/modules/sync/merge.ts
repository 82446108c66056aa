import { clampVersion, selectNewer, type Timestamp, type Versioned } from '@tap-in/golf-rules';

/** Last write wins, for an item with a single `updatedAt`. */
export function mergeByVersion<Item extends Versioned>(
  incoming: Item,
  stored: Item | null,
  now: Timestamp,
): Item {
  const clamped = clampVersion(incoming, stored, now);
  return stored ? selectNewer(stored, clamped) : clamped;
}
