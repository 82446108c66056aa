import type { Course, CourseGeometry, HoleGeometry } from '@tap-in/course-catalog';
import {
  calculateDistanceMeters,
  createGreen,
  findHazardsInPlay,
  findLandingPoint,
  getPathEnds,
  isOnHole,
  isWithinRange,
  type GeoPoint,
  type Green,
  type Hazard,
} from '@tap-in/golf-rules';

/** A green that the golfer set farther than this from the mapped line belongs to another hole. */
const MAX_GREEN_OFFSET_METERS = 80;

/** Everything that is known about where one physical hole lies. */
export interface HoleLayout {
  courseId: string;
  /** The hole's number on its course, which can differ from its number on a round's card. */
  holeNumber: number;
  coursePosition: GeoPoint | null;
  green: Green | null;
  /** `null` for an unmapped hole. */
  terrain: { course: CourseGeometry; hole: HoleGeometry } | null;
}

export function buildHoleLayout(
  { id, position, holes }: Pick<Course, 'id' | 'position' | 'holes'>,
  geometry: CourseGeometry | null,
  holeNumber: number,
): HoleLayout {
  const center = holes.find(({ number }) => number === holeNumber)?.greenCenter;
  const hole = geometry?.holes.find(({ number }) => number === holeNumber);
  const green = center ? createGreen(center, hole?.green?.[0]) : null;
  const layout = { courseId: id, holeNumber, coursePosition: position, green, terrain: null };
  if (!geometry || !hole) return layout;

  const [, lineEnd] = getPathEnds(hole.line);
  if (center && calculateDistanceMeters(center, lineEnd) > MAX_GREEN_OFFSET_METERS) return layout;
  return { ...layout, terrain: { course: geometry, hole } };
}

export function listHazards({ terrain }: HoleLayout): Hazard[] {
  if (!terrain) return [];
  const { course, hole } = terrain;
  return [
    ...findHazardsInPlay('bunker', hole.bunkers, hole.line),
    ...findHazardsInPlay('water', [...course.water, ...course.sea], hole.line),
  ];
}

/** The next shot: where it is played from, and where it lands unless it goes for the green. */
export interface ShotPlan {
  origin: GeoPoint;
  isFromTee: boolean;
  landingPoint: GeoPoint | null;
}

/** Plans from `position` while the golfer is on the hole, and from the tee otherwise. */
export function planShot(
  { terrain, green }: HoleLayout,
  position: GeoPoint | null,
): ShotPlan | null {
  if (!terrain) {
    const isNearby = position && (!green || isWithinRange(position, green.center));
    return isNearby ? { origin: position, isFromTee: false, landingPoint: null } : null;
  }
  const { line } = terrain.hole;
  const origin = position && isOnHole(position, line) ? position : getPathEnds(line)[0];
  return { origin, isFromTee: origin !== position, landingPoint: findLandingPoint(origin, line) };
}
