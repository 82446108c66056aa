import type { Feature, Geometry, Position } from 'geojson';

import { calculateBoxCenter, getOuterRing } from '../geometry/measurements';
import type { HoleLine, Point, Polygon, Tags } from '../types';

export type MapFeature = Feature<Geometry, Tags>;

export interface FacilityFeature {
  id: string;
  tags: Tags;
  position: Point;
  boundary: Polygon[];
}

export interface MapFeatures {
  facilities: FacilityFeature[];
  holeLines: HoleLine[];
  greens: Polygon[];
  fairways: Polygon[];
  tees: Polygon[];
  bunkers: Polygon[];
  water: Polygon[];
  coastlines: Point[][];
}

const KINDS_BY_GOLF_TAG: Partial<Record<string, keyof MapFeatures>> = {
  hole: 'holeLines',
  green: 'greens',
  fairway: 'fairways',
  tee: 'tees',
  bunker: 'bunkers',
  water_hazard: 'water',
  lateral_water_hazard: 'water',
};

/** Returns `null` for a feature that the catalog does not use. */
export function classifyFeature(tags: Tags): keyof MapFeatures | null {
  // `golf` comes first, because some greens also carry `leisure=golf_course`.
  const golfKind = KINDS_BY_GOLF_TAG[tags.golf ?? ''];
  if (golfKind) return golfKind;
  if (tags.leisure === 'golf_course') return 'facilities';
  if (tags.natural === 'coastline') return 'coastlines';
  return tags.natural === 'water' ? 'water' : null;
}

function convertToPoint([lng = 0, lat = 0]: Position): Point {
  return [lng, lat];
}

/** Lists the parts of a polygon or multipolygon, without degenerate rings. */
export function listPolygons(geometry: Geometry): Polygon[] {
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') return [];
  return (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates)
    .map((rings) =>
      rings.filter((ring) => ring.length >= 4).map((ring) => ring.map(convertToPoint)),
    )
    .filter((rings) => rings.length > 0);
}

function listPoints(geometry: Geometry): Point[] {
  if (geometry.type === 'Point') return [convertToPoint(geometry.coordinates)];
  if (geometry.type === 'LineString') return geometry.coordinates.map(convertToPoint);
  return listPolygons(geometry).flatMap(getOuterRing);
}

function addFeature(features: MapFeatures, { id, properties: tags, geometry }: MapFeature): void {
  const kind = classifyFeature(tags);
  if (kind === 'facilities') {
    const points = listPoints(geometry);
    if (points.length === 0) return;
    const position = calculateBoxCenter(points);
    features.facilities.push({ id: String(id), tags, position, boundary: listPolygons(geometry) });
  } else if (kind === 'holeLines') {
    if (geometry.type === 'LineString')
      features.holeLines.push({ tags, line: listPoints(geometry) });
  } else if (kind === 'coastlines') {
    features.coastlines.push(listPoints(geometry));
  } else if (kind) {
    features[kind].push(...listPolygons(geometry));
  }
}

/** Parses newline-delimited GeoJSON features and groups them by kind. */
export function parseMapFeatures(text: string): MapFeatures {
  const features: MapFeatures = {
    facilities: [],
    holeLines: [],
    greens: [],
    fairways: [],
    tees: [],
    bunkers: [],
    water: [],
    coastlines: [],
  };
  for (const line of text.split('\n')) {
    if (line.trim() !== '') addFeature(features, JSON.parse(line));
  }
  return features;
}
