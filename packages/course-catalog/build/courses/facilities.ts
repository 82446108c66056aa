import { minBy, orderBy, partition, sumBy } from 'es-toolkit';

import { findConnectedGroups } from '../collections';
import {
  calculateBox,
  calculateBoxCenter,
  containsPoint,
  getOuterRing,
  getStart,
  measureArea,
  measureDistance,
  measureDistanceToPolygon,
} from '../geometry/measurements';
import { indexByPosition, indexPolygons, type BoxSearch } from '../geometry/spatialIndex';
import type { FacilityFeature } from '../input/mapFeatures';
import {
  areNamesEquivalent,
  calculateNameSimilarity,
  haveSameClubType,
} from '../names/nameMatching';
import { normalizeName, parseCourseName } from '../names/nameParsing';
import { classifyVenue } from '../names/venueKinds';
import type { Facility, Point, Polygon } from '../types';

const MAX_DUPLICATE_METERS = 3000;
const MAX_CLUBHOUSE_METERS = 300;
const DESIGNATION_NAME_PATTERN = /^(The )?\S+( \S+)?(?<! Golf) (Course|Nine)$/i;
const PLACEHOLDER_NAME_PATTERN = /^((private |public )?golf( course| club)?|course|[\d\W]*)$/i;

type Area = Pick<Facility, 'position' | 'boundary'>;

export function isInsideBoundary(point: Point, { boundary }: Area): boolean {
  // Inner rings exclude ponds and houses, which are still within the course.
  return boundary.some((polygon) => containsPoint([getOuterRing(polygon)], point));
}

export function measureDistanceToFacility(point: Point, { position, boundary }: Area): number {
  return Math.min(
    measureDistance(point, position),
    ...boundary.map((polygon) => measureDistanceToPolygon(point, [getOuterRing(polygon)])),
  );
}

function measureBoundaryArea({ boundary }: Area): number {
  return sumBy(boundary, measureArea);
}

/** Returns the smallest boundary around `point`, since a club's boundary can hold a course's. */
export function findEnclosingFacility(point: Point, facilities: Facility[]): Facility | null {
  return (
    minBy(
      facilities.filter((facility) => isInsideBoundary(point, facility)),
      measureBoundaryArea,
    ) ?? null
  );
}

export function getFeatureName({ tags }: FacilityFeature): string {
  const name = normalizeName(tags['name:en'] ?? tags.name ?? '');
  return PLACEHOLDER_NAME_PATTERN.test(name) ? '' : name;
}

function areSameFacility(feature: FacilityFeature, other: FacilityFeature): boolean {
  const [name, otherName] = [getFeatureName(feature), getFeatureName(other)];
  if (feature === other || !areNamesEquivalent(name, otherName)) return false;
  const gapMeters = Math.min(
    measureDistanceToFacility(feature.position, other),
    measureDistanceToFacility(other.position, feature),
  );
  const isClubhouse =
    [feature, other].some(({ boundary }) => boundary.length === 0) &&
    gapMeters <= MAX_CLUBHOUSE_METERS;
  return haveSameClubType(name, otherName) || isClubhouse || gapMeters === 0;
}

function mergeFeatures(
  features: [FacilityFeature, ...FacilityFeature[]],
  unnamedFeatures: FacilityFeature[],
  searchGreens: BoxSearch<Polygon>,
): Facility {
  const [main] = features;
  // A named point inside an unnamed boundary names that boundary.
  const boundaryFeatures =
    main.boundary.length > 0
      ? features
      : unnamedFeatures.filter((feature) => isInsideBoundary(main.position, feature));
  const boundary = boundaryFeatures.flatMap((feature) => feature.boundary);
  const points = boundary.length > 0 ? boundary.flatMap(getOuterRing) : [main.position];
  const area = { position: calculateBoxCenter(points), boundary };
  return {
    ...area,
    id: main.id,
    name: getFeatureName(main),
    city: features.find(({ tags }) => tags['addr:city'])?.tags['addr:city'] ?? null,
    box: calculateBox(points),
    greenCount: searchGreens(points).filter((green) =>
      isInsideBoundary(getStart(getOuterRing(green)), area),
    ).length,
  };
}

/** Prefixes a name such as "North Course" with that of the club around it or at its clubhouse. */
function qualifyName(facility: Facility, facilities: Facility[]): Facility {
  if (!DESIGNATION_NAME_PATTERN.test(facility.name)) return facility;
  const club = facilities.find(
    (other) =>
      !DESIGNATION_NAME_PATTERN.test(other.name) &&
      (other.boundary.length > 0
        ? isInsideBoundary(facility.position, other)
        : measureDistanceToFacility(other.position, facility) <= MAX_CLUBHOUSE_METERS),
  );
  return club && calculateNameSimilarity(club.name, facility.name) === 0
    ? { ...facility, name: `${parseCourseName(club.name).clubName} (${facility.name})` }
    : facility;
}

/** Keeps the named features that can be golf courses, and merges those that are mapped twice. */
export function createFacilities(features: FacilityFeature[], greens: Polygon[]): Facility[] {
  const candidates = orderBy(features, [measureBoundaryArea], ['desc']).filter((feature) =>
    ['course', 'uncertain'].includes(classifyVenue(getFeatureName(feature), feature.tags)),
  );
  const [unnamedFeatures, namedFeatures] = partition(
    candidates,
    (feature) => getFeatureName(feature) === '',
  );
  const searchFeatures = indexByPosition(namedFeatures);
  const searchGreens = indexPolygons(greens);
  const facilities = findConnectedGroups(namedFeatures, (feature) =>
    searchFeatures(feature.position, MAX_DUPLICATE_METERS).filter((other) =>
      areSameFacility(feature, other),
    ),
  ).map((group) => mergeFeatures(group, unnamedFeatures, searchGreens));
  return facilities.map((facility) => qualifyName(facility, facilities));
}
