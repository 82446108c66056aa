import type { CourseGeometry } from '@tap-in/course-catalog';
import type { Projection } from '@tap-in/golf-rules';
import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { getWaterPaths, type TurfPaths } from './terrainPaths';

// Every length in this file is in meters, because the layers are drawn inside a camera transform.
const STRIPE_WIDTH = 7;
const STRIPE_COUNT = 80;

/** Diagonal lines that cover the longest hole, whose tee is the plane's origin. */
const STRIPES_PATH = Array.from(
  { length: STRIPE_COUNT },
  (_, index) => `M-300 ${index * STRIPE_WIDTH * 2.3 - 380}l600 340`,
).join('');

interface BandProps {
  path: string;
  color: string;
  width: number;
  opacity?: number;
}

export function Band({ path, color, width, opacity }: BandProps): ReactElement {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeOpacity={opacity} />;
}

interface WaterProps {
  course: CourseGeometry;
  projection: Projection;
  shoreWidth: number;
}

export function Water({ course, projection, shoreWidth }: WaterProps): ReactElement {
  const { mapColors } = useAppTheme();
  const { seaPath, pondsPath } = getWaterPaths(course, projection);
  return (
    <>
      <Band path={seaPath} color={mapColors.shore} width={shoreWidth * 3} />
      <Path
        d={seaPath + pondsPath}
        fill={mapColors.water}
        stroke={mapColors.waterEdge}
        strokeWidth={shoreWidth}
      />
    </>
  );
}

export function StripedFairways({ path }: { path: string }): ReactElement {
  const { mapColors } = useAppTheme();
  const clipId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <Band path={path} color={mapColors.fairwayEdge} width={6} />
      <Path d={path} fill={mapColors.fairway} />
      <G clipPath={`url(#${clipId})`}>
        <Band path={STRIPES_PATH} color={mapColors.fairwayStripe} width={STRIPE_WIDTH} />
      </G>
    </>
  );
}

/** Flat fills, for holes that are small or in the background. */
export function PlainTurf({
  paths,
  opacity = 1,
}: {
  paths: TurfPaths;
  opacity?: number;
}): ReactElement {
  const { mapColors } = useAppTheme();
  // `fillOpacity` avoids the offscreen layer that a group's `opacity` needs.
  return (
    <G fillOpacity={opacity}>
      <Band
        path={paths.unsurveyedLines}
        color={mapColors.fairway}
        width={24}
        opacity={opacity * 0.55}
      />
      <Path d={paths.fairways + paths.tees} fill={mapColors.fairway} />
      <Path d={paths.bunkers} fill={mapColors.sand} />
      <Path d={paths.greens} fill={mapColors.green} />
    </G>
  );
}
