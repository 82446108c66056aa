import type { CourseGeometry, HoleGeometry } from '@tap-in/course-catalog';
import { calculateBearing, createProjection, getPathEnds } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { HillsScene } from './HillsScene';
import { fitRouting } from './routingLayout';
import { createUniformPadding, fitCamera } from '../drawing/camera';
import { CameraGroup } from '../drawing/MapCanvas';
import { buildLinePath } from '../drawing/pathData';
import type { TerrainProps } from '../drawing/Terrain';
import { Band, PlainTurf } from '../drawing/terrainLayers';
import { buildTurfPaths, getWaterPaths, listHoleFramePoints } from '../drawing/terrainPaths';

const SIZE = { width: 56, height: 56 };
const ROUTING_PADDING = createUniformPadding(7);
const HOLE_PADDING = createUniformPadding(10);
/** A hole is longest along the diagonal of a square. */
const HOLE_TILT_DEGREES = 45;

function FlatWater({ course, projection }: TerrainProps): ReactElement {
  const { mapColors } = useAppTheme();
  const { seaPath, pondsPath } = getWaterPaths(course, projection);
  return <Path d={seaPath + pondsPath} fill={mapColors.water} />;
}

/** Draws each hole as a stroke, because outlines would be slow to build and too small to see. */
function RoutingScene({ course }: { course: CourseGeometry }): ReactElement {
  const { mapColors } = useAppTheme();
  const { camera, projection } = fitRouting(course.holes, SIZE, ROUTING_PADDING);
  const path = buildLinePath(
    course.holes.map((hole) => hole.line),
    projection,
  );
  return (
    <CameraGroup camera={camera}>
      <Band path={path} color={mapColors.rough} width={7 / camera.scale} />
      <FlatWater course={course} projection={projection} />
      <Band path={path} color={mapColors.fairwayStripe} width={2 / camera.scale} />
    </CameraGroup>
  );
}

function HoleScene({ course, hole }: { course: CourseGeometry; hole: HoleGeometry }): ReactElement {
  const { mapColors } = useAppTheme();
  const [tee, cup] = getPathEnds(hole.line);
  const projection = createProjection(tee, calculateBearing(tee, cup) - HOLE_TILT_DEGREES);
  const camera = fitCamera(
    listHoleFramePoints(hole).map(projection.projectPoint),
    SIZE,
    HOLE_PADDING,
  );
  const paths = buildTurfPaths([hole], projection);
  return (
    <CameraGroup camera={camera}>
      <Band path={paths.lines} color={mapColors.rough} width={20 / camera.scale} />
      <Band path={paths.lines} color={mapColors.fairwayEdge} width={8 / camera.scale} />
      <FlatWater course={course} projection={projection} />
      <PlainTurf paths={paths} />
      <Band path={paths.greens} color={mapColors.green} width={3 / camera.scale} />
    </CameraGroup>
  );
}

interface ThumbnailArtworkProps {
  /** `null` for an unmapped course. */
  course: CourseGeometry | null;
  hole: HoleGeometry | undefined;
}

/** Scales by `viewBox`, so that a list row needs no layout pass to draw it. */
export function ThumbnailArtwork({ course, hole }: ThumbnailArtworkProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        {course && hole && <HoleScene course={course} hole={hole} />}
        {course && !hole && <RoutingScene course={course} />}
        {!course && <HillsScene size={SIZE} cup={{ x: 26, y: 41 }} scale={0.3} />}
      </G>
    </Svg>
  );
}
