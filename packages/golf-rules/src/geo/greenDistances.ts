import { calculateDistanceYards } from './distance';
import { findRayCrossings } from './paths';
import type { GeoPoint } from '../round/types';

export interface Green {
  center: GeoPoint;
  /** A ring around `center`, or `null` when only the center is known. */
  outline: GeoPoint[] | null;
}

/** In yards. `front` and `back` are `null` for a green without an outline. */
export interface GreenDistances {
  front: number | null;
  center: number;
  back: number | null;
}

/** Drops `mappedOutline` when `center` is outside it, which means that the golfer moved the green. */
export function createGreen(center: GeoPoint, mappedOutline: GeoPoint[] = []): Green {
  const pointToNorth = { ...center, lat: center.lat + 1 };
  const isInside = findRayCrossings(center, pointToNorth, [mappedOutline]).length % 2 === 1;
  return { center, outline: isInside ? mappedOutline : null };
}

/**
 * Front and back are where the line from `position` through the center first enters and last leaves
 * the outline. On the green the front is 0.
 */
export function calculateGreenDistances(position: GeoPoint, green: Green): GreenDistances {
  const edgeYards = findRayCrossings(position, green.center, [green.outline ?? []]).map((edge) =>
    calculateDistanceYards(position, edge),
  );
  const isOnGreen = edgeYards.length % 2 === 1;
  return {
    front: isOnGreen ? 0 : (edgeYards[0] ?? null),
    center: calculateDistanceYards(position, green.center),
    back: edgeYards.at(-1) ?? null,
  };
}
