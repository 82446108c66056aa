import { randomUUID } from 'node:crypto';

import type { GeoPoint, Shot } from '../src';

/** At the equator, on a sphere with a radius of 6,371,008.8 m. */
const YARDS_PER_DEGREE = 121_604.42;

/** A point in yards east and north of latitude 0, longitude 0. */
export function buildPoint(eastYards: number, northYards: number): GeoPoint {
  return { lat: northYards / YARDS_PER_DEGREE, lng: eastYards / YARDS_PER_DEGREE };
}

export function buildRectangle(edges: {
  west: number;
  east: number;
  south: number;
  north: number;
}) {
  const { west, east, south, north } = edges;
  return [
    buildPoint(west, south),
    buildPoint(east, south),
    buildPoint(east, north),
    buildPoint(west, north),
  ];
}

export function buildShot(start: GeoPoint, options: Partial<Shot> = {}): Shot {
  return { id: randomUUID(), start, finish: null, club: 'Driver', quality: null, ...options };
}
