import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import { ChartFrame, type ChartProps, type PlotLayout } from './ChartFrame';
import { calculateDomain } from './chartGeometry';

const TICK_COUNT = 3;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 52;
const VALUE_LABEL_HEIGHT = 24;
const GAP_FRACTION = 0.26;

interface BarChartProps<Item> extends ChartProps<Item> {
  /** Defaults to the primary color. */
  getColor?: (item: Item) => string;
  /** Writes each value above its bar, in place of the value axis. It suits up to about 8 bars. */
  hasValueLabels?: boolean;
  /** Replaces the label under each bar. */
  edgeLabels?: [first: string, last: string];
  /** Drawn as a dashed line across the bars. */
  referenceValue?: number | null;
}

/** Bars from zero: upward for a positive value, downward for a negative one. */
export function BarChart<Item>({
  getColor,
  hasValueLabels,
  edgeLabels,
  referenceValue = null,
  height = 112,
  ...chartProps
}: BarChartProps<Item>): ReactElement {
  const { colors, scoreColors } = useAppTheme();
  const { items, getValue, getLabel, formatValue } = chartProps;
  const [min, max] = calculateDomain([0, referenceValue ?? 0, ...items.map(getValue)], 0);
  const yScale = scaleLinear(
    [min, max === min ? 1 : max],
    [height - spacing.xs, hasValueLabels ? VALUE_LABEL_HEIGHT : spacing.sm],
  );

  function renderPlot({ width, xScale, touchedIndex }: PlotLayout): ReactElement {
    const slotWidth = xScale(1) - xScale(0);
    const gap = Math.min(slotWidth * GAP_FRACTION, spacing.sm);
    const barWidth = Math.min(slotWidth - gap, MAX_BAR_WIDTH);
    const bars = items.map((item, index) => {
      const value = getValue(item);
      const barHeight = Math.max(Math.abs(yScale(value) - yScale(0)), MIN_BAR_HEIGHT);
      const top = value < 0 ? yScale(0) : yScale(0) - barHeight;
      return { item, index, value, barHeight, top };
    });

    return (
      <>
        <Svg width={width} height={height}>
          {bars.map(({ item, index, barHeight, top }) => (
            <Rect
              key={index}
              x={xScale(index) - barWidth / 2}
              y={top}
              width={barWidth}
              height={barHeight}
              rx={Math.min(radii.mark, barWidth / 3, barHeight / 2)}
              fill={getColor?.(item) ?? colors.primary}
              stroke={touchedIndex === index ? colors.onSurface : 'none'}
              strokeWidth={2}
            />
          ))}
          {referenceValue !== null && (
            <Line
              x1={0}
              x2={slotWidth * items.length}
              y1={yScale(referenceValue)}
              y2={yScale(referenceValue)}
              stroke={scoreColors.eagle}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          )}
        </Svg>
        {hasValueLabels &&
          bars.map(({ index, value, top }) => (
            <Text
              key={index}
              variant="figureTiny"
              align="center"
              style={[
                styles.valueLabel,
                { left: index * slotWidth, width: slotWidth, bottom: height - top + spacing.xxs },
              ]}
            >
              {formatValue(value)}
            </Text>
          ))}
      </>
    );
  }

  return (
    <ChartFrame
      {...chartProps}
      height={height}
      yScale={yScale}
      ticks={hasValueLabels ? [] : yScale.ticks(TICK_COUNT)}
      axisLabels={edgeLabels ?? items.map(getLabel)}
      hasSlots
      renderPlot={renderPlot}
    />
  );
}

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute' },
});
