import { maxBy, range, sumBy } from 'es-toolkit';

import { findConnectedGroups } from '../collections';
import { indexByPosition } from '../geometry/spatialIndex';
import type { Card } from '../types';
import {
  belongToSameClub,
  CLUB_RADIUS_METERS,
  haveSameHoles,
  removeDuplicateCards,
} from './duplicateCards';
import { extractNine } from './nineCards';

const FILLER_WORD_PATTERN = /^(nine|9|and|&|to|the|course|no\.|)$/i;

function listNines(card: Card): Card[] {
  return [extractNine(card, 0), extractNine(card, 9)];
}

function containsNine(card: Card, nine: Card): boolean {
  return listNines(card).some((ownNine) => haveSameHoles(ownNine, nine));
}

function listDesignationWords({ designation }: Card): string[] {
  return (designation ?? '').split(/[\s/-]+/).filter((word) => !FILLER_WORD_PATTERN.test(word));
}

function mentionsNine(card: Card, nineName: string): boolean {
  const phrase = ` ${listDesignationWords(card).join(' ')} `;
  return phrase.startsWith(` ${nineName} `) || phrase.endsWith(` ${nineName} `);
}

/** Splits "Red Hawk Egret" where the designations of `siblings` show a name to start or end. */
function splitDesignation(card: Card, siblings: Card[]): string[] {
  const words = listDesignationWords(card);
  const scoreName = (name: string): number =>
    siblings.some((sibling) => mentionsNine(sibling, name)) ? name.length : 0;
  const splits = range(1, Math.max(1, words.length)).map((index) => {
    const names = [words.slice(0, index).join(' '), words.slice(index).join(' ')];
    return { names, score: sumBy(names, scoreName) + Number(index === words.length / 2) };
  });
  return (
    maxBy(
      splits.filter(({ score }) => score > 0),
      ({ score }) => score,
    )?.names ?? []
  );
}

/** Splits the card of a combination such as "Egret Osprey" into a card for each nine. */
export function splitCard(card: Card, siblings: Card[] = []): Card[] {
  const nines = listNines(card);
  const names = splitDesignation(card, siblings);
  // Some cards name their nines in reverse. A sibling that has a nine also has that nine's name.
  const countAgreements = (orderedNames: string[]): number =>
    nines.flatMap((nine, index) =>
      siblings.filter(
        (sibling) =>
          containsNine(sibling, nine) && mentionsNine(sibling, orderedNames[index] ?? ''),
      ),
    ).length;
  const orderedNames = maxBy([names, names.toReversed()], countAgreements);
  return nines.map((nine, index) => ({
    ...nine,
    id: `${card.id}/${index + 1}`,
    name: card.clubName,
    designation: orderedNames[index] ?? null,
  }));
}

/** True for "Bobcat Gator" and "Gator Panther". */
function continuesDesignation(card: Card, other: Card): boolean {
  const [words, otherWords] = [listDesignationWords(card), listDesignationWords(other)];
  return words.length === 2 && otherWords.length === 2 && words[1] === otherWords[0];
}

function shareNine(card: Card, other: Card): boolean {
  return (
    card !== other &&
    belongToSameClub(card, other) &&
    (continuesDesignation(card, other) ||
      continuesDesignation(other, card) ||
      listNines(card).some((nine) => containsNine(other, nine)))
  );
}

function splitGroup(group: Card[]): Card[] {
  if (group.length === 1) return group;
  const nines = removeDuplicateCards(
    group.flatMap((card) =>
      splitCard(
        card,
        group.filter((other) => other !== card),
      ),
    ),
  );
  // Two real eighteens and a composite of them have more nines than cards, and stay whole.
  return nines.length <= Math.max(3, group.length) ? nines : group;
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
  return removeDuplicateCards(groups.flatMap(splitGroup));
}
