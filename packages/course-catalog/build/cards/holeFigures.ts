import { isPresent, LIMITS, type NumberRange } from '@tap-in/golf-rules';
import { chunk, uniq } from 'es-toolkit';

import type { Card, CardTee } from '../types';

/** From the shortest junior tee to the longest championship tee. */
const YARDS_BY_PAR: Partial<Record<number, NumberRange>> = {
  3: { min: LIMITS.holeYards.min, max: 300 },
  4: { min: 140, max: 560 },
  5: { min: 260, max: 750 },
  6: { min: 400, max: LIMITS.holeYards.max },
};
const MEAN_HOLE_YARDS = { min: 30, max: 470 };
/** With more outliers than this, a tee's yardages are in another order than the pars. */
const MAX_OUTLIER_COUNT = 2;

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function isLengthPlausible(par: number, yards: number): boolean {
  const range = YARDS_BY_PAR[par];
  return range !== undefined && isInRange(yards, range);
}

function isAscending(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

/** Detects pars listed as 5-4-3. A par-3 course that opens with its only par 4 is real. */
function areParsSorted(pars: number[]): boolean {
  const longerHoleCount = pars.filter((par) => par !== pars.at(-1)).length;
  return longerHoleCount >= 2 && isAscending(pars.toReversed());
}

/** Rejects repeats, and the fillers 1, 2, 3 … and 1, 3, 5 … that follow the hole order. */
export function areStrokeIndexesPlausible(strokeIndexes: number[]): boolean {
  return (
    uniq(strokeIndexes).length === strokeIndexes.length &&
    strokeIndexes.every(
      (value) => Number.isInteger(value) && isInRange(value, LIMITS.strokeIndex),
    ) &&
    !chunk(strokeIndexes, 9).every(isAscending)
  );
}

function checkYardages(tee: CardTee, pars: number[], holeCount: number): CardTee {
  const holeYards = pars.map((par, index) => {
    const yards = tee.holeYards[index];
    return isPresent(yards) && isLengthPlausible(par, yards) ? yards : null;
  });
  const areUsable = holeYards.filter(isPresent).length >= holeCount - MAX_OUTLIER_COUNT;
  const isTotalPlausible = isInRange((tee.totalYards ?? 0) / holeCount, MEAN_HOLE_YARDS);
  return {
    ...tee,
    holeYards: areUsable ? holeYards : [],
    totalYards: isTotalPlausible ? tee.totalYards : null,
  };
}

/** Discards the pars, stroke indexes and yardages of `card` that fail a plausibility check. */
export function checkHoleFigures(card: Card): Card {
  const { holeCount, strokeIndexes } = card;
  const areParsPlausible =
    card.pars.length === holeCount &&
    card.pars.every((par) => isInRange(par, LIMITS.par)) &&
    !areParsSorted(card.pars);
  // A card with sorted pars has lost its hole order, so its other per-hole figures go too.
  const pars = areParsPlausible ? card.pars : [];
  const hasStrokeIndexes =
    strokeIndexes.length === pars.length && areStrokeIndexesPlausible(strokeIndexes);
  return {
    ...card,
    pars,
    strokeIndexes: hasStrokeIndexes ? strokeIndexes : [],
    tees: card.tees.map((tee) => checkYardages(tee, pars, holeCount)),
  };
}

export function clearFigures(card: Card): Card {
  return { ...card, pars: [], strokeIndexes: [], tees: [] };
}
