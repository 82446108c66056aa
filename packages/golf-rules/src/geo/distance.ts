import type { GeoPoint } from '../round/types';

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const METERS_PER_YARD = 0.9144;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMeters(from: GeoPoint, to: GeoPoint): number {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const latitudeScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return (
    2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + latitudeScale * longitudeTerm))
  );
}

/** Great-circle distance in whole yards. */
export function calculateDistanceYards(from: GeoPoint, to: GeoPoint): number {
  return Math.round(calculateDistanceMeters(from, to) / METERS_PER_YARD);
}
