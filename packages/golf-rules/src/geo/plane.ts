import { convertToRadians, EARTH_RADIUS_METERS } from './distance';
import type { GeoPoint } from '../round/types';

const METERS_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_METERS;

/** Meters from a projection's origin: `y` along its bearing and `x` to the right of it. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface Projection {
  projectPoint: (point: GeoPoint) => PlanePoint;
  unprojectPoint: (point: PlanePoint) => GeoPoint;
}

/** An equirectangular projection around `origin`, for areas the size of a course. */
export function createProjection(origin: GeoPoint, bearingDegrees = 0): Projection {
  const metersPerLngDegree = METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat));
  const sine = Math.sin(convertToRadians(bearingDegrees));
  const cosine = Math.cos(convertToRadians(bearingDegrees));

  return {
    projectPoint({ lat, lng }) {
      const east = (lng - origin.lng) * metersPerLngDegree;
      const north = (lat - origin.lat) * METERS_PER_DEGREE;
      return { x: east * cosine - north * sine, y: east * sine + north * cosine };
    },
    unprojectPoint: ({ x, y }) => ({
      lat: origin.lat + (y * cosine - x * sine) / METERS_PER_DEGREE,
      lng: origin.lng + (x * cosine + y * sine) / metersPerLngDegree,
    }),
  };
}

/** Degrees clockwise from north, from 0 up to 360. */
export function calculateBearing(from: GeoPoint, to: GeoPoint): number {
  const { x, y } = createProjection(from).projectPoint(to);
  return (Math.atan2(x, y) / convertToRadians(1) + 360) % 360;
}

/** A projection whose `y` axis runs from `origin` through `target`. */
export function createProjectionToward(origin: GeoPoint, target: GeoPoint): Projection {
  return createProjection(origin, calculateBearing(origin, target));
}
