import { calculateDistanceMeters, calculateDistanceYards } from './distance';
import {
  calculateMetersToPath,
  closeRing,
  findRayCrossings,
  getPathEnds,
  interpolatePoint,
  listSegments,
} from './paths';
import { createProjectionToward } from './plane';
import type { GeoPoint } from '../round/types';

const CORRIDOR_METERS = 40;
const SAMPLE_SPACING_METERS = 5;
const MIN_REACH_YARDS = 15;
const MAX_REACH_YARDS = 330;
const MAX_CARRY_YARDS = 360;
/** Water that starts farther than this beyond the target is out of play. */
const MAX_OVERSHOOT_YARDS = 30;

export type HazardKind = 'bunker' | 'water';

export interface Hazard {
  kind: HazardKind;
  /** The outer ring followed by the inner rings. */
  rings: GeoPoint[][];
  /** Samples of the part of its edge that is close to the line of play. */
  edgePoints: GeoPoint[];
}

export interface HazardDistance {
  kind: HazardKind;
  side: 'left' | 'right' | 'ahead';
  reachYards: number;
  /** `null` for a hazard that ends too far away to carry. */
  carryYards: number | null;
  /** Where a label belongs: on the shot over crossed water, and otherwise at the outer edge. */
  position: GeoPoint;
}

function sampleEdge([start, end]: [GeoPoint, GeoPoint]): GeoPoint[] {
  const length = Math.ceil(calculateDistanceMeters(start, end) / SAMPLE_SPACING_METERS);
  return Array.from({ length }, (_, index) => interpolatePoint(start, end, index / length));
}

function sampleEdgesInCorridor(rings: GeoPoint[][], line: readonly GeoPoint[]): GeoPoint[] {
  const center = interpolatePoint(...getPathEnds(line), 0.5);
  const radiusMeters =
    CORRIDOR_METERS + Math.max(...line.map((point) => calculateDistanceMeters(center, point)));
  // The hole's bounding circle rejects most of a coastline before it is sampled.
  const canEnterCircle = ([start, end]: [GeoPoint, GeoPoint]): boolean =>
    calculateDistanceMeters(center, start) - calculateDistanceMeters(start, end) <= radiusMeters;

  return rings
    .flatMap((ring) => listSegments(closeRing(ring)))
    .filter(canEnterCircle)
    .flatMap(sampleEdge)
    .filter((point) => calculateMetersToPath(point, line) <= CORRIDOR_METERS);
}

/** The `polygons` that come within 40 m of the line of play. */
export function findHazardsInPlay(
  kind: HazardKind,
  polygons: readonly GeoPoint[][][],
  line: readonly GeoPoint[],
): Hazard[] {
  return polygons
    .map((rings) => ({ kind, rings, edgePoints: sampleEdgesInCorridor(rings, line) }))
    .filter(({ edgePoints }) => edgePoints.length > 0);
}

function measureStretch(
  origin: GeoPoint,
  [near, far]: [GeoPoint, GeoPoint],
): Pick<HazardDistance, 'reachYards' | 'carryYards'> {
  const carryYards = calculateDistanceYards(origin, far);
  return {
    reachYards: calculateDistanceYards(origin, near),
    carryYards: carryYards > MAX_CARRY_YARDS ? null : carryYards,
  };
}

/** The banks of the first stretch of `water` on the line from `origin` to `target`. */
function findCrossedBanks(
  origin: GeoPoint,
  target: GeoPoint,
  water: Hazard,
): [GeoPoint, GeoPoint] | undefined {
  const maxYards = calculateDistanceYards(origin, target) + MAX_OVERSHOOT_YARDS;
  const crossings = findRayCrossings(origin, target, water.rings);
  // An odd count means that `origin` is over the water, so the first crossing is a way out.
  const [firstStretch] = listSegments(crossings.slice(crossings.length % 2));
  return firstStretch && calculateDistanceYards(origin, firstStretch[0]) <= maxYards
    ? firstStretch
    : undefined;
}

function measureHazard(origin: GeoPoint, target: GeoPoint, hazard: Hazard): HazardDistance | null {
  const { kind, edgePoints } = hazard;
  const banks = kind === 'water' && findCrossedBanks(origin, target, hazard);
  if (banks) {
    return {
      kind,
      side: 'ahead',
      position: interpolatePoint(...banks, 0.5),
      ...measureStretch(origin, banks),
    };
  }

  const { projectPoint } = createProjectionToward(origin, target);
  const samples = edgePoints.map((point) => ({ point, ...projectPoint(point) }));
  if (samples.some(({ y }) => y <= 0)) return null;

  const [nearest, farthest] = getPathEnds(
    samples.sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y)),
  );
  const [leftmost, rightmost] = getPathEnds(samples.sort((a, b) => a.x - b.x));
  const stretch = measureStretch(origin, [nearest.point, farthest.point]);
  if (leftmost.x > 0) return { kind, side: 'right', position: rightmost.point, ...stretch };
  return { kind, side: rightmost.x < 0 ? 'left' : 'ahead', position: leftmost.point, ...stretch };
}

/**
 * The hazards within one shot from `origin` toward `target`, nearest first. Water that the shot
 * crosses is measured along the shot. Any other hazard is measured to its nearest and farthest edge.
 */
export function calculateHazardDistances(
  origin: GeoPoint,
  target: GeoPoint,
  hazards: readonly Hazard[],
): HazardDistance[] {
  return hazards
    .flatMap((hazard) => measureHazard(origin, target, hazard) ?? [])
    .filter(({ reachYards }) => reachYards >= MIN_REACH_YARDS && reachYards <= MAX_REACH_YARDS)
    .sort((a, b) => a.reachYards - b.reachYards);
}
