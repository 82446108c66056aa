import { isPresent } from '@tap-in/golf-rules';
import { groupBy, isEqual, meanBy, orderBy, uniq } from 'es-toolkit';

import { measureDistance } from '../geometry/measurements';
import { indexByPosition } from '../geometry/spatialIndex';
import {
  areNamesEquivalent,
  calculateNameSimilarity,
  haveSameClubType,
} from '../names/nameMatching';
import type { Card, CardTee } from '../types';

/** The courses of one club, with the error of their listed positions, lie within this distance. */
export const CLUB_RADIUS_METERS = 5000;
const MAX_YARDAGE_DEVIATION = 0.025;

function listYardageKeys(card: Card): string[] {
  return uniq(card.tees.map((tee) => tee.holeYards.join()).filter((key) => key !== ''));
}

/** Fills `distantCopyNames` on the cards that share a tee's yardages with a distant card. */
export function flagDistantCopies(cards: Card[]): Card[] {
  const entries = cards.flatMap((card) => listYardageKeys(card).map((key) => ({ key, card })));
  const entriesByKey = groupBy(entries, ({ key }) => key);
  return cards.map((card) => {
    const copyNames = listYardageKeys(card)
      .flatMap((key) => entriesByKey[key] ?? [])
      .filter((entry) => measureDistance(card.position, entry.card.position) > CLUB_RADIUS_METERS)
      .map((entry) => entry.card.name);
    return card.isVerified ? card : { ...card, distantCopyNames: uniq(copyNames) };
  });
}

function haveSameYardages(tee: CardTee, other: CardTee): boolean {
  const deviations = tee.holeYards.flatMap((yards, index) => {
    const otherYards = other.holeYards[index];
    return isPresent(yards) && isPresent(otherYards) ? [(yards - otherYards) / yards] : [];
  });
  return meanBy(deviations, Math.abs) <= MAX_YARDAGE_DEVIATION;
}

function hasYardages(card: Card): boolean {
  return card.tees.some((tee) => tee.holeYards.length > 0);
}

export function belongToSameClub(card: Card, other: Card): boolean {
  return (
    (card.facility !== null && card.facility === other.facility) ||
    calculateNameSimilarity(card.clubName, other.clubName) >= 0.6
  );
}

/** True when two nearby cards describe the same holes. */
export function haveSameHoles(card: Card, other: Card): boolean {
  if (card.holeCount !== other.holeCount) return false;
  if (card.tees.some((tee) => other.tees.some((otherTee) => haveSameYardages(tee, otherTee)))) {
    return true;
  }
  // Two nines of a club can share a par sequence by chance, but two varied eighteens do not.
  const areParsConclusive =
    uniq(card.pars).length >= 3 &&
    (card.holeCount === 18 || !hasYardages(card) || !hasYardages(other));
  return areParsConclusive && isEqual(card.pars, other.pars) && belongToSameClub(card, other);
}

function haveSameName(card: Card, other: Card): boolean {
  return (
    areNamesEquivalent(card.name, other.name) &&
    haveSameClubType(card.name, other.name) &&
    card.holeCount === other.holeCount &&
    card.facility === other.facility &&
    card.designation === other.designation &&
    !(hasYardages(card) && hasYardages(other))
  );
}

/** Keeps one card per course: the verified one, else the one that names its course, else the fullest. */
export function removeDuplicateCards(cards: Card[]): Card[] {
  const rankedCards = orderBy(
    cards,
    [
      (card) => card.isVerified,
      (card) => card.designation !== null,
      (card) => card.facility !== null,
      (card) => card.tees.filter((tee) => tee.rating !== null).length,
      (card) => card.name.length,
    ],
    ['desc'],
  );
  const searchCards = indexByPosition(cards);
  const keptCards = new Set<Card>();
  for (const card of rankedCards) {
    const isDuplicate = searchCards(card.position, CLUB_RADIUS_METERS).some(
      (other) =>
        keptCards.has(other) &&
        (haveSameHoles(card, other) || haveSameName(card, other)) &&
        !belongToOtherFacilities(card, other),
    );
    if (!isDuplicate) keptCards.add(card);
  }
  return [...keptCards];
}

/** One of two such cards copies its neighbor's figures, and only the map can tell which. */
function belongToOtherFacilities(card: Card, other: Card): boolean {
  return card.facility !== null && other.facility !== null && !belongToSameClub(card, other);
}
