import type { RoundAverages } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { describeTrend } from '@/components/charts/chartSummaries';
import { LineChart } from '@/components/charts/LineChart';
import { FigureRow, SegmentedControl, Text } from '@/components/common';
import { HOLE_COUNT_CHOICES } from '@/components/courses/formatCourse';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount, formatDecimal, formatInteger, formatSigned } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

/** Wide enough that every tick is a whole number of strokes. */
const MIN_STROKE_SPAN = 6;

function describeExceptions({ rounds, bestGross }: RoundAverages): string {
  const pastScoreCount = rounds.filter((round) => round.isPastScore).length;
  const isLowestScoreExcluded = rounds.some(({ gross }) => gross < (bestGross ?? Infinity));
  return joinDetails(
    pastScoreCount > 0 && `Includes ${formatCount(pastScoreCount, 'past score')}`,
    isLowestScoreExcluded && 'Best leaves out rounds where you picked up',
  );
}

interface ScoreTrendCardProps {
  roundAverages: RoundAverages[];
}

export function ScoreTrendCard({ roundAverages }: ScoreTrendCardProps): ReactElement | null {
  const [selectedHoleCount, setSelectedHoleCount] = useState<9 | 18>(18);
  const averages =
    roundAverages.find(({ holeCount }) => holeCount === selectedHoleCount) ?? roundAverages[0];
  if (!averages) return null;

  const rounds = [...averages.rounds].reverse();
  const scores = rounds.map(({ gross }) => gross);
  const exceptions = describeExceptions(averages);

  return (
    <ChartCard
      title="Score trend"
      sampleSize={formatCount(rounds.length, averages.holeCount === 9 ? 'nine' : 'round')}
    >
      {roundAverages.length > 1 && (
        <SegmentedControl
          label="Round length"
          choices={HOLE_COUNT_CHOICES}
          value={averages.holeCount}
          onChange={setSelectedHoleCount}
        />
      )}
      <FigureRow
        figures={[
          { label: 'Average', value: formatDecimal(averages.averageGross) },
          { label: 'To par', value: formatSigned(averages.averageToPar) },
          { label: 'Best', value: formatInteger(averages.bestGross) },
        ]}
      />
      <LineChart
        isAveragedWhenDense
        minSpan={MIN_STROKE_SPAN}
        items={rounds}
        getValue={({ gross }) => gross}
        formatValue={formatInteger}
        getLabel={({ localDate }) => formatShortDate(localDate)}
        describeItem={(round) => joinDetails(formatShortDate(round.localDate), round.courseName)}
        summary={describeTrend('Score trend', scores, formatInteger)}
      />
      {exceptions !== '' && (
        <Text variant="caption" color="onSurfaceVariant">
          {exceptions}
        </Text>
      )}
    </ChartCard>
  );
}
