import { convertToHundredths, divideRoundingHalfUp } from '../arithmetic';
import { assertIntegerInRange, LIMITS } from '../limits';

export const STANDARD_SLOPE = 113;

export interface RatedScore {
  adjustedGross: number;
  rating: number;
  slope: number;
}

interface Fraction {
  numerator: number;
  denominator: number;
}

/** The unrounded differential in tenths. Integers avoid the floating-point error at a tie. */
function calculateExactTenths({ adjustedGross, rating, slope }: RatedScore): Fraction {
  assertIntegerInRange('slope', slope, LIMITS.slope);
  return {
    numerator: STANDARD_SLOPE * (adjustedGross * 100 - convertToHundredths(rating)),
    denominator: slope * 10,
  };
}

/** (113 / slope) × (adjusted gross − rating), rounded to 0.1. */
export function calculateDifferential(score: RatedScore): number {
  const { numerator, denominator } = calculateExactTenths(score);
  return divideRoundingHalfUp(numerator, denominator) / 10;
}

/** Adds the unrounded differentials of two nines and rounds once. */
export function calculatePairedDifferential(firstNine: RatedScore, secondNine: RatedScore): number {
  const first = calculateExactTenths(firstNine);
  const second = calculateExactTenths(secondNine);
  const numerator = first.numerator * second.denominator + second.numerator * first.denominator;
  return divideRoundingHalfUp(numerator, first.denominator * second.denominator) / 10;
}
