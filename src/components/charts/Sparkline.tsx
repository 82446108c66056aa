import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { calculateDomain, type Point } from './chartGeometry';
import { LineSeries } from './LineSeries';

const WIDTH = 88;
const HEIGHT = 38;
const MARKER_RADIUS = 4;

interface SparklineProps {
  values: readonly number[];
  /** The least range of the vertical scale. */
  minSpan: number;
}

/** A decorative trend beside a figure. It shrinks to fit, and needs two values to appear. */
export function Sparkline({ values, minSpan }: SparklineProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (values.length < 2) return null;

  const xScale = scaleLinear([0, values.length - 1], [MARKER_RADIUS, WIDTH - MARKER_RADIUS]);
  const yScale = scaleLinear(calculateDomain(values, minSpan), [
    HEIGHT - 2 * MARKER_RADIUS,
    MARKER_RADIUS,
  ]);
  const points = values.map((value, index): Point => [xScale(index), yScale(value)]);
  const [markerX, markerY] = points.at(-1) ?? [];

  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT, flexShrink: 1 }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <LineSeries points={points} baselineY={HEIGHT} color={colors.primary} />
        <Circle cx={markerX} cy={markerY} r={MARKER_RADIUS} fill={colors.primary} />
      </Svg>
    </View>
  );
}
