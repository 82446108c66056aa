import { centerOfMass } from '@turf/center-of-mass';
import { minBy } from 'es-toolkit';

import {
  containsPoint,
  getEnd,
  getStart,
  measureArea,
  measureDistance,
  measureDistanceToPolygon,
} from '../geometry/measurements';
import { indexPolygons } from '../geometry/spatialIndex';
import type { Green, HoleLine, OrientedHole, Point, Polygon } from '../types';

const MAX_GREEN_DISTANCE_METERS = 15;
/** Larger than any double green, so such a shape is a mistagged fairway. */
const MAX_GREEN_AREA_SQUARE_METERS = 6000;
/** Lines that end further apart than this on one green play to separate halves of it. */
const MIN_DOUBLE_GREEN_SEPARATION_METERS = 15;

interface GreenContact {
  outline: Polygon;
  distance: number;
}

interface HoleContact extends HoleLine {
  contact: GreenContact | undefined;
}

/** Collects, per green, the line ends that are inside it. */
function collectLineEnds(holes: HoleContact[]): Map<Polygon, Point[]> {
  const lineEnds = new Map<Polygon, Point[]>();
  for (const { line, contact } of holes) {
    if (contact?.distance !== 0) continue;
    lineEnds.set(contact.outline, [...(lineEnds.get(contact.outline) ?? []), getEnd(line)]);
  }
  return lineEnds;
}

function createGreen(
  lineEnd: Point,
  { outline, distance }: GreenContact,
  lineEnds: Point[],
): Green | null {
  // A line that only ends beside another hole's green has no green of its own.
  if (distance > 0 && lineEnds.length > 0) return null;
  const isDoubleGreen = lineEnds.some(
    (otherEnd) => measureDistance(lineEnd, otherEnd) > MIN_DOUBLE_GREEN_SEPARATION_METERS,
  );
  const [lng = 0, lat = 0] = centerOfMass({ type: 'Polygon', coordinates: outline.slice(0, 1) })
    .geometry.coordinates;
  if (!isDoubleGreen && containsPoint(outline, [lng, lat])) return { outline, center: [lng, lat] };
  return distance === 0 ? { outline, center: lineEnd } : null;
}

/** Reverses the lines that run from green to tee, and gives each line the green at its end. */
export function attachGreens(holeLines: HoleLine[], greens: Polygon[]): OrientedHole[] {
  const searchGreens = indexPolygons(
    greens.filter((green) => measureArea(green) <= MAX_GREEN_AREA_SQUARE_METERS),
  );
  const findContact = (point: Point): GreenContact | undefined =>
    minBy(
      searchGreens([point], MAX_GREEN_DISTANCE_METERS)
        .map((outline) => ({ outline, distance: measureDistanceToPolygon(point, outline) }))
        .filter(({ distance }) => distance <= MAX_GREEN_DISTANCE_METERS),
      ({ distance }) => distance,
    );

  const drawnHoles = holeLines.map((hole) => ({
    ...hole,
    contact: findContact(getEnd(hole.line)),
  }));
  const drawnEnds = collectLineEnds(drawnHoles);
  const orientedHoles = drawnHoles.map((hole) => {
    if (hole.contact?.distance === 0) return hole;
    // A tee is often beside the previous green, so only a start inside an unclaimed green counts.
    const contact = findContact(getStart(hole.line));
    const isReversed = contact?.distance === 0 && !drawnEnds.has(contact.outline);
    return isReversed ? { ...hole, line: hole.line.toReversed(), contact } : hole;
  });

  const lineEnds = collectLineEnds(orientedHoles);
  return orientedHoles.map(({ tags, line, contact }) => ({
    tags,
    line,
    green: contact ? createGreen(getEnd(line), contact, lineEnds.get(contact.outline) ?? []) : null,
  }));
}
