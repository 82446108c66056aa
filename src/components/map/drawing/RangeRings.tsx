import { METERS_PER_YARD, type PlanePoint } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { useAppTheme } from '@/theme';

const RING_YARDS = [300, 250, 200, 150, 100, 50];
const GREEN_RADIUS_METERS = 12;

/** Stands in for the terrain of an unmapped hole: a ring every 50 yards around its green. */
export function RangeRings({ center }: { center: PlanePoint }): ReactElement {
  const { mapColors } = useAppTheme();
  return (
    <>
      {RING_YARDS.map((yards) => (
        <Circle
          key={yards}
          cx={center.x}
          cy={center.y}
          r={yards * METERS_PER_YARD}
          fill={mapColors.fairwayEdge}
          fillOpacity={0.16}
        />
      ))}
      <Circle cx={center.x} cy={center.y} r={GREEN_RADIUS_METERS} fill={mapColors.green} />
    </>
  );
}
