import { isPresent } from '../arithmetic';
import { calculateDistanceYards } from './distance';
import type { GeoPoint, Shot } from '../round/types';

/**
 * The yards of each of one hole's `shots`: to its "Ball finished here" mark, else to the next
 * shot, else `null`.
 */
export function calculateShotDistances(shots: readonly Shot[]): (number | null)[] {
  return shots.map((shot, index) => {
    const end = shot.finish ?? shots[index + 1]?.start;
    return end ? calculateDistanceYards(shot.start, end) : null;
  });
}

/** Every marked position of one hole's `shots`, in the order played. */
export function listShotPoints(shots: readonly Shot[]): GeoPoint[] {
  return shots.flatMap(({ start, finish }) => [start, finish]).filter(isPresent);
}
