import { getEnd, measureDistance } from '../geometry/measurements';
import type { MapFeatures } from '../input/mapFeatures';
import { areNamesEquivalent } from '../names/nameMatching';
import { classifyVenue, removeClosureWords } from '../names/venueKinds';
import type { Card, Point } from '../types';
import { getFeatureName, isInsideBoundary } from './facilities';

const MAX_SAME_COURSE_METERS = 2000;

export interface StateSources {
  features: MapFeatures;
  cards: Card[];
}

/** Removes a course that any source marks as closed from every source, with its holes. */
export function removeClosedCourses({ features, cards }: StateSources): StateSources {
  const closedFeatures = features.facilities
    .map((feature) => ({ ...feature, name: getFeatureName(feature) }))
    .filter(({ name, tags }) => classifyVenue(name, tags) === 'closed');
  const closures = [
    ...closedFeatures,
    ...cards.filter(({ name }) => classifyVenue(name) === 'closed'),
  ];
  const isOpen = (name: string, position: Point): boolean =>
    !closures.some(
      (closure) =>
        measureDistance(position, closure.position) <= MAX_SAME_COURSE_METERS &&
        areNamesEquivalent(removeClosureWords(name), removeClosureWords(closure.name)),
    );
  return {
    features: {
      ...features,
      facilities: features.facilities.filter((feature) =>
        isOpen(getFeatureName(feature), feature.position),
      ),
      holeLines: features.holeLines.filter(
        ({ line }) => !closedFeatures.some((feature) => isInsideBoundary(getEnd(line), feature)),
      ),
    },
    cards: cards.filter((card) => card.isVerified || isOpen(card.name, card.position)),
  };
}
