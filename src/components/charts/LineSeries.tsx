import { area, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Point } from './chartGeometry';

interface LineSeriesProps {
  points: Point[];
  /** The bottom edge of the fill under the line. */
  baselineY: number;
  color: string;
}

export function LineSeries({ points, baselineY, color }: LineSeriesProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={area().y0(baselineY)(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={line()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
