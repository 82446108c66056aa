import type { CourseGeometry, HoleGeometry } from '@tap-in/course-catalog';
import { createProjectionToward, getPathEnds } from '@tap-in/golf-rules';
import { useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing, useAppTheme } from '@/theme';

import { HillsScene } from './HillsScene';
import { fitRouting } from './routingLayout';
import { convertToScreenPoint, fitCamera, type Padding, type Size } from '../drawing/camera';
import { FlagGlyph } from '../drawing/FlagGlyph';
import { CameraGroup, MapCanvas } from '../drawing/MapCanvas';
import { CourseTerrain, HoleTerrain } from '../drawing/Terrain';

const GREEN_COMPLEX_METERS = 70;
/** A taller backdrop is a hero, with a header over its top and a sheet over its bottom. */
const MAX_CARD_HEIGHT = 210;

interface SceneProps {
  course: CourseGeometry;
  size: Size;
}

function calculatePadding({ width, height }: Size, textFraction: number): Padding {
  const isHero = height > MAX_CARD_HEIGHT;
  return {
    top: isHero ? height * 0.38 : spacing.lg,
    right: spacing.lg,
    bottom: isHero ? spacing.xxl + spacing.xs : spacing.lg,
    left: width * textFraction,
  };
}

function RoutingScene({ course, size }: SceneProps): ReactElement {
  const { camera, projection } = fitRouting(course.holes, size, calculatePadding(size, 0.52));
  return (
    <CameraGroup camera={camera}>
      <CourseTerrain course={course} projection={projection} />
    </CameraGroup>
  );
}

function GreenScene({ course, hole, size }: SceneProps & { hole: HoleGeometry }): ReactElement {
  const [tee, cup] = getPathEnds(hole.line);
  const projection = createProjectionToward(tee, cup);
  const cupPoint = projection.projectPoint(cup);
  const camera = fitCamera([cupPoint], size, calculatePadding(size, 0.64), GREEN_COMPLEX_METERS);
  return (
    <>
      <CameraGroup camera={camera}>
        <HoleTerrain course={course} hole={hole} />
      </CameraGroup>
      <FlagGlyph {...convertToScreenPoint(cupPoint, camera)} scale={1.2} />
    </>
  );
}

interface BackdropArtworkProps {
  /** `null` for an unmapped course. */
  course: CourseGeometry | null;
  hole: HoleGeometry | undefined;
  size: Size;
}

export function BackdropArtwork({ course, hole, size }: BackdropArtworkProps): ReactElement {
  const { colors, mapColors } = useAppTheme();
  const gradientId = useId();
  return (
    <MapCanvas size={size}>
      <Rect {...size} fill={mapColors.land} />
      {course && hole && <GreenScene course={course} hole={hole} size={size} />}
      {course && !hole && <RoutingScene course={course} size={size} />}
      {!course && (
        <HillsScene size={size} cup={{ x: size.width * 0.8, y: size.height * 0.74 }} scale={0.62} />
      )}
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset={0.36} stopColor={colors.brandShade} />
          <Stop offset={0.56} stopColor={colors.brandShade} stopOpacity={0.55} />
          <Stop offset={0.76} stopColor={colors.brandShade} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect {...size} fill={`url(#${gradientId})`} />
    </MapCanvas>
  );
}
