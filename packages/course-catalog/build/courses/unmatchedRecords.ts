import { partition, sumBy } from 'es-toolkit';

import { clearFigures } from '../cards/holeFigures';
import { isShortCourse } from '../routing/routings';
import type { Card, CourseSources, Routing } from '../types';

export function createCardSources(card: Card): CourseSources {
  // No map confirms these figures, and a distant course has the same ones.
  const checkedCard = card.distantCopyNames.length > 0 ? clearFigures(card) : card;
  return { facility: card.facility, card: checkedCard, routing: null, position: card.position };
}

function createRoutingSources(routing: Routing): CourseSources {
  return { facility: routing.facility, card: null, routing, position: routing.position };
}

function countHoles(records: (Card | Routing)[]): number {
  return sumBy(records, ({ holeCount }) => holeCount);
}

/**
 * The cards and routings may be the same courses, but nothing shows which is which. Listing both
 * would repeat a course, so the side that covers more holes is kept.
 */
function selectCardsOrRoutings(cards: Card[], routings: Routing[]): CourseSources[] {
  if (countHoles(cards) >= countHoles(routings)) return cards.map(createCardSources);
  const isCovered = ({ holeCount }: Card): boolean =>
    countHoles(routings.filter((routing) => routing.holeCount <= holeCount)) >= holeCount;
  return [
    ...cards.filter((card) => card.isVerified || !isCovered(card)).map(createCardSources),
    ...routings.map(createRoutingSources),
  ];
}

/** True for a nine that a club has in addition to its main course. */
function isAdditionalNine({ card, routing, facility }: CourseSources): boolean {
  if (card) return card.holeCount === 9 && card.designation !== null;
  return routing?.holeCount === 9 && isShortCourse(routing) && (facility?.greenCount ?? 0) > 18;
}

/** Decides which of a facility's unmatched cards and routings are courses beside `matchedCourses`. */
export function resolveUnmatchedRecords(
  cards: Card[],
  allRoutings: Routing[],
  matchedCourses: CourseSources[],
): CourseSources[] {
  const [namedCards, [clubCard]] = partition(
    cards,
    (card) => card.isVerified || card.designation !== null,
  );
  // Among several courses, one with neither a name nor a green is of no use.
  const routings = allRoutings.filter(
    ({ label, holes }) =>
      allRoutings.length + matchedCourses.length === 1 ||
      label !== null ||
      holes.some(({ green }) => green),
  );
  const courses = selectCardsOrRoutings(namedCards, routings);
  const [firstCourse, secondCourse] = [...matchedCourses, ...courses];

  // A card with only the club's name repeats one of the club's courses.
  if (!clubCard || secondCourse) return courses;
  if (!firstCourse || (clubCard.holeCount === 18 && isAdditionalNine(firstCourse))) {
    return [createCardSources(clubCard), ...courses];
  }
  // The map contradicts the card's figures, but the card still supplies the id and the town.
  return courses.map((course) => ({ ...course, card: course.card ?? clearFigures(clubCard) }));
}
