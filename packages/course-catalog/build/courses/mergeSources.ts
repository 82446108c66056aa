import { difference, uniqWith } from 'es-toolkit';

import { scoreCardFit } from '../cards/cardFit';
import { CLUB_RADIUS_METERS } from '../cards/duplicateCards';
import { getEnd, measureDistance } from '../geometry/measurements';
import { indexByPosition } from '../geometry/spatialIndex';
import { areNamesEquivalent, calculateNameCoverage, haveSameClubType } from '../names/nameMatching';
import { classifyVenue } from '../names/venueKinds';
import { findBoundaryFacility, MIN_ROUTING_HOLE_COUNT } from '../routing/routings';
import type { Card, CourseSources, Facility, Routing } from '../types';
import { matchCardsToRoutings, type CardMatch } from './cardMatching';
import { isInsideBoundary } from './facilities';
import { createCardSources, resolveUnmatchedRecords } from './unmatchedRecords';

const MIN_REPEAT_FIT_PER_HOLE = 1;
const MIN_UNNAMED_GREEN_COUNT = 8;
const SAME_CLUB_METERS = 2500;
const SAME_COURSE_METERS = 1000;
const SAME_GROUNDS_METERS = 120;

type Venue = Pick<Facility, 'name' | 'position' | 'boundary'>;

function createMatchSources({ card, routing, holes }: CardMatch): CourseSources {
  const isEnclosed = findBoundaryFacility(routing.holes) !== null;
  return {
    facility: isEnclosed ? routing.facility : (card.facility ?? routing.facility),
    card,
    routing: { ...routing, holes, holeCount: card.holeCount },
    position: routing.position,
  };
}

/** True when an unmatched card describes holes that another card or a longer course covers. */
function repeatsRouting(card: Card, { holes }: Routing): boolean {
  const minFit = MIN_REPEAT_FIT_PER_HOLE * card.holeCount;
  return !card.isVerified && [0, -9].some((shift) => scoreCardFit(holes, card, shift) >= minFit);
}

/** True when a venue without holes of its own is the club, clubhouse or former name of `course`. */
function repeatsCourse(venue: Venue, course: CourseSources): boolean {
  if (measureDistance(venue.position, course.position) > SAME_CLUB_METERS) return false;
  const greens = course.routing?.holes.map(({ line }) => getEnd(line)) ?? [];
  const names = [course.facility?.name, course.card?.name].flatMap((name) => name ?? []);
  return (
    (course.facility !== null && isInsideBoundary(venue.position, course.facility)) ||
    greens.some((green) => measureDistance(venue.position, green) <= SAME_GROUNDS_METERS) ||
    greens.filter((green) => isInsideBoundary(green, venue)).length > greens.length / 2 ||
    names.some(
      (name) => calculateNameCoverage(venue.name, name) === 1 && haveSameClubType(venue.name, name),
    )
  );
}

/** Lists the courses that only a card shows, without the misplaced and renamed copies of others. */
function listCardOnlyCourses(cards: Card[], knownCourses: CourseSources[]): CourseSources[] {
  const isCopy = ({ name, position, distantCopyNames }: Card): boolean =>
    distantCopyNames.some((copyName) => areNamesEquivalent(copyName, name)) ||
    knownCourses.some((course) => repeatsCourse({ name, position, boundary: [] }, course));
  const usedIds = new Set(knownCourses.map(({ card }) => card?.id));
  return cards
    .filter((card) => !card.facility && !usedIds.has(card.id) && (card.isVerified || !isCopy(card)))
    .map(createCardSources);
}

function listFacilityOnlyCourses(
  facilities: Facility[],
  knownCourses: CourseSources[],
): CourseSources[] {
  const usedFacilities = new Set(
    knownCourses.flatMap(({ facility, card }) => [facility, card?.facility]),
  );
  const courses = facilities
    .filter(
      (facility) => !usedFacilities.has(facility) && classifyVenue(facility.name) === 'course',
    )
    .filter((facility) => !knownCourses.some((course) => repeatsCourse(facility, course)))
    .map((facility) => ({ facility, card: null, routing: null, position: facility.position }));
  return uniqWith(courses, (course, other) => repeatsCourse(other.facility, course));
}

/** Lists the courses that have holes but no facility. An unmatched card close by is the same course. */
function listCoursesWithoutFacility(routings: Routing[], cards: Card[]): CourseSources[] {
  const availableCards = new Set(cards.filter(({ facility }) => !facility));
  return routings
    .filter(
      ({ facility, holes }) =>
        !facility && holes.filter(({ green }) => green).length >= MIN_UNNAMED_GREEN_COUNT,
    )
    .flatMap((routing) => {
      const nearbyCards = [...availableCards].filter(
        ({ position }) => measureDistance(position, routing.position) <= SAME_COURSE_METERS,
      );
      for (const card of nearbyCards) availableCards.delete(card);
      return resolveUnmatchedRecords(nearbyCards, [routing], []);
    });
}

/** Merges the facilities, cards and routings of a state into distinct courses. */
export function mergeSources(
  facilities: Facility[],
  cards: Card[],
  routings: Routing[],
): CourseSources[] {
  const matches = matchCardsToRoutings(cards, routings);
  const searchRoutings = indexByPosition(routings);
  const unmatchedCards = difference(
    cards,
    matches.map(({ card }) => card),
  ).filter(
    (card) =>
      !searchRoutings(card.position, CLUB_RADIUS_METERS).some((routing) =>
        repeatsRouting(card, routing),
      ),
  );
  const unmatchedRoutings = difference(
    routings,
    matches.map(({ routing }) => routing),
  ).filter(({ holes }) => holes.length >= MIN_ROUTING_HOLE_COUNT);

  const courses = matches.map(createMatchSources);
  for (const facility of facilities) {
    const isOwn = (record: { facility: Facility | null }): boolean => record.facility === facility;
    courses.push(
      ...resolveUnmatchedRecords(
        unmatchedCards.filter(isOwn),
        unmatchedRoutings.filter(isOwn),
        courses.filter(isOwn),
      ),
    );
  }
  courses.push(...listCoursesWithoutFacility(unmatchedRoutings, unmatchedCards));
  courses.push(...listCardOnlyCourses(unmatchedCards, courses));
  return [...courses, ...listFacilityOnlyCourses(facilities, courses)];
}
