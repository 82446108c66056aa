import { memoize, sumBy } from 'es-toolkit';

import type { Card, MappedHole } from '../types';
import { isLengthPlausible } from './holeFigures';

/** Approximate log-likelihood ratios that a mapped hole is the card's hole rather than another. */
const EVIDENCE = {
  backTeeLength: 1.3,
  otherTeeLength: 0.4,
  plausibleLength: 0.2,
  nearLength: -0.8,
  wrongLength: -2.5,
  samePar: 0.5,
  otherPar: -1.5,
  sameStrokeIndex: 0.8,
};

/** A total fit that unrelated holes do not reach by chance. */
export const CONCLUSIVE_FIT = 9;

/** Each hole's yardages, ascending. Tracing scores a card thousands of times. */
const listHoleYardages = memoize((card: Card): number[][] =>
  card.pars.map((_, index) =>
    card.tees.flatMap((tee) => tee.holeYards[index] ?? []).sort((first, second) => first - second),
  ),
);

function scoreLength(yards: number, par: number, cardYards: number[]): number {
  const shortest = cardYards[0];
  const longest = cardYards.at(-1);
  if (!shortest || !longest) {
    return isLengthPlausible(par, yards) ? EVIDENCE.plausibleLength : EVIDENCE.wrongLength;
  }
  const tolerance = 8 + longest * 0.04;
  if (Math.abs(yards - longest) <= tolerance) return EVIDENCE.backTeeLength;
  if (yards < longest && yards >= shortest - tolerance) return EVIDENCE.otherTeeLength;
  const isNear = yards >= shortest * 0.85 - 30 && yards <= longest * 1.12 + 40;
  return isNear ? EVIDENCE.nearLength : EVIDENCE.wrongLength;
}

function scoreHole(hole: MappedHole, card: Card, index: number): number {
  const par = card.pars[index];
  if (par === undefined) return 0;
  const parScore = hole.par === par ? EVIDENCE.samePar : EVIDENCE.otherPar;
  return (
    scoreLength(hole.yards, par, listHoleYardages(card)[index] ?? []) +
    (hole.par === null ? 0 : parScore) +
    (hole.strokeIndex === card.strokeIndexes[index] ? EVIDENCE.sameStrokeIndex : 0)
  );
}

/**
 * Scores the agreement of par, length and stroke index: about +1.5 a hole for the right card and
 * −1.5 for another. Hole `number` is compared with the card's hole `number + numberShift`.
 */
export function scoreCardFit(holes: MappedHole[], card: Card, numberShift = 0): number {
  return sumBy(holes, (hole) => scoreHole(hole, card, hole.number + numberShift - 1));
}

/** True when the hole is much longer or shorter than the card's, or differs in par and length. */
export function contradictsCard(hole: MappedHole, card: Card): boolean {
  return scoreCardFit([hole], card) <= EVIDENCE.wrongLength + EVIDENCE.samePar;
}
