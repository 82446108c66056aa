import { difference, meanBy, partition, sumBy, uniqWith } from 'es-toolkit';

import { scoreCardFit } from '../cards/cardFit';
import { CLUB_RADIUS_METERS } from '../cards/duplicateCards';
import { clearFigures } from '../cards/holeFigures';
import { getEnd, measureDistance } from '../geometry/measurements';
import { indexByPosition } from '../geometry/spatialIndex';
import { areNamesEquivalent, calculateNameCoverage, haveSameClubType } from '../names/nameMatching';
import { classifyVenue } from '../names/venueKinds';
import { findBoundaryFacility, MIN_ROUTING_HOLE_COUNT } from '../routing/routings';
import type { Card, CourseSources, Facility, Routing } from '../types';
import { matchCardsToRoutings, type CardMatch } from './cardMatching';
import { isInsideBoundary } from './facilities';

const MIN_REPEAT_FIT_PER_HOLE = 1;
const MIN_UNNAMED_HOLE_COUNT = 9;
const MAX_SHORT_COURSE_YARDS = 200;
const SAME_CLUB_METERS = 2500;
const SAME_GROUNDS_METERS = 120;

function createCardSources(card: Card): CourseSources {
  // No map confirms these figures, and a distant course has the same ones.
  const checkedCard = card.distantCopyNames.length > 0 ? clearFigures(card) : card;
  return { facility: card.facility, card: checkedCard, routing: null, position: card.position };
}

function createRoutingSources(routing: Routing): CourseSources {
  return { facility: routing.facility, card: null, routing, position: routing.position };
}

function createMatchSources({ card, routing, holes }: CardMatch): CourseSources {
  const isEnclosed = findBoundaryFacility(routing.holes) !== null;
  return {
    facility: isEnclosed ? routing.facility : (card.facility ?? routing.facility),
    card,
    routing: { ...routing, holes, holeCount: card.holeCount },
    position: routing.position,
  };
}

export function isShortCourse({ holes }: Routing): boolean {
  return meanBy(holes, ({ yards }) => yards) <= MAX_SHORT_COURSE_YARDS;
}

/** True when an unmatched card describes holes that another card or a whole course already covers. */
function repeatsRouting(card: Card, { holes }: Routing): boolean {
  return [0, -9].some(
    (shift) => scoreCardFit(holes, card, shift) >= MIN_REPEAT_FIT_PER_HOLE * card.holeCount,
  );
}

/** Decides which of a facility's unmatched cards and routings are further courses. */
function resolveUnmatched(
  cards: Card[],
  routings: Routing[],
  matched: CourseSources[],
): CourseSources[] {
  const [namedCards, clubCards] = partition(
    cards,
    (card) => card.isVerified || card.designation !== null,
  );
  const countHoles = (records: (Card | Routing)[]): number =>
    sumBy(records, ({ holeCount }) => holeCount);
  // The named cards account for these routings, but nothing shows which is which.
  if (namedCards.length > 0 && countHoles(namedCards) >= countHoles(routings)) routings = [];
  const keptCards = namedCards.filter(
    (card) =>
      card.isVerified ||
      countHoles(routings.filter(({ holeCount }) => holeCount <= card.holeCount)) < card.holeCount,
  );
  const courses = [...keptCards.map(createCardSources), ...routings.map(createRoutingSources)];

  // A card with only the club's name repeats one of its courses, unless those are all short ones.
  const [clubCard] = clubCards;
  if (!clubCard) return courses;
  const others = [...matched, ...courses];
  const [onlyRouting] = routings;
  const isOnlyShortCourse = (course: CourseSources): boolean =>
    clubCard.holeCount === 18 &&
    others.length === 1 &&
    (course.card
      ? course.card.holeCount === 9 && course.card.designation !== null
      : course.routing?.holeCount === 9 &&
        isShortCourse(course.routing) &&
        (course.facility?.greenCount ?? 0) > 18);
  if (others.every(isOnlyShortCourse)) return [createCardSources(clubCard), ...courses];
  // The map contradicts the figures, but the card still supplies the id and the town.
  return onlyRouting && others.length === 1
    ? [{ ...createRoutingSources(onlyRouting), card: clearFigures(clubCard) }]
    : courses;
}

/** True when a record without holes of its own is the club, clubhouse or old name of `course`. */
function repeatsCourse(
  record: Pick<Facility, 'name' | 'position' | 'boundary'>,
  course: CourseSources,
): boolean {
  const greens = course.routing?.holes.map(({ line }) => getEnd(line)) ?? [];
  const names = [course.facility?.name, course.card?.name].flatMap((name) => name ?? []);
  const isOnGrounds =
    (course.facility !== null && isInsideBoundary(record.position, course.facility)) ||
    [course.position, ...greens].some(
      (point) => measureDistance(record.position, point) <= SAME_GROUNDS_METERS,
    ) ||
    greens.filter((green) => isInsideBoundary(green, record)).length > greens.length / 2;
  const isNamesake =
    measureDistance(record.position, course.position) <= SAME_CLUB_METERS &&
    names.some(
      (name) =>
        calculateNameCoverage(record.name, name) === 1 && haveSameClubType(record.name, name),
    );
  return isOnGrounds || isNamesake;
}

/** True for a card without a facility that is a misplaced or renamed copy of another course. */
function isStrayCard(card: Card, nearbyCourses: CourseSources[]): boolean {
  if (card.isVerified) return false;
  return (
    card.distantCopyNames.some((name) => areNamesEquivalent(name, card.name)) ||
    (card.designation === null &&
      nearbyCourses.some((course) => repeatsCourse({ ...card, boundary: [] }, course)))
  );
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
      card.isVerified ||
      !searchRoutings(card.position, CLUB_RADIUS_METERS).some((routing) =>
        repeatsRouting(card, routing),
      ),
  );
  const unmatchedRoutings = difference(
    routings,
    matches.map(({ routing }) => routing),
  ).filter(
    ({ holes, facility }) =>
      holes.length >= (facility ? MIN_ROUTING_HOLE_COUNT : MIN_UNNAMED_HOLE_COUNT),
  );

  const courses = matches.map(createMatchSources);
  for (const facility of facilities) {
    const isOwn = (record: { facility: Facility | null }): boolean => record.facility === facility;
    courses.push(
      ...resolveUnmatched(
        unmatchedCards.filter(isOwn),
        unmatchedRoutings.filter(isOwn),
        courses.filter(isOwn),
      ),
    );
  }

  const searchCourses = indexByPosition([...courses]);
  const cardCourses = unmatchedCards
    .filter(
      (card) =>
        !card.facility && !isStrayCard(card, searchCourses(card.position, CLUB_RADIUS_METERS)),
    )
    .map(createCardSources);
  const searchCardCourses = indexByPosition(cardCourses);
  const unnamedCourses = unmatchedRoutings
    .filter(({ facility, position }) => !facility && searchCardCourses(position, 1000).length === 0)
    .map(createRoutingSources);

  const usedFacilities = new Set(
    courses.flatMap(({ facility, card }) => [facility, card?.facility]),
  );
  const facilityCourses = facilities
    .filter(
      (facility) => !usedFacilities.has(facility) && classifyVenue(facility.name) === 'course',
    )
    .filter(
      (facility) =>
        ![
          ...searchCourses(facility.position, CLUB_RADIUS_METERS),
          ...searchCardCourses(facility.position, CLUB_RADIUS_METERS),
        ].some((course) => repeatsCourse(facility, course)),
    )
    .map((facility) => ({ facility, card: null, routing: null, position: facility.position }));
  const distinctFacilityCourses = uniqWith(
    facilityCourses,
    (course, other) =>
      measureDistance(course.position, other.position) <= SAME_CLUB_METERS &&
      repeatsCourse(other.facility, course),
  );
  return [...courses, ...cardCourses, ...unnamedCourses, ...distinctFacilityCourses];
}
