import { calculateDistanceYards } from './distance';
import { calculateMetersToPath, getPathEnds } from './paths';
import type { GeoPoint } from '../round/types';

const MAX_OFFSET_METERS = 120;
const MAX_APPROACH_YARDS = 240;
const MIN_LAYUP_YARDS = 100;

/** Whether a golfer at `position` can be playing the hole whose line of play is `line`. */
export function isOnHole(position: GeoPoint, line: readonly GeoPoint[]): boolean {
  return calculateMetersToPath(position, line) <= MAX_OFFSET_METERS;
}

/** The next bend of `line` that is a full shot ahead, or `null` when play goes straight to the green. */
export function findLandingPoint(position: GeoPoint, line: readonly GeoPoint[]): GeoPoint | null {
  const [, lineEnd] = getPathEnds(line);
  const remainingYards = calculateDistanceYards(position, lineEnd);
  if (remainingYards <= MAX_APPROACH_YARDS) return null;

  const isFullShotAhead = (bend: GeoPoint): boolean =>
    calculateDistanceYards(position, bend) >= MIN_LAYUP_YARDS &&
    calculateDistanceYards(bend, lineEnd) < remainingYards;
  return line.slice(1, -1).find(isFullShotAhead) ?? null;
}
