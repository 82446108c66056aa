import { calculateDistanceYards } from './distance';
import type { GeoPoint } from '../round/types';

const MAX_GOOD_ACCURACY_METERS = 30;
const MAX_RANGE_YARDS = 999;

export function isGpsWeak(accuracyMeters: number | null): boolean {
  return accuracyMeters !== null && accuracyMeters > MAX_GOOD_ACCURACY_METERS;
}

/** False when `position` is farther from `target` than any hole is long. */
export function isWithinRange(position: GeoPoint, target: GeoPoint): boolean {
  return calculateDistanceYards(position, target) <= MAX_RANGE_YARDS;
}
