import { calculateFairwayRate, calculateSuccessRate, type RoundSummary } from '@tap-in/golf-rules';

import { formatHolesPlayed } from '@/components/rounds/roundLabels';
import { formatWeekdayDate } from '@/utils/formatDates';
import { formatCount, formatDecimal, formatInteger, formatPercent } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

/** "Sat, Dec 12 · White · 18 holes" */
export function formatRoundDetails(summary: RoundSummary): string {
  return joinDetails(
    formatWeekdayDate(summary.localDate),
    summary.teeName,
    formatHolesPlayed(summary),
  );
}

export function listSummaryFigures(summary: RoundSummary): { label: string; value: string }[] {
  if (summary.isPastScore) {
    return [
      { label: 'Par', value: formatInteger(summary.par) },
      { label: 'Rating', value: formatDecimal(summary.rating) },
      { label: 'Slope', value: formatInteger(summary.slope) },
      { label: 'Differential', value: formatDecimal(summary.differential) },
    ];
  }
  const { eagle, birdie, par } = summary.tallies.scores;
  const puttHoleCount = summary.tallies.putts.holeCount;
  const hasPartialPutts = puttHoleCount > 0 && puttHoleCount < summary.scoredHoleCount;
  return [
    summary.net === null
      ? {
          label: 'Par or better',
          value: formatInteger(summary.toPar === null ? null : eagle + birdie + par),
        }
      : { label: 'Net', value: formatInteger(summary.net) },
    { label: 'Fairways', value: formatPercent(calculateFairwayRate(summary.tallies.fairways)) },
    { label: 'GIR', value: formatPercent(calculateSuccessRate(summary.tallies.greens)) },
    {
      label: hasPartialPutts ? `Putts on ${formatCount(puttHoleCount, 'hole')}` : 'Putts',
      value: formatInteger(summary.putts),
    },
  ];
}
