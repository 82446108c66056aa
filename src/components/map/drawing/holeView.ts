import {
  calculateBearing,
  createProjection,
  getPathEnds,
  isPresent,
  listShotPoints,
  type GeoPoint,
  type Projection,
  type Shot,
} from '@tap-in/golf-rules';

import { fitCamera, type Camera, type Padding, type Size } from './camera';
import { listHoleFramePoints } from './terrainPaths';
import type { HoleLayout } from '../holeLayout';

const MIN_SPAN_METERS = { mapped: 50, unmapped: 220, course: 600 };

/** How a hole is laid out on one map before the golfer moves it. */
export interface HoleView {
  size: Size;
  bearingDegrees: number;
  projection: Projection;
  camera: Camera;
}

interface HoleViewOptions {
  layout: HoleLayout;
  shots: readonly Shot[];
  size: Size;
  padding: Padding;
  /** Fits these points in place of the whole hole. */
  focusPoints?: GeoPoint[] | null;
}

/** From tee to green: the mapped line, else the marked shots and the green. Empty when none is known. */
export function getHoleAxis({ terrain, green }: HoleLayout, shots: readonly Shot[]): GeoPoint[] {
  if (terrain) return terrain.hole.line;
  return [...listShotPoints(shots), green?.center].filter(isPresent);
}

/** Has the tee at the bottom and the green at the top. Returns `null` when nothing locates the hole. */
export function fitHoleView({
  layout,
  shots,
  size,
  padding,
  focusPoints,
}: HoleViewOptions): HoleView | null {
  const knownAxis = getHoleAxis(layout, shots);
  const axis =
    knownAxis.length > 0 ? knownAxis : (focusPoints ?? [layout.coursePosition].filter(isPresent));
  if (axis.length === 0) return null;

  const [start, end] = getPathEnds(axis);
  const bearingDegrees = calculateBearing(start, end);
  const projection = createProjection(start, bearingDegrees);
  const holePoints = layout.terrain
    ? [...listHoleFramePoints(layout.terrain.hole), layout.green?.center].filter(isPresent)
    : axis;
  const isLocated = knownAxis.length > 0 || isPresent(focusPoints);
  const unmappedSpan = isLocated ? MIN_SPAN_METERS.unmapped : MIN_SPAN_METERS.course;
  const camera = fitCamera(
    (focusPoints ?? holePoints).map(projection.projectPoint),
    size,
    padding,
    layout.terrain ? MIN_SPAN_METERS.mapped : unmappedSpan,
  );
  return { size, bearingDegrees, projection, camera };
}
