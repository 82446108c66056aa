import { minBy } from 'es-toolkit';

import type { MapFeatures } from '../input/mapFeatures';
import type { HoleLine, Point, Polygon } from '../types';
import {
  calculateBox,
  calculateBoxCenter,
  containsPoint,
  getOuterRing,
  getRuler,
  getStart,
  measureDistanceToLine,
  measureLength,
  sampleLine,
} from './measurements';
import { indexByBox } from './spatialIndex';

const MAX_TEE_OFFSET_METERS = 35;
const MAX_BUNKER_OFFSET_METERS = 55;
const MAX_FAIRWAY_OFFSET_METERS = 20;
const SAMPLE_SPACING_METERS = 20;
/** A second hole shares a fairway when this many of its samples are inside it. */
const MIN_SHARED_SAMPLE_COUNT = 4;

type HoleShapes = Pick<MapFeatures, 'fairways' | 'tees' | 'bunkers'>;

interface Corridor {
  line: Point[];
  /** The part of the line along which tee boxes lie. */
  teeSection: Point[];
  /** The part where balls land. It excludes the tee, which is beside the previous hole's bunkers. */
  landingSection: Point[];
  landingSamples: Point[];
  shapes: HoleShapes;
}

function createCorridor({ line }: HoleLine): Corridor {
  const ruler = getRuler(getStart(line));
  const length = measureLength(line);
  const landingSection = ruler.lineSliceAlong(length * 0.3, length, line);
  return {
    line,
    teeSection: ruler.lineSliceAlong(0, length * 0.35, line),
    landingSection,
    landingSamples: sampleLine(landingSection, SAMPLE_SPACING_METERS),
    shapes: { fairways: [], tees: [], bunkers: [] },
  };
}

function findNearestCorridor(
  shape: Polygon,
  candidates: Corridor[],
  section: 'teeSection' | 'landingSection',
  maxOffsetMeters: number,
): Corridor | undefined {
  const ring = getOuterRing(shape);
  const center = calculateBoxCenter(ring);
  const nearest = minBy(candidates, (corridor) => measureDistanceToLine(center, corridor[section]));
  const isInRange =
    nearest &&
    ring.some((point) => measureDistanceToLine(point, nearest[section]) <= maxOffsetMeters);
  return isInRange ? nearest : undefined;
}

function findFairwayCorridors(fairway: Polygon, candidates: Corridor[]): Corridor[] {
  const outline = [getOuterRing(fairway)];
  const sampleCounts = candidates.map(
    ({ landingSamples }) => landingSamples.filter((point) => containsPoint(outline, point)).length,
  );
  const threshold = Math.min(Math.max(0, ...sampleCounts), MIN_SHARED_SAMPLE_COUNT);
  if (threshold > 0)
    return candidates.filter((_, index) => (sampleCounts[index] ?? 0) >= threshold);
  const nearest = findNearestCorridor(
    fairway,
    candidates,
    'landingSection',
    MAX_FAIRWAY_OFFSET_METERS,
  );
  return nearest ? [nearest] : [];
}

/**
 * Distributes fairways, tees and bunkers among `holes`, keyed by each hole's `line`. Pass the holes
 * that end up unmapped too, or their shapes go to a neighbor.
 */
export function assignHoleShapes(holes: HoleLine[], shapes: HoleShapes): Map<Point[], HoleShapes> {
  const corridors = holes.map(createCorridor);
  const searchCorridors = indexByBox(corridors, ({ line }) => calculateBox(line));
  const listCandidates = (shape: Polygon): Corridor[] =>
    searchCorridors(getOuterRing(shape), MAX_BUNKER_OFFSET_METERS);

  for (const fairway of shapes.fairways) {
    for (const corridor of findFairwayCorridors(fairway, listCandidates(fairway))) {
      corridor.shapes.fairways.push(fairway);
    }
  }
  for (const tee of shapes.tees) {
    const corridor = findNearestCorridor(
      tee,
      listCandidates(tee),
      'teeSection',
      MAX_TEE_OFFSET_METERS,
    );
    corridor?.shapes.tees.push(tee);
  }
  for (const bunker of shapes.bunkers) {
    const corridor = findNearestCorridor(
      bunker,
      listCandidates(bunker),
      'landingSection',
      MAX_BUNKER_OFFSET_METERS,
    );
    corridor?.shapes.bunkers.push(bunker);
  }
  return new Map(corridors.map((corridor) => [corridor.line, corridor.shapes]));
}
