import { convertToHundredths, convertToTenths, divideRoundingHalfUp } from '../arithmetic';
import { STANDARD_SLOPE } from './differential';

export interface CourseHandicapInput {
  handicapIndex: number;
  /** `rating` and `par` are those of the holes played. */
  rating: number;
  slope: number;
  par: number;
  holeCount?: number;
}

/** round(index × slope / 113 + (rating − par)). Nine holes use half the index, rounded to 0.1. */
export function calculateCourseHandicap({
  handicapIndex,
  rating,
  slope,
  par,
  holeCount = 18,
}: CourseHandicapInput): number {
  const fullIndexTenths = convertToTenths(handicapIndex);
  const indexTenths = holeCount === 9 ? divideRoundingHalfUp(fullIndexTenths, 2) : fullIndexTenths;
  const ratingOverParHundredths = convertToHundredths(rating) - par * 100;
  return divideRoundingHalfUp(
    indexTenths * 10 * slope + ratingOverParHundredths * STANDARD_SLOPE,
    100 * STANDARD_SLOPE,
  );
}
