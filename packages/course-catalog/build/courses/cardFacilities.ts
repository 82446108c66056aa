import { maxBy } from 'es-toolkit';

import { measureDistance } from '../geometry/measurements';
import type { BoxSearch } from '../geometry/spatialIndex';
import {
  areNamesEquivalent,
  calculateNameCoverage,
  calculateNameSimilarity,
  haveSameClubType,
} from '../names/nameMatching';
import { subtractClubName } from '../names/nameParsing';
import type { Card, Facility } from '../types';
import { measureDistanceToFacility } from './facilities';

/** Some cards are positioned at their town or post office. */
export const MAX_POSITION_ERROR_METERS = 40_000;
const NEARBY_METERS = 3000;
const ADJACENT_METERS = 600;
const SAME_LOCATION_METERS = 350;
const PARTIAL_NAME_WEIGHT = 0.85;
const DISTANCE_WEIGHT = 0.7;

interface Candidate {
  facility: Facility;
  similarity: number;
  /** The similarity of a part of the card's name: its club or, nearby, its designation. */
  partialSimilarity: number;
  distance: number;
}

function listCandidates(card: Card, searchFacilities: BoxSearch<Facility>): Candidate[] {
  const nearbyFacilities = new Set(searchFacilities([card.position], NEARBY_METERS));
  return searchFacilities([card.position], MAX_POSITION_ERROR_METERS).map((facility) => ({
    facility,
    similarity: calculateNameSimilarity(card.name, facility.name),
    partialSimilarity:
      nearbyFacilities.has(facility) && areNamesEquivalent(card.designation, facility.name)
        ? 1
        : calculateNameSimilarity(card.clubName, facility.name),
    distance: nearbyFacilities.has(facility)
      ? measureDistanceToFacility(card.position, facility)
      : measureDistance(card.position, facility.position),
  }));
}

function selectBestFacility(candidates: Candidate[]): Facility | null {
  const best = maxBy(
    candidates,
    ({ similarity, partialSimilarity, distance }) =>
      Math.max(similarity, partialSimilarity * PARTIAL_NAME_WEIGHT) -
      Math.sqrt(distance / MAX_POSITION_ERROR_METERS) * DISTANCE_WEIGHT,
  );
  return best?.facility ?? null;
}

function isNearbyNamesake({ similarity, partialSimilarity, distance }: Candidate): boolean {
  const bestSimilarity = Math.max(similarity, partialSimilarity);
  return distance <= NEARBY_METERS && bestSimilarity >= (distance <= ADJACENT_METERS ? 0.55 : 0.8);
}

function attachFacility(card: Card, facility: Facility | null): Card {
  if (!facility) return card;
  // "Las Campanas Sunrise Course" shows its designation only beside the facility's name.
  const extendsFacilityName =
    !card.isVerified &&
    card.designation === null &&
    !/(golf( course| links)?|club|resort|center)$/i.test(card.name) &&
    calculateNameCoverage(facility.name, card.name) === 1;
  const designation = extendsFacilityName
    ? subtractClubName(card.name, `${facility.name} ${card.city ?? ''}`)
    : null;
  const isSuffix =
    designation !== null &&
    !card.name.includes(` at ${designation}`) &&
    calculateNameCoverage(facility.name, designation) < 1;
  return {
    ...card,
    ...(isSuffix && { clubName: facility.name, designation }),
    facility,
    position: facility.position,
  };
}

/**
 * Matches each card to a facility by name and distance, and moves it there. A facility without such
 * a card also accepts a distant card with its name, or a card at its location with another name.
 */
export function assignCardFacilities(cards: Card[], searchFacilities: BoxSearch<Facility>): Card[] {
  const matches = cards.map((card) => {
    const candidates = listCandidates(card, searchFacilities);
    return { card, candidates, facility: selectBestFacility(candidates.filter(isNearbyNamesake)) };
  });
  const matchedFacilities = new Set(matches.map(({ facility }) => facility));
  return matches.map(({ card, candidates, facility: namesake }) => {
    const fallbacks = candidates.filter(({ facility, similarity, partialSimilarity, distance }) => {
      const bestSimilarity = Math.max(similarity, partialSimilarity);
      const hasSameName = bestSimilarity === 1 && haveSameClubType(card.name, facility.name);
      if (matchedFacilities.has(facility))
        return hasSameName && distance <= MAX_POSITION_ERROR_METERS / 3;
      return (
        hasSameName || distance <= (bestSimilarity >= 0.5 ? NEARBY_METERS : SAME_LOCATION_METERS)
      );
    });
    return attachFacility(card, namesake ?? selectBestFacility(fallbacks));
  });
}
