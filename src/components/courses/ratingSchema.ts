import { calculateRatingRange, LIMITS } from '@tap-in/golf-rules';
import { z } from 'zod';

import { createNumberField } from '@/utils/numberInput';

interface RatingAndSlope {
  rating: number;
  slope: number;
}

type RatingInput = Record<keyof RatingAndSlope, string>;

/** `par` is that of `holeCount` holes, or `null` when it is unknown. */
export function createRatingSchema(
  par: number | null,
  holeCount: 9 | 18,
): z.ZodType<RatingAndSlope, RatingInput> {
  const range = calculateRatingRange(par, holeCount);
  return z.object({
    rating: createNumberField({
      range,
      // Half of an 18-hole rating has two decimals.
      fractionDigits: 2,
      message: `A rating for ${holeCount} holes here is between ${range.min} and ${range.max}.`,
    }),
    slope: createNumberField({
      range: LIMITS.slope,
      message: `Slope is between ${LIMITS.slope.min} and ${LIMITS.slope.max}. You'll find it on the scorecard.`,
    }),
  });
}
