import { findIndexRule, HANDICAP_WINDOW_SIZE, type IndexRule } from './handicapIndex';
import { findCountedEntries, type HandicapEntry, type HandicapRecord } from './handicapRecord';

/** What one entry did to the index, as the record stood on its date. */
export interface IndexChange {
  entry: HandicapEntry;
  isLatest: boolean;
  /** The size of the window that ends with `entry`. */
  differentialCount: number;
  rule: IndexRule | null;
  /** `entry` moved a short record to the next row of the table. */
  hasRuleChanged: boolean;
  /** The entries that made the index after `entry`, lowest differential first. */
  countedEntries: HandicapEntry[];
  /** A counted entry that left the window. */
  droppedEntry: HandicapEntry | null;
  /** A counted entry that stayed in the window and stopped counting. */
  displacedEntry: HandicapEntry | null;
  /** An earlier entry that started counting. */
  promotedEntry: HandicapEntry | null;
}

/** Returns `null` when no entry of the record holds the round `roundId`. */
export function findIndexChange({ entries }: HandicapRecord, roundId: string): IndexChange | null {
  const entryIndex = entries.findIndex(({ rounds }) => rounds.some(({ id }) => id === roundId));
  const entry = entries[entryIndex];
  if (!entry) return null;

  const previousWindow = entries.slice(Math.max(entryIndex - HANDICAP_WINDOW_SIZE, 0), entryIndex);
  const window = [...previousWindow, entry].slice(-HANDICAP_WINDOW_SIZE);
  const previousCountedEntries = findCountedEntries(previousWindow);
  const countedEntries = findCountedEntries(window);
  const removedEntries = previousCountedEntries.filter((other) => !countedEntries.includes(other));
  const addedEntries = countedEntries.filter((other) => !previousCountedEntries.includes(other));
  const rule = findIndexRule(window.length);

  return {
    entry,
    isLatest: entryIndex === entries.length - 1,
    differentialCount: window.length,
    rule,
    hasRuleChanged: rule !== findIndexRule(previousWindow.length),
    countedEntries,
    droppedEntry: removedEntries.find((other) => !window.includes(other)) ?? null,
    displacedEntry: removedEntries.find((other) => window.includes(other)) ?? null,
    promotedEntry: addedEntries.find((other) => other !== entry) ?? null,
  };
}

export type IndexedEntry = HandicapEntry & { indexAfter: number };

/** The entries after which the golfer had an index, oldest first. */
export function listIndexHistory(entries: readonly HandicapEntry[]): IndexedEntry[] {
  return entries.filter((entry): entry is IndexedEntry => entry.indexAfter !== null);
}
