import { maxBy, partition } from 'es-toolkit';

import { haveSimilarLength } from './linkCost';
import { createRouting, listSiblings, MIN_ROUTING_HOLE_COUNT, shiftHoleNumbers } from './routings';
import { CONCLUSIVE_FIT, scoreCardFit } from '../cards/cardFit';
import { splitCard } from '../cards/combinationCards';
import { CLUB_RADIUS_METERS, removeDuplicateCards } from '../cards/duplicateCards';
import { extractNine, repeatsFrontNinePars } from '../cards/nineCards';
import { indexByPosition } from '../geometry/spatialIndex';
import type { Card, Routing } from '../types';

/** Enough when the card and the holes are known to belong to one facility. */
const SUFFICIENT_FIT = 4.5;

interface CourseRecords {
  cards: Card[];
  routings: Routing[];
}

function fitsCard(routing: Routing, card: Card, numberShift = 0): boolean {
  const threshold = routing.facility === card.facility ? SUFFICIENT_FIT : CONCLUSIVE_FIT;
  return scoreCardFit(routing.holes, card, numberShift) >= threshold * (routing.holeCount / 9);
}

/** Lists the club's other nines that could be combined with `routing`. */
function listPeerNines(routing: Routing, routings: Routing[]): Routing[] {
  return listSiblings(routing, routings).filter(
    (other) => other.holeCount === 9 && haveSimilarLength(routing.holes, other.holes),
  );
}

/** Splits holes 1–18 when they are two of a club's three nines. */
function splitRouting(routing: Routing, { cards, routings }: CourseRecords): Routing[] {
  if (routing.holeCount === 9) return [routing];
  const nines = partition(routing.holes, ({ number }) => number <= 9).map((holes) =>
    createRouting(holes, routing.facility),
  );
  const fullCards = cards.filter((card) => card.holeCount === 18 && fitsCard(routing, card));
  if (
    fullCards.some((card) => card.isVerified) ||
    nines.some(({ holes }) => holes.length < MIN_ROUTING_HOLE_COUNT)
  ) {
    return [routing];
  }
  const peerNines = listPeerNines(routing, routings);
  const hasNamedNines = routing.label === null && nines.every((nine) => nine.label !== null);
  const nineCardCount = cards.filter(
    (card) => card.holeCount === 9 && nines.some((nine) => fitsCard(nine, card)),
  ).length;
  const isThreeNineClub =
    peerNines.some((nine) => nine.numberOffset === 18 || hasNamedNines) ||
    (fullCards.length === 0 && nineCardCount >= 2);
  return isThreeNineClub ? nines : [routing];
}

/** Reconciles an 18-hole card with the mapped nines that match its halves. Updates `routings`. */
function reconcileCard(card: Card, nearbyRoutings: Routing[], routings: Set<Routing>): Card[] {
  const [nines, eighteens] = partition(nearbyRoutings, ({ holeCount }) => holeCount === 9);
  if (card.holeCount === 9 || eighteens.some((routing) => fitsCard(routing, card))) return [card];
  const [front, back] = [0, 9].map((shift) =>
    maxBy(
      nines.filter((nine) => fitsCard(nine, card, shift)),
      (nine) => scoreCardFit(nine.holes, card, shift),
    ),
  );
  const matchedNine = front ?? back;
  if (!matchedNine) return [card];
  const isPlayedTwice = front && back ? front === back : repeatsFrontNinePars(card);
  if (!card.isVerified) {
    if (isPlayedTwice) return [extractNine(card, 0)];
    if (listPeerNines(matchedNine, nines).length === 2) return splitCard(card);
  }
  if (front && back && front !== back) {
    routings.delete(front);
    routings.delete(back);
    routings.add(
      createRouting([...front.holes, ...shiftHoleNumbers(back.holes, 9)], front.facility),
    );
  }
  return [card];
}

/**
 * Brings cards and routings to the same unit. A club with three nines gets a card and a routing
 * for each, two nines with one card become an eighteen, and a nine played twice stays a nine.
 */
export function reconcileNines(records: CourseRecords): CourseRecords {
  const searchCards = indexByPosition(records.cards);
  const routings = new Set(
    records.routings.flatMap((routing) =>
      splitRouting(routing, {
        ...records,
        cards: searchCards(routing.position, CLUB_RADIUS_METERS),
      }),
    ),
  );
  const searchRoutings = indexByPosition([...routings]);
  const cards = records.cards.flatMap((card) => {
    const nearbyRoutings = searchRoutings(card.position, CLUB_RADIUS_METERS).filter((routing) =>
      routings.has(routing),
    );
    return reconcileCard(card, nearbyRoutings, routings);
  });
  return { cards: removeDuplicateCards(cards), routings: [...routings] };
}
