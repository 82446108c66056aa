import { calculateRatingRange, calculateSum, LIMITS } from '@tap-in/golf-rules';

import type { Card, CardTee } from '../types';
import { isInRange } from './holeFigures';

/** The yardage rating of a scratch golfer over 18 holes is `yards / yardsPerStroke + base`. */
const YARDAGE_RATING = {
  men: { yardsPerStroke: 220, base: 40.9 },
  women: { yardsPerStroke: 180, base: 40.1 },
};
/** The difference between a course rating and the yardage rating. */
const RESIDUAL_RANGE = { men: { min: -3, max: 4 }, women: { min: -3, max: 5 } };
/** A course's tees have similar residuals. The other gender's rating shifts one by 4 or more. */
const MAX_RESIDUAL_SHIFT = 2.5;

interface RatedTee {
  tee: CardTee;
  /** Scaled to 18 holes, like `yards`. */
  rating: number;
  yards: number;
  residual: number;
}

/** Returns no entry for a tee whose rating is missing, unverifiable or out of range. */
function measureTee(tee: CardTee, card: Card): RatedTee[] {
  if (tee.rating === null || tee.slope === null || tee.totalYards === null) return [];
  const rating = (tee.rating * 18) / tee.ratedHoleCount;
  const yards = (tee.totalYards * 18) / card.holeCount;
  const par = card.pars.length > 0 ? (calculateSum(card.pars) * 18) / card.holeCount : null;
  const { yardsPerStroke, base } = YARDAGE_RATING[tee.gender];
  const residual = rating - (yards / yardsPerStroke + base);
  const isPlausible =
    tee.ratedHoleCount >= card.holeCount &&
    Number.isInteger(tee.slope) &&
    isInRange(tee.slope, LIMITS.slope) &&
    isInRange(residual, RESIDUAL_RANGE[tee.gender]) &&
    isInRange(rating, calculateRatingRange(par, 18));
  return isPlausible ? [{ tee, rating, yards, residual }] : [];
}

function agreesWithLongerTees(candidate: RatedTee, acceptedTees: RatedTee[]): boolean {
  const peers = acceptedTees.filter(({ tee }) => tee.gender === candidate.tee.gender);
  const residualShift = candidate.residual - (peers.at(-1) ?? candidate).residual;
  return (
    residualShift <= MAX_RESIDUAL_SHIFT &&
    peers.every(({ rating, yards }) => yards === candidate.yards || candidate.rating <= rating)
  );
}

/** From the same tee, a women's rating is always higher than the men's on a full-length course. */
function repeatsMensRating(candidate: RatedTee, ratedTees: RatedTee[]): boolean {
  return (
    candidate.tee.gender === 'women' &&
    ratedTees.some(
      ({ tee, rating, yards }) =>
        tee.gender === 'men' && yards === candidate.yards && rating >= candidate.rating,
    )
  );
}

/** Discards doubtful ratings: a wrong one corrupts the handicap index, a missing one only prompts. */
export function checkRatings(card: Card): Card {
  const ratedTees = card.tees
    .flatMap((tee) => measureTee(tee, card))
    .sort((first, second) => second.yards - first.yards || first.rating - second.rating);
  const acceptedTees: RatedTee[] = [];
  for (const candidate of ratedTees) {
    if (agreesWithLongerTees(candidate, acceptedTees) && !repeatsMensRating(candidate, ratedTees)) {
      acceptedTees.push(candidate);
    }
  }
  return {
    ...card,
    tees: card.tees.map((tee) =>
      acceptedTees.some((accepted) => accepted.tee === tee)
        ? tee
        : { ...tee, rating: null, slope: null },
    ),
  };
}
