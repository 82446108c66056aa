import { weakMapMemoize } from '@reduxjs/toolkit';
import type { HoleGeometry } from '@tap-in/course-catalog';
import {
  calculatePathMeters,
  createProjection,
  findPointAlongPath,
  getPathEnds,
  type Projection,
} from '@tap-in/golf-rules';

import {
  convertToScreenPoint,
  fitCamera,
  type Camera,
  type Padding,
  type ScreenPoint,
  type Size,
} from '../drawing/camera';

/** Ordered by preference, so that north stays up unless a rotation makes the course clearly larger. */
const BEARINGS_DEGREES = [0, 15, -15, 30, -30, 45, -45, 60, -60, 75, -75, 90];
const MIN_ROTATION_GAIN = 1.06;
/** Positions along a hole for its number, ordered by preference: near the tee it hides the least. */
const MARKER_FRACTIONS = [0.15, 0.3, 0, 0.45, 0.6, 0.75, 0.9, 1];

export interface RoutingView {
  projection: Projection;
  camera: Camera;
}

export interface HoleMarker extends ScreenPoint {
  holeNumber: number;
}

/** Memoized, so that every picture of a course shares a projection and the paths built with it. */
const listRotations = weakMapMemoize((holes: HoleGeometry[]) => {
  const positions = holes.flatMap((hole) => hole.line);
  const [origin] = getPathEnds(positions);
  return BEARINGS_DEGREES.map((bearing) => {
    const projection = createProjection(origin, bearing);
    return { projection, points: positions.map(projection.projectPoint) };
  });
});

export function fitRouting(holes: HoleGeometry[], size: Size, padding: Padding): RoutingView {
  return listRotations(holes)
    .map(({ projection, points }) => ({ projection, camera: fitCamera(points, size, padding) }))
    .reduce((best, view) =>
      view.camera.scale > best.camera.scale * MIN_ROTATION_GAIN ? view : best,
    );
}

/** Puts each hole's number on its line, `minGap` from the earlier numbers or as far as it can be. */
export function positionHoleMarkers(
  holes: HoleGeometry[],
  { projection, camera }: RoutingView,
  minGap: number,
): HoleMarker[] {
  const markers: HoleMarker[] = [];
  const measureGap = (point: ScreenPoint): number =>
    Math.min(minGap, ...markers.map(({ x, y }) => Math.hypot(x - point.x, y - point.y)));
  // A short hole has the least room to move its number, so it is positioned first.
  const holesByLength = holes
    .map((hole) => ({ ...hole, meters: calculatePathMeters(hole.line) }))
    .sort((a, b) => a.meters - b.meters);

  for (const { number, line, meters } of holesByLength) {
    const point = MARKER_FRACTIONS.map((fraction) => findPointAlongPath(line, meters * fraction))
      .map((position) => convertToScreenPoint(projection.projectPoint(position), camera))
      .reduce((best, candidate) => (measureGap(candidate) > measureGap(best) ? candidate : best));
    markers.push({ ...point, holeNumber: number });
  }
  return markers;
}
