import { calculateSum } from '../arithmetic';
import { calculateDistanceMeters } from './distance';
import { createProjection, createProjectionToward } from './plane';
import type { GeoPoint } from '../round/types';

export function listSegments<Point>(path: readonly Point[]): [Point, Point][] {
  return path.flatMap((start, index): [Point, Point][] => {
    const end = path[index + 1];
    return end === undefined ? [] : [[start, end]];
  });
}

/** The path that follows `ring` back to its first point. */
export function closeRing<Point>(ring: readonly Point[]): Point[] {
  return [...ring, ...ring.slice(0, 1)];
}

export function getPathEnds<Point>(path: readonly Point[]): [start: Point, end: Point] {
  const [start] = path;
  const end = path.at(-1);
  if (start === undefined || end === undefined) throw new RangeError('path must not be empty');
  return [start, end];
}

export function interpolatePoint(start: GeoPoint, end: GeoPoint, fraction: number): GeoPoint {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  };
}

export function calculatePathMeters(path: readonly GeoPoint[]): number {
  return calculateSum(listSegments(path).map((segment) => calculateDistanceMeters(...segment)));
}

/** Returns the end of `path` when `distanceMeters` exceeds its length. */
export function findPointAlongPath(path: readonly GeoPoint[], distanceMeters: number): GeoPoint {
  let remainingMeters = distanceMeters;
  for (const [start, end] of listSegments(path)) {
    const segmentMeters = calculateDistanceMeters(start, end);
    if (remainingMeters < segmentMeters) {
      return interpolatePoint(start, end, remainingMeters / segmentMeters);
    }
    remainingMeters -= segmentMeters;
  }
  return getPathEnds(path)[1];
}

export function calculateMetersToPath(point: GeoPoint, path: readonly GeoPoint[]): number {
  const segments = listSegments(path.map(createProjection(point).projectPoint));
  return Math.min(
    ...segments.map(([start, end]) => {
      const deltaX = end.x - start.x;
      const deltaY = end.y - start.y;
      const fraction = -(start.x * deltaX + start.y * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
      const clampedFraction = Math.min(1, Math.max(0, fraction));
      return Math.hypot(start.x + deltaX * clampedFraction, start.y + deltaY * clampedFraction);
    }),
  );
}

/**
 * The points where the ray from `origin` through `target` crosses `rings`, nearest first. Their
 * count is odd when `origin` is inside the polygon.
 */
export function findRayCrossings(
  origin: GeoPoint,
  target: GeoPoint,
  rings: readonly (readonly GeoPoint[])[],
): GeoPoint[] {
  const { projectPoint, unprojectPoint } = createProjectionToward(origin, target);
  return rings
    .flatMap((ring) => listSegments(closeRing(ring).map(projectPoint)))
    .filter(([start, end]) => start.x > 0 !== end.x > 0)
    .map(([start, end]) => start.y + ((end.y - start.y) * start.x) / (start.x - end.x))
    .filter((y) => y > 0)
    .sort((a, b) => a - b)
    .map((y) => unprojectPoint({ x: 0, y }));
}
