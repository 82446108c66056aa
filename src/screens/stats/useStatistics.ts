import {
  calculateRoundAverages,
  filterRoundsByRange,
  listIndexHistory,
  sumTallies,
  type HoleTallies,
  type IndexedEntry,
  type RoundAverages,
  type RoundSummary,
  type StatisticsRange,
} from '@tap-in/golf-rules';

import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord, selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { getToday } from '@/utils/formatDates';

export interface Statistics {
  /** The rounds in the range, newest first. */
  rounds: readonly RoundSummary[];
  indexHistory: IndexedEntry[];
  tallies: HoleTallies;
  /** One for each round length that has a complete round, 18 holes first. */
  roundAverages: RoundAverages[];
}

export function useStatistics(range: StatisticsRange): Statistics {
  const summaries = useAppSelector(selectRoundSummaries);
  const { entries } = useAppSelector(selectHandicapRecord);

  const rounds = filterRoundsByRange(summaries, range, getToday());
  const roundIds = new Set(rounds.map(({ id }) => id));

  return {
    rounds,
    indexHistory: listIndexHistory(entries).filter((entry) =>
      entry.rounds.some(({ id }) => roundIds.has(id)),
    ),
    tallies: sumTallies(rounds),
    roundAverages: [calculateRoundAverages(rounds, 18), calculateRoundAverages(rounds, 9)].filter(
      (averages) => averages.rounds.length > 0,
    ),
  };
}
