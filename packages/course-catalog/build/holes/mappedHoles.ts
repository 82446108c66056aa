import { LIMITS, METERS_PER_YARD } from '@tap-in/golf-rules';
import { orderBy } from 'es-toolkit';

import { isInRange, isLengthPlausible } from '../cards/holeFigures';
import { findConnectedGroups } from '../collections';
import { findEnclosingFacility } from '../courses/facilities';
import {
  calculateBox,
  getEnd,
  getStart,
  measureDistance,
  measureDistanceToLine,
  measureLength,
} from '../geometry/measurements';
import { indexByBox, type BoxSearch } from '../geometry/spatialIndex';
import type { Facility, HoleLine, MappedHole, OrientedHole } from '../types';
import { decodeConcatenatedRefs, MAX_HOLE_NUMBER, parseHoleRef } from './holeRefs';

const MAX_SITE_GAP_METERS = 700;
const MAX_DUPLICATE_DISTANCE_METERS = 20;
const PRACTICE_PATTERN = /practice|putting|\brange\b/i;

function measureYards({ line }: HoleLine): number {
  return Math.round(measureLength(line) / METERS_PER_YARD);
}

export function isPlayableLine(hole: HoleLine): boolean {
  return hole.tags.disused !== 'yes' && isInRange(measureYards(hole), LIMITS.holeYards);
}

function createMappedHole(hole: OrientedHole, searchFacilities: BoxSearch<Facility>): MappedHole[] {
  const { tags, line } = hole;
  const ref = parseHoleRef(tags);
  if (!ref || PRACTICE_PATTERN.test(ref.label ?? '')) return [];
  const yards = measureYards(hole);
  const par = Number(tags.par ?? tags['golf:par']);
  const facilities = searchFacilities(line);
  return [
    {
      ...hole,
      ...ref,
      yards,
      par: isLengthPlausible(par, yards) ? par : null,
      strokeIndex: Number(tags['handicap:men'] ?? tags.handicap) || null,
      facility:
        findEnclosingFacility(getEnd(line), facilities) ??
        findEnclosingFacility(getStart(line), facilities),
    },
  ];
}

function repeatsHole(hole: MappedHole, preferred: MappedHole): boolean {
  if (hole.number !== preferred.number) return false;
  const end = getEnd(hole.line);
  // A line without a green that ends on the preferred line is one shot of the same hole.
  const distance = hole.green
    ? measureDistance(end, getEnd(preferred.line))
    : measureDistanceToLine(end, preferred.line);
  return distance <= MAX_DUPLICATE_DISTANCE_METERS;
}

/** Keeps one of the lines that give a hole twice, from two sources or from two tees. */
function removeDuplicateHoles(holes: MappedHole[]): MappedHole[] {
  const rankedHoles = orderBy(
    holes,
    [({ green }) => green !== null, ({ tags }) => Object.keys(tags).length, 'yards'],
    ['desc'],
  );
  return rankedHoles.filter(
    (hole, index) => rankedHoles.findIndex((other) => repeatsHole(hole, other)) === index,
  );
}

/** Numbers the holes and groups them into sites: clusters that hold one or more whole courses. */
export function groupHolesIntoSites(
  orientedHoles: OrientedHole[],
  searchFacilities: BoxSearch<Facility>,
): MappedHole[][] {
  const holes = orientedHoles.flatMap((hole) => createMappedHole(hole, searchFacilities));
  const searchHoles = indexByBox(holes, ({ line }) => calculateBox(line));
  return findConnectedGroups(holes, ({ line }) => searchHoles(line, MAX_SITE_GAP_METERS)).map(
    (site) =>
      removeDuplicateHoles(decodeConcatenatedRefs(site)).filter(
        ({ number }) => number <= MAX_HOLE_NUMBER,
      ),
  );
}
