import { isPresent } from '@tap-in/golf-rules';
import { groupBy, sortBy, zip } from 'es-toolkit';

import { splitCombinationCards } from './cards/combinationCards';
import { removeDuplicateCards } from './cards/duplicateCards';
import { checkHoleFigures } from './cards/holeFigures';
import { checkRatings } from './cards/ratings';
import { assignCardFacilities } from './courses/cardFacilities';
import { removeClosedCourses, type StateSources } from './courses/closures';
import { selectFigures, type CourseFigures } from './courses/courseFigures';
import { createFacilities } from './courses/facilities';
import { assignClubIds, createCourseId, type NamedCourse } from './courses/identity';
import { mergeSources } from './courses/mergeSources';
import { createTownFinder } from './courses/towns';
import { createGeometryBuilder } from './geometry/courseGeometry';
import { indexByBox, indexByPosition, type BoxSearch } from './geometry/spatialIndex';
import { attachGreens } from './holes/greens';
import { groupHolesIntoSites, isPlayableLine } from './holes/mappedHoles';
import { nameClubCourses } from './names/courseNames';
import { classifyVenue } from './names/venueKinds';
import { reconcileNines } from './routing/nines';
import { createRoutings } from './routing/routings';
import { traceCourses } from './routing/traceCourses';
import type { Card, CatalogCourse, CourseSources, Facility, OrientedHole } from './types';

function prepareCards(cards: Card[], searchFacilities: BoxSearch<Facility>): Card[] {
  const checkedCards = cards
    .filter((card) => classifyVenue(card.name) !== 'notCourse')
    .map((card) => (card.isVerified ? card : checkRatings(checkHoleFigures(card))));
  return splitCombinationCards(
    removeDuplicateCards(assignCardFacilities(checkedCards, searchFacilities)),
  );
}

function findDistinctCourses(sources: StateSources, holes: OrientedHole[]): CourseSources[] {
  const facilities = createFacilities(sources.features.facilities, sources.features.greens);
  const searchFacilities = indexByBox(facilities, ({ box }) => box);
  const preparedCards = prepareCards(sources.cards, searchFacilities);
  const searchCards = indexByPosition(preparedCards);
  const chains = groupHolesIntoSites(holes, searchFacilities).flatMap((site) =>
    traceCourses(site, searchCards),
  );
  const { cards, routings } = reconcileNines({
    cards: preparedCards,
    routings: createRoutings(chains, searchFacilities),
  });
  return mergeSources(facilities, cards, routings);
}

function describeCourses(courses: CourseSources[]): (NamedCourse & CourseFigures)[] {
  // The order from west to east decides the letters of unnamed courses.
  const coursesByClub = groupBy(
    sortBy(courses, [({ position }) => position[0]]),
    ({ facility, card, position }) =>
      facility?.id ?? (card ? `${card.clubName}/${card.city}` : position.join()),
  );
  return Object.values(coursesByClub).flatMap((clubCourses) =>
    zip(clubCourses, nameClubCourses(clubCourses)).map(([course, name]) => ({
      ...course,
      ...selectFigures(course, clubCourses.length === 1),
      id: createCourseId(course, clubCourses.length === 1),
      name,
    })),
  );
}

/** Runs every stage of the builder on the map features and cards of one state. */
export function buildStateCourses(state: string, allSources: StateSources): CatalogCourse[] {
  const sources = removeClosedCourses(allSources);
  const { features } = sources;
  const orientedHoles = attachGreens(features.holeLines.filter(isPlayableLine), features.greens);
  const courses = describeCourses(findDistinctCourses(sources, orientedHoles));
  const clubIds = assignClubIds(courses);
  const findTown = createTownFinder(state);
  const buildGeometry = createGeometryBuilder(orientedHoles, features);

  return courses.map((course) => {
    const { id, name, position, holes, tees, mappedHoles, facility, card } = course;
    const { town, otherTowns } = findTown(course);
    return {
      id,
      name,
      town,
      aliases: [facility?.name, card?.name, ...otherTowns].filter(isPresent),
      position,
      isVerified: card?.isVerified ?? false,
      clubId: clubIds.get(course) ?? null,
      holes,
      tees,
      geometry: mappedHoles.some(({ green }) => green) ? buildGeometry(mappedHoles) : null,
    };
  });
}
