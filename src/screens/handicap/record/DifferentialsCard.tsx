import {
  findCountedEntries,
  findIndexRule,
  HANDICAP_WINDOW_SIZE,
  type HandicapRecord,
  type IndexRule,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Legend } from '@/components/charts/Legend';
import { Card, Column, Divider, Text } from '@/components/common';
import { describeAdjustment, getEntryTitle } from '@/components/handicap/handicapText';
import { useAppTheme } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { formatHandicapIndex } from '@/utils/formatGolf';
import { formatDecimal } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

import { describeIndexArithmetic } from './describeIndexArithmetic';

/** Up to this many bars have room for a date under each. */
const MAX_DATED_BAR_COUNT = 3;

function describeBasis(rule: IndexRule, differentialCount: number): string {
  const basis =
    rule.usedCount === 1
      ? `The best of your ${differentialCount} differentials`
      : `Average of your best ${rule.usedCount} of the last ${differentialCount}`;
  return basis + describeAdjustment(rule);
}

/** The index, and the differentials that it comes from. It renders nothing without an index. */
export function DifferentialsCard({ record }: { record: HandicapRecord }): ReactElement | null {
  const { colors, scoreColors } = useAppTheme();
  const { handicapIndex } = record;
  const entries = record.entries.slice(-HANDICAP_WINDOW_SIZE);
  const rule = findIndexRule(entries.length);
  if (!rule || handicapIndex === null) return null;

  const countedDifferentials = findCountedEntries(entries).map(({ differential }) => differential);
  const countedText = countedDifferentials.map((value) => formatDecimal(value)).join(', ');
  const arithmetic = describeIndexArithmetic(countedDifferentials, rule, handicapIndex);
  const firstLabel = entries.length === HANDICAP_WINDOW_SIZE ? 'Drops out next' : 'Oldest';

  return (
    <Card>
      <Column gap="md">
        <Column>
          <Text variant="figureXLarge">{formatHandicapIndex(handicapIndex)}</Text>
          <Text color="onSurfaceVariant">{describeBasis(rule, entries.length)}</Text>
        </Column>
        <BarChart
          height={104}
          items={entries}
          getValue={({ differential }) => differential}
          formatValue={formatDecimal}
          getLabel={({ localDate }) => formatShortDate(localDate)}
          getColor={({ isCounted }) => (isCounted ? colors.primary : colors.chartMuted)}
          describeItem={(entry) =>
            joinDetails(formatShortDate(entry.localDate), getEntryTitle(entry))
          }
          edgeLabels={entries.length > MAX_DATED_BAR_COUNT ? [firstLabel, 'Latest'] : undefined}
          referenceValue={handicapIndex}
          summary={`Your last ${entries.length} differentials. Counting: ${countedText}`}
        />
        <Legend
          items={[
            { label: 'Counts', fill: colors.primary },
            { label: "Doesn't count", fill: colors.chartMuted },
            { label: 'Your index', fill: scoreColors.eagle, isLine: true },
          ]}
        />
        {arithmetic !== null && (
          <>
            <Divider />
            <Text variant="caption" color="onSurfaceVariant">
              {arithmetic}
            </Text>
          </>
        )}
      </Column>
    </Card>
  );
}
