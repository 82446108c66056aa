import polyline from '@mapbox/polyline';
import type { GeoPoint } from '@tap-in/golf-rules';

import type { CourseGeometry, GeoPolygon } from './types';

/**
 * Grid units per degree. A polyline stores a step of up to 15 units in one character, so each kind
 * of shape uses the coarsest grid that does not show: 0.11 m, 0.44 m and 1.1 m.
 */
const FINE_GRID = 1_000_000;
const MEDIUM_GRID = 250_000;
const COARSE_GRID = 100_000;

/** One encoded polyline per ring. */
type EncodedPolygon = string[];

type EncodedHole = [
  number: number,
  line: string,
  green: EncodedPolygon | null,
  fairways: EncodedPolygon[],
  tees: EncodedPolygon[],
  bunkers: EncodedPolygon[],
];

interface EncodedGeometry {
  /** Coordinates are offsets from this point, which shortens the first point of every ring. */
  origin: GeoPoint;
  holes: EncodedHole[];
  water: EncodedPolygon[];
  sea: EncodedPolygon[];
}

export function encodeCourseGeometry(geometry: CourseGeometry): string {
  const origin = geometry.holes[0]?.line[0] ?? { lat: 0, lng: 0 };
  const encodePath = (path: GeoPoint[], grid: number): string =>
    polyline.encode(
      path.map(({ lat, lng }) => [(lat - origin.lat) * grid, (lng - origin.lng) * grid]),
      0,
    );
  const encodePolygons = (polygons: GeoPolygon[], grid: number): EncodedPolygon[] =>
    polygons.map((polygon) => polygon.map((ring) => encodePath(ring, grid)));

  return JSON.stringify({
    origin,
    holes: geometry.holes.map((hole) => [
      hole.number,
      encodePath(hole.line, FINE_GRID),
      hole.green?.map((ring) => encodePath(ring, FINE_GRID)) ?? null,
      encodePolygons(hole.fairways, COARSE_GRID),
      encodePolygons(hole.tees, MEDIUM_GRID),
      encodePolygons(hole.bunkers, MEDIUM_GRID),
    ]),
    water: encodePolygons(geometry.water, COARSE_GRID),
    sea: encodePolygons(geometry.sea, COARSE_GRID),
  } satisfies EncodedGeometry);
}

export function decodeCourseGeometry(encodedGeometry: string): CourseGeometry {
  const { origin, holes, water, sea }: EncodedGeometry = JSON.parse(encodedGeometry);
  const decodePath = (path: string, grid: number): GeoPoint[] =>
    polyline.decode(path, 0).map(([latOffset, lngOffset]) => ({
      lat: origin.lat + latOffset / grid,
      lng: origin.lng + lngOffset / grid,
    }));
  const decodePolygons = (polygons: EncodedPolygon[], grid: number): GeoPolygon[] =>
    polygons.map((polygon) => polygon.map((ring) => decodePath(ring, grid)));

  return {
    holes: holes.map(([number, line, green, fairways, tees, bunkers]) => ({
      number,
      line: decodePath(line, FINE_GRID),
      green: green?.map((ring) => decodePath(ring, FINE_GRID)) ?? null,
      fairways: decodePolygons(fairways, COARSE_GRID),
      tees: decodePolygons(tees, MEDIUM_GRID),
      bunkers: decodePolygons(bunkers, MEDIUM_GRID),
    })),
    water: decodePolygons(water, COARSE_GRID),
    sea: decodePolygons(sea, COARSE_GRID),
  };
}
