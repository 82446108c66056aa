import { LIMITS, METERS_PER_YARD } from '@tap-in/golf-rules';
import { orderBy, uniqWith } from 'es-toolkit';

import { isInRange, isLengthPlausible } from '../cards/holeFigures';
import { findConnectedGroups } from '../collections';
import { findEnclosingFacility } from '../courses/facilities';
import {
  calculateBox,
  getEnd,
  getStart,
  measureDistance,
  measureLength,
} from '../geometry/measurements';
import { indexByBox, type BoxSearch } from '../geometry/spatialIndex';
import type { Facility, HoleLine, MappedHole, OrientedHole } from '../types';
import { decodeConcatenatedRefs, MAX_HOLE_NUMBER, parseHoleRef } from './holeRefs';

const MAX_SITE_GAP_METERS = 700;
const MAX_DUPLICATE_DISTANCE_METERS = 15;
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

/** Keeps one of the lines that give a hole twice, from two sources or from two tees. */
function removeDuplicateHoles(holes: MappedHole[]): MappedHole[] {
  return uniqWith(
    orderBy(holes, [(hole) => Object.keys(hole.tags).length, 'yards'], ['desc']),
    (hole, other) =>
      hole.number === other.number &&
      measureDistance(getEnd(hole.line), getEnd(other.line)) <= MAX_DUPLICATE_DISTANCE_METERS,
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
