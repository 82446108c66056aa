import {
  calculateDifferential,
  calculatePairedDifferential,
  type RatedScore,
} from './differential';
import { calculateHandicapIndex, findIndexRule, HANDICAP_WINDOW_SIZE } from './handicapIndex';
import { compareRoundsByDate, type RoundSummary } from '../round/summary';
import type { LocalDate } from '../round/types';

/** The part of a summary that the record needs. */
export type HandicapRound = Pick<
  RoundSummary,
  | 'id'
  | 'localDate'
  | 'startedAt'
  | 'holeCount'
  | 'adjustedGross'
  | 'rating'
  | 'slope'
  | 'exclusionReason'
>;

export interface HandicapEntry<Summary extends HandicapRound = RoundSummary> {
  /** One 18-hole round, or two nines in the order played. */
  rounds: [Summary] | [Summary, Summary];
  localDate: LocalDate;
  differential: number;
  indexBefore: number | null;
  indexAfter: number | null;
  /** Among the lowest differentials that make the current index. */
  isCounted: boolean;
}

export interface HandicapRecord<Summary extends HandicapRound = RoundSummary> {
  handicapIndex: number | null;
  /** Oldest first. The last 20 are the current window. */
  entries: HandicapEntry<Summary>[];
  /** A rated nine that waits for the next one. */
  unpairedNine: (Summary & RatedScore) | null;
}

function isEligible<Summary extends HandicapRound>(round: Summary): round is Summary & RatedScore {
  return round.exclusionReason === null;
}

/** The entries that make the index after the last of `entries`, lowest differential first. */
export function findCountedEntries<Entry extends { differential: number }>(
  entries: readonly Entry[],
): Entry[] {
  // Newest first before the stable sort, so that of two equal differentials the newer one counts.
  const window = entries.slice(-HANDICAP_WINDOW_SIZE).reverse();
  const usedCount = findIndexRule(window.length)?.usedCount ?? 0;
  return window.sort((a, b) => a.differential - b.differential).slice(0, usedCount);
}

/** Derives the index and its history from `finishedRounds`, which may be in any order. */
export function calculateHandicapRecord<Summary extends HandicapRound>(
  finishedRounds: readonly Summary[],
): HandicapRecord<Summary> {
  const record: HandicapRecord<Summary> = { handicapIndex: null, entries: [], unpairedNine: null };
  const differentials: number[] = [];

  function addEntry(
    rounds: HandicapEntry<Summary>['rounds'],
    localDate: LocalDate,
    differential: number,
  ): void {
    differentials.push(differential);
    const indexBefore = record.handicapIndex;
    const indexAfter = calculateHandicapIndex(differentials);
    record.entries.push({
      rounds,
      localDate,
      differential,
      indexBefore,
      indexAfter,
      isCounted: false,
    });
    record.handicapIndex = indexAfter;
  }

  let unpairedNine: (Summary & RatedScore) | null = null;
  for (const round of finishedRounds.filter(isEligible).sort(compareRoundsByDate)) {
    if (round.holeCount === 18) {
      addEntry([round], round.localDate, calculateDifferential(round));
    } else if (unpairedNine) {
      addEntry(
        [unpairedNine, round],
        round.localDate,
        calculatePairedDifferential(unpairedNine, round),
      );
      unpairedNine = null;
    } else {
      unpairedNine = round;
    }
  }

  for (const entry of findCountedEntries(record.entries)) entry.isCounted = true;
  return { ...record, unpairedNine };
}
