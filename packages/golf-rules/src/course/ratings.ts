import { convertToHundredths, divideRoundingHalfUp, sumIfAllPresent } from '../arithmetic';
import type { TeeRating } from './types';

export type RoundRating = Pick<TeeRating, 'rating' | 'slope'>;

/** A nine takes half of an 18-hole rating, and 18 holes twice a nine's. The slope stays the same. */
export function scaleRating(
  { rating, slope, ratedHoleCount }: TeeRating,
  holeCount: number,
): RoundRating {
  if (rating === null || slope === null) return { rating: null, slope: null };
  const ratingHundredths = divideRoundingHalfUp(
    convertToHundredths(rating) * holeCount,
    ratedHoleCount,
  );
  return { rating: ratingHundredths / 100, slope };
}

/** The figures of two nines played as one round: ratings added, slopes averaged. */
export function combineRatings(firstTee: TeeRating, secondTee: TeeRating): RoundRating {
  const nines = [scaleRating(firstTee, 9), scaleRating(secondTee, 9)];
  const ratingSum = sumIfAllPresent(nines.map(({ rating }) => rating));
  const slopeSum = sumIfAllPresent(nines.map(({ slope }) => slope));
  if (ratingSum === null || slopeSum === null) return { rating: null, slope: null };
  return { rating: convertToHundredths(ratingSum) / 100, slope: divideRoundingHalfUp(slopeSum, 2) };
}
