import { calculateSum, isPresent } from '@tap-in/golf-rules';

import type { Card, CardTee } from '../types';
import { checkRatings } from './ratings';

function sliceTee(tee: CardTee, startIndex: number, isPlayedTwice: boolean): CardTee {
  const holeYards = tee.holeYards.slice(startIndex, startIndex + 9);
  const knownYards = holeYards.filter(isPresent);
  const halfTotalYards = isPlayedTwice && tee.totalYards ? Math.round(tee.totalYards / 2) : null;
  return {
    ...tee,
    holeYards,
    totalYards: knownYards.length === 9 ? calculateSum(knownYards) : halfTotalYards,
  };
}

export function repeatsFrontNinePars({ pars }: Card): boolean {
  return pars.length === 18 && pars.slice(0, 9).join() === pars.slice(9).join();
}

/** The nine keeps each 18-hole rating, marked as such, whose half is plausible for its length. */
export function extractNine(card: Card, startIndex: 0 | 9): Card {
  const strokeIndexes = card.strokeIndexes.slice(startIndex, startIndex + 9);
  return checkRatings({
    ...card,
    holeCount: 9,
    pars: card.pars.slice(startIndex, startIndex + 9),
    strokeIndexes: strokeIndexes.map(
      (value) => strokeIndexes.filter((other) => other <= value).length,
    ),
    tees: card.tees.map((tee) => sliceTee(tee, startIndex, repeatsFrontNinePars(card))),
  });
}
