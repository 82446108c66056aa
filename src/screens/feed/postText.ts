import { calculateFairwayRate, calculateSuccessRate, type RoundSummary } from '@tap-in/golf-rules';

import { formatHolesPlayed } from '@/components/rounds/roundLabels';
import type { Post } from '@/services/api/api';
import { formatToPar } from '@/utils/formatGolf';
import { formatCount, formatInteger, formatPercent } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

/** "57% fairways · 17% GIR · 33 putts", without the figures that were not entered. */
export function describeStatistics({ tallies, putts }: RoundSummary): string {
  const fairwayRate = calculateFairwayRate(tallies.fairways);
  const greenRate = calculateSuccessRate(tallies.greens);
  return joinDetails(
    fairwayRate !== null && `${formatPercent(fairwayRate)} fairways`,
    greenRate !== null && `${formatPercent(greenRate)} GIR`,
    putts !== null && formatCount(putts, 'putt'),
  );
}

/** A feed card's content for screen readers. */
export function describePost({ author, summary, note }: Post): string {
  return joinDetails(
    `${author.displayName} shot ${formatInteger(summary.gross)} at ${summary.courseName}`,
    summary.toPar !== null && `${formatToPar(summary.toPar)} to par`,
    formatHolesPlayed(summary),
    describeStatistics(summary),
    note,
  );
}
