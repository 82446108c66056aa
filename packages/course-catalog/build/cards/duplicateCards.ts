import { isPresent } from '@tap-in/golf-rules';
import { groupBy, meanBy, orderBy, uniq } from 'es-toolkit';

import { measureDistance } from '../geometry/measurements';
import { removeNearbyDuplicates } from '../geometry/spatialIndex';
import { areNamesEquivalent, calculateNameSimilarity } from '../names/nameMatching';
import type { Card, CardTee } from '../types';

/** The courses of one club, with the error of their listed positions, lie within this distance. */
export const CLUB_RADIUS_METERS = 5000;
/** Two editions of a card differ a little. A varied par sequence in common allows for more. */
const MAX_YARDAGE_DEVIATION = { default: 0.025, withSamePars: 0.045 };
const MAX_PAR_MISMATCH_COUNT = 2;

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

function haveSameYardages(tee: CardTee, other: CardTee, maxDeviation: number): boolean {
  const deviations = tee.holeYards.map((yards, index) => {
    const otherYards = other.holeYards[index];
    return yards && otherYards ? (yards - otherYards) / yards : null;
  });
  return meanBy(deviations.filter(isPresent), Math.abs) <= maxDeviation;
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
  const parMismatchCount = card.pars.filter((par, index) => par !== other.pars[index]).length;
  if (card.holeCount !== other.holeCount || parMismatchCount > MAX_PAR_MISMATCH_COUNT) return false;
  const haveSamePars = parMismatchCount === 0 && uniq(card.pars).length >= 3;
  const maxDeviation = MAX_YARDAGE_DEVIATION[haveSamePars ? 'withSamePars' : 'default'];
  // Two nines of a club can share a par sequence by chance, but two eighteens do not.
  const areParsConclusive = card.holeCount === 18 || !hasYardages(card) || !hasYardages(other);
  return (
    (haveSamePars && areParsConclusive && belongToSameClub(card, other)) ||
    card.tees.some((tee) =>
      other.tees.some((otherTee) => haveSameYardages(tee, otherTee, maxDeviation)),
    )
  );
}

function repeatsCard(card: Card, other: Card): boolean {
  // One of two neighboring clubs has the other's figures, and only the map can tell which.
  if (card.facility && other.facility && !belongToSameClub(card, other)) return false;
  const hasSameName =
    card.holeCount === other.holeCount &&
    areNamesEquivalent(card.designation, other.designation) &&
    belongToSameClub(card, other) &&
    (card.facility === other.facility || areNamesEquivalent(card.clubName, other.clubName));
  return hasSameName || haveSameHoles(card, other);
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
  return removeNearbyDuplicates(rankedCards, CLUB_RADIUS_METERS, repeatsCard);
}
