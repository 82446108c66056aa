import type { GeoPoint } from '@tap-in/golf-rules';

// These share no code or formula with the app: it uses haversine and segment intersections.
const EARTH_RADIUS_YARDS = 6_967_420;
const STEP_YARDS = 0.02;

/** The spherical law of cosines. */
function measureYards(from: GeoPoint, to: GeoPoint) {
  const [fromLat, toLat, lngDelta] = [from.lat, to.lat, to.lng - from.lng].map(
    (degrees) => (degrees * Math.PI) / 180,
  ) as [number, number, number];
  const cosine =
    Math.sin(fromLat) * Math.sin(toLat) + Math.cos(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return Math.acos(cosine) * EARTH_RADIUS_YARDS;
}

/** The angles that a ring's edges subtend add up to a full turn only around a point inside it. */
function isInsideRing({ lat, lng }: GeoPoint, ring: GeoPoint[]) {
  const angles = ring.map((vertex) => Math.atan2(vertex.lat - lat, vertex.lng - lng));
  const turns = angles.map((angle, index) => angle - angles.at(index - 1)!);
  const totalTurn = turns.reduce(
    (total, turn) => total + Math.atan2(Math.sin(turn), Math.cos(turn)),
    0,
  );
  return Math.abs(totalTurn) > Math.PI;
}

/** Unrounded front, center and back, found by stepping along the line through the green. */
export function calculateReferenceDistances(
  position: GeoPoint,
  center: GeoPoint,
  outline: GeoPoint[],
) {
  const centerYards = measureYards(position, center);
  const yardsOnGreen: number[] = [];
  for (let yards = Math.max(0, centerYards - 60); yards < centerYards + 60; yards += STEP_YARDS) {
    const point = {
      lat: position.lat + ((center.lat - position.lat) * yards) / centerYards,
      lng: position.lng + ((center.lng - position.lng) * yards) / centerYards,
    };
    if (isInsideRing(point, outline)) yardsOnGreen.push(yards);
  }
  return [yardsOnGreen[0]!, centerYards, yardsOnGreen.at(-1)!];
}
