import { LIMITS, type NumberRange } from '../limits';

/** A women's rating from the longest tees reaches about 12 over par, a junior tee 14 under. */
const MAX_DEVIATION_PER_NINE = 7;
const MAX_PAR_PER_NINE = 37;

/** The course ratings that fit a tee. Pass `null` for an unknown `par`. */
export function calculateRatingRange(par: number | null, holeCount: 9 | 18): NumberRange {
  const nineCount = holeCount / 9;
  const deviation = MAX_DEVIATION_PER_NINE * nineCount;
  // Par-3 courses rate close to their par. The floor also excludes nine-hole figures from 18 holes.
  const lowestRating = 2.5 * holeCount;
  return {
    min: Math.max((par ?? LIMITS.par.min * holeCount) - deviation, lowestRating),
    max: Math.min(par ?? Infinity, MAX_PAR_PER_NINE * nineCount) + deviation,
  };
}
