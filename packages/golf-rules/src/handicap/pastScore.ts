import { calculateSum } from '../arithmetic';
import type { NumberRange } from '../limits';
import { calculateRatingRange } from './ratingRange';
import { createRound, finishRound, type NewRoundSetup } from '../round/roundEdits';
import type { Round, Timestamp } from '../round/types';
import { calculateHoleCap, TYPICAL_PAR } from '../scoring/holeScoring';
import { calculateTotalPar } from '../scoring/roundHandicap';

/**
 * The adjusted totals that fit the holes of `setup`. The range rejects a nine-hole total that was
 * entered as 18 holes, which would otherwise set the index alone.
 */
export function calculatePastScoreRange({
  card,
  rating,
}: Pick<NewRoundSetup, 'card' | 'rating'>): NumberRange {
  const scratchScore = calculateTotalPar(card) ?? rating;
  const holeCaps = card.map(({ par }) =>
    calculateHoleCap({ par: par ?? TYPICAL_PAR, strokesReceived: null }),
  );
  return {
    min: Math.ceil(calculateRatingRange(scratchScore, card.length === 9 ? 9 : 18).min),
    max: calculateSum(holeCaps),
  };
}

/** A finished, private round without holes. `setup.pastScoreTotal` holds its score. */
export function createPastScore(id: string, setup: NewRoundSetup, now: Timestamp): Round {
  return finishRound(createRound({ id, setup, visibility: 'private', now }), now);
}
