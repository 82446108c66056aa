import type { GeoPoint } from '@tap-in/golf-rules';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import CheapRuler from 'cheap-ruler';
import { memoize } from 'es-toolkit';

import type { BoundingBox, Point, Polygon } from '../types';

const RULERS_PER_DEGREE = 50;

const getBandRuler = memoize((band: number) => new CheapRuler(band / RULERS_PER_DEGREE, 'meters'));

/** Returns a ruler that measures in meters around `point`, to within 0.1%. */
export function getRuler(point: Point): CheapRuler {
  return getBandRuler(Math.round(point[1] * RULERS_PER_DEGREE));
}

function getPointAt(points: Point[], index: number): Point {
  const point = points.at(index);
  if (!point) throw new RangeError('points must not be empty');
  return point;
}

export function getStart(line: Point[]): Point {
  return getPointAt(line, 0);
}

export function getEnd(line: Point[]): Point {
  return getPointAt(line, -1);
}

export function getOuterRing(polygon: Polygon): Point[] {
  return polygon[0] ?? [];
}

export function measureDistance(from: Point, to: Point): number {
  return getRuler(from).distance(from, to);
}

export function measureLength(line: Point[]): number {
  return getRuler(getStart(line)).lineDistance(line);
}

export function measureArea(polygon: Polygon): number {
  const outerRing = getOuterRing(polygon);
  return getRuler(getStart(outerRing)).area([outerRing]);
}

export function measureDistanceToLine(point: Point, line: Point[]): number {
  return measureDistance(point, getRuler(point).pointOnLine(line, point).point);
}

/** Returns 0 for a point inside `polygon`. */
export function measureDistanceToPolygon(point: Point, polygon: Polygon): number {
  if (containsPoint(polygon, point)) return 0;
  return Math.min(...polygon.map((ring) => measureDistanceToLine(point, ring)));
}

export function containsPoint(polygon: Polygon, point: Point): boolean {
  return booleanPointInPolygon(point, { type: 'Polygon', coordinates: polygon });
}

/** Returns points every `spacingMeters` along `line`, starting with its first point. */
export function sampleLine(line: Point[], spacingMeters: number): Point[] {
  const ruler = getRuler(getStart(line));
  const length = Math.floor(measureLength(line) / spacingMeters) + 1;
  return Array.from({ length }, (_, index) => ruler.along(line, index * spacingMeters));
}

export function calculateBox(points: Point[], marginMeters = 0): BoundingBox {
  const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates: points });
  return getRuler([west, south]).bufferBBox([west, south, east, north], marginMeters);
}

export function calculateBoxCenter(points: Point[]): Point {
  const [west, south, east, north] = calculateBox(points);
  return [(west + east) / 2, (south + north) / 2];
}

export function convertToGeoPoint([lng, lat]: Point): GeoPoint {
  return { lat, lng };
}
