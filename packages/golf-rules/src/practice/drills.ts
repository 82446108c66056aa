import { calculateRatio, calculateSum } from '../arithmetic';
import type { PracticeSession } from './types';

export type DrillIdentity = Pick<PracticeSession, 'type' | 'drill'>;

/** Names that differ only in case or spacing identify the same drill. */
function getDrillKey({ type, drill }: DrillIdentity): string {
  return `${type}/${drill.trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

/** The first item of each drill, in the order given. */
export function listDistinctDrills<Item extends DrillIdentity>(items: readonly Item[]): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getDrillKey(item);
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

export function filterByDrill<Item extends DrillIdentity>(
  items: readonly Item[],
  drill: DrillIdentity,
): Item[] {
  const key = getDrillKey(drill);
  return items.filter((item) => getDrillKey(item) === key);
}

/** All successes over all attempts, from 0 to 1, or `null` without attempts. */
export function calculatePracticeRate(
  sessions: readonly Pick<PracticeSession, 'attempts' | 'successes'>[],
): number | null {
  return calculateRatio(
    calculateSum(sessions.map(({ successes }) => successes)),
    calculateSum(sessions.map(({ attempts }) => attempts)),
  );
}
