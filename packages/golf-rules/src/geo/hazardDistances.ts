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
  /** The middle of the measured stretch, or its start when it can't be carried. */
  position: GeoPoint;
}

function sampleRing(ring: GeoPoint[]): GeoPoint[] {
  return listSegments(closeRing(ring)).flatMap(([start, end]) => {
    const length = Math.ceil(calculateDistanceMeters(start, end) / SAMPLE_SPACING_METERS);
    return Array.from({ length }, (_, index) => interpolatePoint(start, end, index / length));
  });
}

/** The `polygons` that come within 40 m of the line of play. */
export function findHazardsInPlay(
  kind: HazardKind,
  polygons: readonly GeoPoint[][][],
  line: readonly GeoPoint[],
): Hazard[] {
  const isInCorridor = createCorridorTest(line);
  return polygons
    .map((rings) => ({ kind, rings, edgePoints: rings.flatMap(sampleRing).filter(isInCorridor) }))
    .filter(({ edgePoints }) => edgePoints.length > 0);
}

function createCorridorTest(line: readonly GeoPoint[]): (point: GeoPoint) => boolean {
  const center = interpolatePoint(...getPathEnds(line), 0.5);
  const radiusMeters = Math.max(...line.map((point) => calculateDistanceMeters(center, point)));
  // The bounding circle rejects most of a coastline before the slower exact test.
  return (point) =>
    calculateDistanceMeters(center, point) <= radiusMeters + CORRIDOR_METERS &&
    calculateMetersToPath(point, line) <= CORRIDOR_METERS;
}

function measureStretch(
  origin: GeoPoint,
  [near, far]: [GeoPoint, GeoPoint],
): Omit<HazardDistance, 'kind' | 'side'> {
  const reachYards = calculateDistanceYards(origin, near);
  const carryYards = calculateDistanceYards(origin, far);
  return carryYards > MAX_REACH_YARDS + MAX_OVERSHOOT_YARDS
    ? { reachYards, carryYards: null, position: near }
    : { reachYards, carryYards, position: interpolatePoint(near, far, 0.5) };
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
  if (banks) return { kind, side: 'ahead', ...measureStretch(origin, banks) };

  const planePoints = edgePoints.map(createProjectionToward(origin, target).projectPoint);
  if (planePoints.some(({ y }) => y <= 0)) return null;

  const pointsByDistance = edgePoints
    .map((point) => ({ point, meters: calculateDistanceMeters(origin, point) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ point }) => point);
  const stretch = measureStretch(origin, getPathEnds(pointsByDistance));
  if (planePoints.every(({ x }) => x < 0)) return { kind, side: 'left', ...stretch };
  return { kind, side: planePoints.every(({ x }) => x > 0) ? 'right' : 'ahead', ...stretch };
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
