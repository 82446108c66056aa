import type { RoundSummary } from '../round/summary';
import type { LocalDate } from '../round/types';

export const STATISTICS_RANGES = ['last5', 'last20', 'thisYear', 'all'] as const;
export type StatisticsRange = (typeof STATISTICS_RANGES)[number];

/** `rounds` and the result are ordered newest first. */
export function filterRoundsByRange(
  rounds: readonly RoundSummary[],
  range: StatisticsRange,
  today: LocalDate,
): readonly RoundSummary[] {
  switch (range) {
    case 'last5':
      return rounds.slice(0, 5);
    case 'last20':
      return rounds.slice(0, 20);
    case 'thisYear':
      return rounds.filter(({ localDate }) => localDate.startsWith(today.slice(0, 4)));
    case 'all':
      return rounds;
  }
}
