import { isPresent } from '@tap-in/golf-rules';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { ChartFrame, PLOT_INSET, type ChartProps, type PlotLayout } from './ChartFrame';
import { averagePoints, calculateDomain, type Domain, type Point } from './chartGeometry';
import { LineSeries } from './LineSeries';

const TICK_COUNT = 3;
const MAX_LABELED_ITEM_COUNT = 3;
const MAX_MARKED_ITEM_COUNT = 12;
const MAX_SPARSE_ITEM_COUNT = 40;
const TREND_POINT_COUNT = 14;
/** A phone is too narrow to show more vertices than this. */
const MAX_LINE_POINT_COUNT = 120;

interface LineChartProps<Item> extends ChartProps<Item> {
  /** Fixes the value axis, as `[0, 1]` does for a rate. */
  domain?: Domain;
  /** The least range of a fitted value axis, so that a small change looks small. */
  minSpan?: number;
  /** Draws a long series of scattered values as dots around a line of their averages. */
  isAveragedWhenDense?: boolean;
  isOnBrand?: boolean;
}

function selectLabeledItems<Item>(items: readonly Item[]): readonly Item[] {
  if (items.length <= MAX_LABELED_ITEM_COUNT) return items;
  const hasMiddleItem = items.length % 2 === 1 || items.length > MAX_MARKED_ITEM_COUNT;
  const middleItem = hasMiddleItem ? items[Math.floor(items.length / 2)] : undefined;
  return [items[0], middleItem, items.at(-1)].filter(isPresent);
}

/** One path of round line caps draws any number of dots as a single native view. */
function createDotPath(points: readonly Point[]): string {
  return points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.01`).join('');
}

/** A series over time. `items` must not be empty. */
export function LineChart<Item>({
  domain,
  minSpan = 2,
  isAveragedWhenDense,
  isOnBrand,
  height = 128,
  ...chartProps
}: LineChartProps<Item>): ReactElement {
  const { colors } = useAppTheme();
  const { items, getValue, getLabel } = chartProps;
  const color = isOnBrand ? colors.brandAccent : colors.primary;
  const isAveraged = isAveragedWhenDense && items.length > MAX_SPARSE_ITEM_COUNT;
  const values = items.map(getValue);
  const yScale = scaleLinear(domain ?? calculateDomain(values, minSpan), [
    height - PLOT_INSET,
    PLOT_INSET,
  ]).nice(TICK_COUNT);

  function renderPlot({ width, xScale, touchedIndex }: PlotLayout): ReactElement {
    const points = values.map((value, index): Point => [xScale(index), yScale(value)]);
    const [markerX, markerY] = points.at(touchedIndex ?? -1) ?? [];
    return (
      <Svg width={width} height={height}>
        <LineSeries
          points={averagePoints(points, isAveraged ? TREND_POINT_COUNT : MAX_LINE_POINT_COUNT)}
          baselineY={height - PLOT_INSET}
          color={color}
        />
        {(isAveraged || items.length <= MAX_MARKED_ITEM_COUNT) && (
          <Path
            d={createDotPath(points)}
            stroke={color}
            strokeWidth={isAveraged ? 3.5 : 7}
            strokeOpacity={isAveraged ? 0.3 : 1}
            strokeLinecap="round"
          />
        )}
        {touchedIndex !== null && (
          <Line x1={markerX} x2={markerX} y1={0} y2={height} stroke={color} strokeOpacity={0.5} />
        )}
        <Circle
          cx={markerX}
          cy={markerY}
          r={6}
          fill={color}
          stroke={isOnBrand ? colors.brand : colors.surface}
          strokeWidth={2}
        />
      </Svg>
    );
  }

  return (
    <ChartFrame
      {...chartProps}
      height={height}
      yScale={yScale}
      ticks={yScale.ticks(TICK_COUNT)}
      axisLabels={selectLabeledItems(items).map(getLabel)}
      hasSlots={items.length === 1}
      isOnBrand={isOnBrand}
      renderPlot={renderPlot}
    />
  );
}
