import { sumIfAllPresent } from '../arithmetic';
import { calculateCourseHandicap } from '../handicap/courseHandicap';
import { STANDARD_SLOPE } from '../handicap/differential';
import type { CardHole, RoundSetup } from '../round/types';

/** The part of a setup that scoring needs. A guest in a group has only this. */
export type ScoringSetup = Pick<
  RoundSetup,
  'card' | 'rating' | 'slope' | 'handicapIndex' | 'manualCourseHandicap'
>;

/** Returns `null` while the par of any hole is unknown. */
export function calculateTotalPar(holes: readonly Pick<CardHole, 'par'>[]): number | null {
  return sumIfAllPresent(holes.map((hole) => hole.par));
}

/**
 * The course handicap from the golfer's index, which sets the hole caps. Missing figures are
 * neutral: the standard slope, and no rating-minus-par term.
 */
export function calculateIndexCourseHandicap(setup: ScoringSetup): number | null {
  if (setup.handicapIndex === null) return null;

  const par = calculateTotalPar(setup.card);
  const { rating } = setup;
  return calculateCourseHandicap({
    handicapIndex: setup.handicapIndex,
    slope: setup.slope ?? STANDARD_SLOPE,
    holeCount: setup.card.length,
    ...(rating !== null && par !== null ? { rating, par } : { rating: 0, par: 0 }),
  });
}

/** The course handicap that net scores use: from the index, else the typed one, else `null`. */
export function calculateRoundCourseHandicap(setup: ScoringSetup): number | null {
  return calculateIndexCourseHandicap(setup) ?? setup.manualCourseHandicap;
}
