import {
  calculateFairwayRate,
  calculateRatio,
  calculateSum,
  type FairwayResult,
  type HoleTallies,
} from '@tap-in/golf-rules';
import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, Column, Row, Text } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatCount, formatPercent } from '@/utils/formatNumbers';

import { NO_DATA_LABEL } from './Statistic';

const RADIUS = 68;
const RING = { innerRadius: RADIUS - 14, outerRadius: RADIUS };
const HALF_CIRCLE = { startAngle: -Math.PI / 2, endAngle: Math.PI / 2 };
const RESULTS_LEFT_TO_RIGHT: FairwayResult[] = ['left', 'hit', 'right'];

const createArcPath = arc().cornerRadius(3);

type FairwaysProps = Pick<HoleTallies, 'fairways'>;

function FairwayGauge({ fairways }: FairwaysProps): ReactElement {
  const { colors, scoreColors } = useAppTheme();
  const segments = pie<FairwayResult>()
    .value((result) => fairways[result])
    .sort(null)
    .startAngle(HALF_CIRCLE.startAngle)
    .endAngle(HALF_CIRCLE.endAngle)
    .padAngle(0.035)(RESULTS_LEFT_TO_RIGHT.filter((result) => fairways[result] > 0));

  return (
    <Svg width="100%" height="100%" viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${RADIUS}`}>
      {segments.length === 0 && (
        <Path d={createArcPath({ ...RING, ...HALF_CIRCLE }) ?? ''} fill={colors.outlineVariant} />
      )}
      {segments.map((segment) => (
        <Path
          key={segment.data}
          d={createArcPath({ ...RING, ...segment }) ?? ''}
          fill={segment.data === 'hit' ? scoreColors.par : colors.chartMuted}
        />
      ))}
    </Svg>
  );
}

export function FairwaysCard({ fairways }: FairwaysProps): ReactElement {
  const holeCount = calculateSum(Object.values(fairways));
  const hasData = holeCount > 0;
  const sampleSize = hasData ? formatCount(holeCount, 'tee shot') : NO_DATA_LABEL;
  const hitText = formatPercent(calculateFairwayRate(fairways));
  const missTexts = (['left', 'right'] as const).map(
    (side) => `${formatPercent(calculateRatio(fairways[side], holeCount))} ${side}`,
  );
  const spokenParts = hasData ? [`${hitText} hit`, ...missTexts, sampleSize] : [sampleSize];

  return (
    <Card style={styles.card}>
      <Column gap="sm" accessible role="group" aria-label={`Fairways: ${spokenParts.join(', ')}`}>
        <Column>
          <Text variant="bodyStrong">Fairways</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {sampleSize}
          </Text>
        </Column>
        <View style={styles.gauge}>
          <FairwayGauge fairways={fairways} />
          <Text
            variant="figure"
            color={hasData ? 'onSurface' : 'onSurfaceVariant'}
            align="center"
            style={styles.rate}
          >
            {hitText}
          </Text>
        </View>
        {hasData && (
          <Row justify="space-between" isWrapping>
            {missTexts.map((text) => (
              <Text key={text} variant="micro" color="onSurfaceVariant">
                {text}
              </Text>
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  gauge: { width: '100%', aspectRatio: 2 },
  rate: { position: 'absolute', left: 0, right: 0, bottom: -2 },
});
