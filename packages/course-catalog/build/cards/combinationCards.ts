import { calculateSum, isPresent } from '@tap-in/golf-rules';
import { maxBy, range, sumBy, uniqWith } from 'es-toolkit';

import { findConnectedGroups } from '../collections';
import { indexByPosition } from '../geometry/spatialIndex';
import type { Card, CardTee } from '../types';
import {
  belongToSameClub,
  CLUB_RADIUS_METERS,
  haveSameHoles,
  removeDuplicateCards,
} from './duplicateCards';
import { checkRatings } from './ratings';

function sliceTee(tee: CardTee, startIndex: number): CardTee {
  const holeYards = tee.holeYards.slice(startIndex, startIndex + 9);
  const knownYards = holeYards.filter(isPresent);
  return {
    ...tee,
    holeYards,
    totalYards: knownYards.length === 9 ? calculateSum(knownYards) : null,
  };
}

/** The nine keeps each 18-hole rating, marked as such, whose half is plausible for its length. */
function extractNine(card: Card, startIndex: 0 | 9): Card {
  const strokeIndexes = card.strokeIndexes.slice(startIndex, startIndex + 9);
  return checkRatings({
    ...card,
    holeCount: 9,
    pars: card.pars.slice(startIndex, startIndex + 9),
    strokeIndexes: strokeIndexes.map(
      (value) => strokeIndexes.filter((other) => other <= value).length,
    ),
    tees: card.tees.map((tee) => sliceTee(tee, startIndex)),
  });
}

/** Converts the 18-hole card of a nine that is played twice. */
export function convertToSingleNine(card: Card): Card {
  const nine = extractNine(card, 0);
  const tees = card.tees.map((tee) => {
    const frontTee = sliceTee(tee, 0);
    const halfTotalYards = tee.totalYards && Math.round(tee.totalYards / 2);
    return { ...frontTee, totalYards: frontTee.totalYards ?? halfTotalYards };
  });
  return checkRatings({ ...nine, tees });
}

function listDesignationWords({ designation }: Card): string[] {
  return (designation ?? '')
    .split(/[\s/-]+/)
    .filter((word) => !/^(nine|9|and|&|to|the|course|no\.|)$/i.test(word));
}

/** Splits "Red Hawk Egret" where the designations of `siblings` show a name to start or end. */
function splitDesignation(card: Card, siblings: Card[]): string[] {
  const words = listDesignationWords(card);
  const phrases = siblings.map((sibling) => ` ${listDesignationWords(sibling).join(' ')} `);
  const scorePart = (part: string): number =>
    phrases.some((phrase) => phrase.startsWith(` ${part} `) || phrase.endsWith(` ${part} `))
      ? part.length
      : 0;
  const splits = range(1, Math.max(1, words.length)).map((index) => {
    const parts = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
    return { parts, score: sumBy(parts, scorePart) + Number(index === words.length / 2) };
  });
  return (
    maxBy(
      splits.filter(({ score }) => score > 0),
      ({ score }) => score,
    )?.parts ?? []
  );
}

/** Splits the card of a combination such as "Egret Osprey" into a card for each nine. */
export function splitCard(card: Card, siblings: Card[] = []): Card[] {
  const designations = splitDesignation(card, siblings);
  return ([0, 9] as const).map((startIndex, nineIndex) => ({
    ...extractNine(card, startIndex),
    id: `${card.id}/${startIndex + 1}`,
    name: card.clubName,
    designation: designations[nineIndex] ?? null,
  }));
}

function shareNine(card: Card, other: Card): boolean {
  return (
    card !== other &&
    belongToSameClub(card, other) &&
    splitCard(card).some((nine) =>
      splitCard(other).some((otherNine) => haveSameHoles(nine, otherNine)),
    )
  );
}

/** Replaces the 18-hole combinations of a 27-hole club (A/B, B/C, C/A) with its nines. */
export function splitCombinationCards(cards: Card[]): Card[] {
  const isSplittable = (card: Card): boolean => card.holeCount === 18 && !card.isVerified;
  const searchCards = indexByPosition(cards.filter(isSplittable));
  const groups = findConnectedGroups(cards, (card) =>
    isSplittable(card)
      ? searchCards(card.position, CLUB_RADIUS_METERS).filter((other) => shareNine(card, other))
      : [],
  );
  return removeDuplicateCards(
    groups.flatMap((group) => {
      if (group.length === 1) return group;
      const nines = group.flatMap((card) =>
        splitCard(
          card,
          group.filter((other) => other !== card),
        ),
      );
      // Two real eighteens and a composite of them have more nines than cards, and stay whole.
      return uniqWith(nines, haveSameHoles).length <= Math.max(3, group.length) ? nines : group;
    }),
  );
}
