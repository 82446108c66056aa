import { meanBy, minBy, orderBy } from 'es-toolkit';

import { findDominantValue } from '../collections';
import { measureDistanceToFacility } from '../courses/facilities';
import { calculateBoxCenter, getEnd, measureDistance } from '../geometry/measurements';
import type { BoxSearch } from '../geometry/spatialIndex';
import type { Facility, MappedHole, Routing } from '../types';

const MIN_FACILITY_SHARE = 0.25;
const MIN_LABEL_SHARE = 0.6;
const MAX_VACANT_FACILITY_METERS = 500;
const MAX_OCCUPIED_FACILITY_METERS = 150;
export const MAX_SIBLING_METERS = 1500;
const MAX_SHORT_COURSE_HOLE_YARDS = 200;
const MAX_MISNUMBERED_HOLE_COUNT = 2;
/** Fewer holes are a practice loop or a remnant, unless the club has nothing else mapped. */
export const MIN_ROUTING_HOLE_COUNT = 6;

export function isShortCourse({ holes }: Routing): boolean {
  return meanBy(holes, ({ yards }) => yards) <= MAX_SHORT_COURSE_HOLE_YARDS;
}

export function shiftHoleNumbers(holes: MappedHole[], shift: number): MappedHole[] {
  return holes.map((hole) => ({ ...hole, number: hole.number + shift }));
}

/** Holes that all lie within one nine are renumbered from 1. */
export function createRouting(holes: MappedHole[], facility: Facility | null): Routing {
  const nineIndexes = holes.map(({ number }) => Math.floor((number - 1) / 9));
  const numberOffset = Math.min(...nineIndexes) * 9;
  return {
    holes: shiftHoleNumbers(holes, -numberOffset),
    holeCount: new Set(nineIndexes).size === 1 ? 9 : 18,
    numberOffset,
    label: findDominantValue(
      holes.map(({ label }) => label),
      MIN_LABEL_SHARE,
    ),
    position: calculateBoxCenter(holes.flatMap(({ line }) => line)),
    facility,
  };
}

/** Returns the facility whose boundary holds the holes, as opposed to one that is only nearby. */
export function findBoundaryFacility(holes: MappedHole[]): Facility | null {
  return findDominantValue(
    holes.map(({ facility }) => facility),
    MIN_FACILITY_SHARE,
  );
}

/** Lists the other routings of the same club. */
export function listSiblings(routing: Routing, routings: Routing[]): Routing[] {
  return routings.filter(
    (other) =>
      other !== routing &&
      other.facility === routing.facility &&
      (routing.facility !== null ||
        measureDistance(routing.position, other.position) <= MAX_SIBLING_METERS),
  );
}

function findNearbyFacility(
  holes: MappedHole[],
  searchFacilities: BoxSearch<Facility>,
  occupiedFacilities: Set<Facility | null>,
): Facility | null {
  const points = holes.map(({ line }) => getEnd(line));
  // A whole course outside the boundary of a club that has its own holes is a neighbor.
  const candidates = searchFacilities(points, MAX_VACANT_FACILITY_METERS)
    .filter((facility) => holes.length <= 9 || !occupiedFacilities.has(facility))
    .map((facility) => {
      const limit = occupiedFacilities.has(facility)
        ? MAX_OCCUPIED_FACILITY_METERS
        : MAX_VACANT_FACILITY_METERS;
      const distance = Math.min(
        ...points.map((point) => measureDistanceToFacility(point, facility)),
      );
      return { facility, excess: distance - limit };
    });
  return (
    minBy(
      candidates.filter(({ excess }) => excess <= 0),
      ({ excess }) => excess,
    )?.facility ?? null
  );
}

/** True when `routing` may be the rest of `larger`, in which case listing both would repeat a course. */
function isFragmentOf(routing: Routing, larger: Routing): boolean {
  if (routing.holes.length < MIN_ROUTING_HOLE_COUNT) return true;
  if (routing.numberOffset >= 18 || (routing.holeCount === 9 && larger.holeCount === 9))
    return false;
  const numbers = new Set(larger.holes.map(({ number }) => number + larger.numberOffset));
  const overlap = routing.holes.filter(({ number }) => numbers.has(number + routing.numberOffset));
  return overlap.length <= MAX_MISNUMBERED_HOLE_COUNT;
}

/** Gives each chain of holes its facility, and discards the fragments. */
export function createRoutings(
  chains: MappedHole[][],
  searchFacilities: BoxSearch<Facility>,
): Routing[] {
  const occupiedFacilities = new Set(
    chains.filter((holes) => holes.length >= MIN_ROUTING_HOLE_COUNT).map(findBoundaryFacility),
  );
  const routings: Routing[] = [];
  for (const holes of orderBy(chains, [(chain) => chain.length], ['desc'])) {
    const facility =
      findBoundaryFacility(holes) ??
      findNearbyFacility(holes, searchFacilities, occupiedFacilities);
    const routing = createRouting(holes, facility);
    if (!listSiblings(routing, routings).some((larger) => isFragmentOf(routing, larger)))
      routings.push(routing);
  }
  return routings;
}
