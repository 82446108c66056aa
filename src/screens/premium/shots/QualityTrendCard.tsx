import {
  calculateQualityShare,
  countRatedShots,
  SHOT_QUALITIES,
  type ShotAnalysis,
  type ShotQuality,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { describeTrend } from '@/components/charts/chartSummaries';
import { LineChart } from '@/components/charts/LineChart';
import { Card, Column, Row, Text, Touchable } from '@/components/common';
import { SHOT_QUALITY_LABELS } from '@/components/map/shots/shotLabels';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount, formatPercent } from '@/utils/formatNumbers';

/** The share of each quality. Selecting one charts it round by round. */
export function QualityTrendCard({
  tally,
  history,
}: Pick<ShotAnalysis, 'tally' | 'history'>): ReactElement {
  const styles = useStyles();
  const [chartedQuality, setChartedQuality] = useState<ShotQuality>('good');
  const points = history.map((round) => ({
    date: formatShortDate(round.localDate),
    share: calculateQualityShare(round.tally, chartedQuality),
  }));
  const chartTitle = `${SHOT_QUALITY_LABELS[chartedQuality]} shots by round`;

  return (
    <Card variant="brand">
      <Column gap="md">
        <Text variant="captionStrong" color="onBrandVariant">
          {formatCount(countRatedShots(tally), 'rated shot')} in{' '}
          {formatCount(history.length, 'round')}
        </Text>
        <Row role="radiogroup" aria-label="Quality" gap="sm">
          {SHOT_QUALITIES.map((quality) => (
            <Touchable
              key={quality}
              role="radio"
              aria-checked={quality === chartedQuality}
              onPress={() => setChartedQuality(quality)}
              style={[styles.option, quality === chartedQuality && styles.selectedOption]}
            >
              <Text variant="figure" color="onBrand">
                {formatPercent(calculateQualityShare(tally, quality))}
              </Text>
              <Text variant="captionStrong" color="onBrandVariant">
                {SHOT_QUALITY_LABELS[quality]}
              </Text>
            </Touchable>
          ))}
        </Row>
        <Text variant="captionStrong" color="onBrandVariant">
          {points.length > 1 ? chartTitle : 'Rate shots in another round to see your trend.'}
        </Text>
        {points.length > 1 && (
          <LineChart
            isOnBrand
            isAveragedWhenDense
            height={104}
            domain={[0, 1]}
            items={points}
            getValue={({ share }) => share}
            formatValue={formatPercent}
            getLabel={({ date }) => date}
            summary={describeTrend(
              chartTitle,
              points.map(({ share }) => share),
              formatPercent,
            )}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.key,
    borderWidth: sizes.hairline,
    borderColor: colors.brandTint,
  },
  selectedOption: { borderColor: colors.brandAccent, backgroundColor: colors.brandTint },
}));
