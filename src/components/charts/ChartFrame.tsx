import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Column, Row, Text } from '@/components/common';
import { createThemedStyles, sizes } from '@/theme';

import { ChartTooltip } from './ChartTooltip';
import { useChartTouch } from './useChartTouch';

const VALUE_AXIS_WIDTH = 40;
const TICK_HEIGHT = 20;

/** Leaves room for the marker of a point at an edge of the plot. */
export const PLOT_INSET = 7;

type LinearScale = ScaleLinear<number, number>;

/** What every chart takes. Text is read through functions, so only the visible items are formatted. */
export interface ChartProps<Item> {
  /** Drawn left to right, evenly spaced. */
  items: readonly Item[];
  getValue: (item: Item) => number;
  formatValue: (value: number) => string;
  /** The item's text on the horizontal axis. */
  getLabel: (item: Item) => string;
  /** The text beside the value of a touched item. Defaults to `getLabel`. */
  describeItem?: (item: Item) => string;
  /** Read by screen readers in place of the drawing. */
  summary: string;
  height?: number;
}

export interface PlotLayout {
  width: number;
  /** Maps an item's index to its horizontal center. */
  xScale: LinearScale;
  touchedIndex: number | null;
}

interface ChartFrameProps<Item> extends ChartProps<Item> {
  height: number;
  yScale: LinearScale;
  /** Without ticks the plot takes the full width. */
  ticks: readonly number[];
  /** One label for each item, or fewer that are spread from edge to edge. */
  axisLabels: readonly string[];
  /** Each item is centered in an equal slot. Otherwise the items run from edge to edge. */
  hasSlots: boolean;
  isOnBrand?: boolean;
  renderPlot: (layout: PlotLayout) => ReactNode;
}

/** The axes, the touch readout and the spoken summary around a plot. */
export function ChartFrame<Item>({
  items,
  getValue,
  formatValue,
  getLabel,
  describeItem = getLabel,
  summary,
  height,
  yScale,
  ticks,
  axisLabels,
  hasSlots,
  isOnBrand,
  renderPlot,
}: ChartFrameProps<Item>): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { gesture, touchX } = useChartTouch();

  const axisWidth = ticks.length > 0 ? VALUE_AXIS_WIDTH : 0;
  const plotWidth = width - axisWidth;
  const xScale = hasSlots
    ? scaleLinear([-0.5, items.length - 0.5], [0, plotWidth])
    : scaleLinear([0, items.length - 1], [PLOT_INSET, plotWidth - PLOT_INSET]);
  const touchedIndex =
    touchX === null
      ? null
      : Math.min(Math.max(Math.round(xScale.invert(touchX)), 0), items.length - 1);
  const touchedItem = touchedIndex === null ? undefined : items[touchedIndex];
  const hasSlotLabels = hasSlots && axisLabels.length === items.length;
  const labelColor = isOnBrand ? 'onBrandVariant' : 'onSurfaceVariant';

  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height }}
        >
          {ticks.map((tick) => (
            <Row key={tick} style={[styles.tick, { top: yScale(tick) - TICK_HEIGHT / 2 }]}>
              <View style={[styles.gridLine, isOnBrand && styles.brandGridLine]} />
              <Text variant="micro" color={labelColor} align="right" style={styles.tickLabel}>
                {formatValue(tick)}
              </Text>
            </Row>
          ))}
          {width > 0 && <View>{renderPlot({ width, xScale, touchedIndex })}</View>}
          {touchedIndex !== null && touchedItem !== undefined && (
            <ChartTooltip
              value={formatValue(getValue(touchedItem))}
              description={describeItem(touchedItem)}
              horizontalFraction={xScale(touchedIndex) / width}
              pointY={yScale(getValue(touchedItem))}
            />
          )}
        </View>
      </GestureDetector>
      <Row align="flex-start" justify="space-between" style={{ marginRight: axisWidth }}>
        {axisLabels.map((label, index) => (
          <Text
            key={index}
            variant="micro"
            color={labelColor}
            align="center"
            style={hasSlotLabels ? styles.slotLabel : styles.spreadLabel}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tick: { position: 'absolute', left: 0, right: 0, height: TICK_HEIGHT },
  gridLine: { flex: 1, height: sizes.hairline, backgroundColor: colors.outlineVariant },
  brandGridLine: { backgroundColor: colors.brandTint },
  tickLabel: { minWidth: VALUE_AXIS_WIDTH },
  slotLabel: { flex: 1 },
  spreadLabel: { flexShrink: 1 },
}));
