import { splitCombinationCards } from './cards/combinationCards';
import { removeDuplicateCards } from './cards/duplicateCards';
import { checkHoleFigures } from './cards/holeFigures';
import { checkRatings } from './cards/ratings';
import { assignCardFacilities } from './courses/cardFacilities';
import { createCatalogCourses } from './courses/catalogCourses';
import { removeClosedCourses, type StateSources } from './courses/closures';
import { createFacilities } from './courses/facilities';
import { mergeSources } from './courses/mergeSources';
import { createGeometryBuilder } from './geometry/courseGeometry';
import { indexByBox, indexByPosition, type BoxSearch } from './geometry/spatialIndex';
import { attachGreens } from './holes/greens';
import { groupHolesIntoSites, isPlayableLine } from './holes/mappedHoles';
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

/** Runs every stage of the builder on the map features and cards of one state. */
export function buildStateCourses(state: string, allSources: StateSources): CatalogCourse[] {
  const sources = removeClosedCourses(allSources);
  const { features } = sources;
  const holes = attachGreens(features.holeLines.filter(isPlayableLine), features.greens);
  return createCatalogCourses(
    state,
    findDistinctCourses(sources, holes),
    createGeometryBuilder(holes, features),
  );
}
