import type { GeoPoint } from '@tap-in/golf-rules';
import { bboxClip } from '@turf/bbox-clip';
import simplify from 'simplify-js';

import type { CourseGeometry, GeoPolygon } from '../../format/types';
import { listPolygons, type MapFeatures } from '../input/mapFeatures';
import type { HoleLine, MappedHole, Point, Polygon } from '../types';
import { assignHoleShapes } from './holeShapes';
import {
  calculateBox,
  convertToGeoPoint,
  getEnd,
  getRuler,
  getStart,
  measureDistanceToPolygon,
  sampleLine,
} from './measurements';
import { buildSea } from './sea';
import { indexByBox, indexPolygons } from './spatialIndex';

/** With the codec's grid, a green's outline stays within 0.4 m of the source. */
const TOLERANCE_METERS = { green: 0.3, bunker: 0.5, tee: 0.7, fairway: 1.2, water: 1.8 };
const MAX_WATER_DISTANCE_METERS = 120;
const WATER_CLIP_MARGIN_METERS = 1500;
const COASTLINE_MARGIN_METERS = 3000;

function simplifyRing(ring: Point[], toleranceMeters: number): GeoPoint[] {
  const [lngPerMeter, latPerMeter] = getRuler(getStart(ring)).offset([0, 0], 1, 1);
  const projected = ring.map(([lng, lat]) => ({ x: lng / lngPerMeter, y: lat / latPerMeter }));
  const simplified = simplify(projected, toleranceMeters, true);
  // A pot bunker would collapse into a triangle.
  return (simplified.length > 4 ? simplified : projected)
    .slice(0, -1)
    .map(({ x, y }) => ({ lat: y * latPerMeter, lng: x * lngPerMeter }));
}

function simplifyPolygons(polygons: Polygon[], kind: keyof typeof TOLERANCE_METERS): GeoPolygon[] {
  return polygons.map((polygon) =>
    polygon.map((ring) => simplifyRing(ring, TOLERANCE_METERS[kind])),
  );
}

/** Returns a function that collects and simplifies the shapes around some of `allHoles`. */
export function createGeometryBuilder(
  allHoles: HoleLine[],
  features: MapFeatures,
): (holes: MappedHole[]) => CourseGeometry {
  const shapesByLine = assignHoleShapes(allHoles, features);
  const searchWater = indexPolygons(features.water);
  const searchCoastlines = indexByBox(features.coastlines, calculateBox);

  const findWater = (samples: Point[]): Polygon[] => {
    const clipBox = calculateBox(samples, WATER_CLIP_MARGIN_METERS);
    return searchWater(samples, MAX_WATER_DISTANCE_METERS)
      .flatMap((coordinates) =>
        listPolygons(bboxClip({ type: 'Polygon', coordinates }, clipBox).geometry),
      )
      .filter((water) =>
        samples.some(
          (point) => measureDistanceToPolygon(point, water) <= MAX_WATER_DISTANCE_METERS,
        ),
      );
  };

  return (holes) => {
    const lineEnds = holes.map(({ line }) => getEnd(line));
    const water = findWater(holes.flatMap(({ line }) => [...sampleLine(line, 100), getEnd(line)]));
    const sea = buildSea(searchCoastlines(lineEnds, COASTLINE_MARGIN_METERS), lineEnds);
    return {
      holes: holes.map(({ number, line, green }) => {
        const { fairways = [], tees = [], bunkers = [] } = shapesByLine.get(line) ?? {};
        return {
          number,
          line: line.map(convertToGeoPoint),
          green: green?.outline.map((ring) => simplifyRing(ring, TOLERANCE_METERS.green)) ?? null,
          fairways: simplifyPolygons(fairways, 'fairway'),
          tees: simplifyPolygons(tees, 'tee'),
          bunkers: simplifyPolygons(bunkers, 'bunker'),
        };
      }),
      water: simplifyPolygons(water, 'water'),
      sea: simplifyPolygons(sea, 'water'),
    };
  };
}
