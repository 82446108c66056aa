import {
  calculateDifferential,
  calculatePairedDifferential,
  STANDARD_SLOPE,
  type RatedScore,
} from './differential';
import { calculateHandicapIndex, HANDICAP_WINDOW_SIZE } from './handicapIndex';
import { findCountedEntries } from './handicapRecord';
import { convertToHundredths, convertToTenths } from '../arithmetic';
import { LIMITS } from '../limits';

const NEARBY_STROKE_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3];

export interface OutlookInput {
  /** Oldest first. */
  differentials: readonly number[];
  rating: number;
  slope: number;
  /** Makes the next round a nine, with a nine-hole `rating`, that pairs with this one. */
  unpairedNine?: RatedScore;
}

export interface ScoreProjection {
  adjustedGross: number;
  differential: number;
  handicapIndex: number;
}

export interface HandicapOutlook {
  handicapIndex: number;
  /** The highest adjusted gross that lowers the index, or `null` when none does. */
  loweringScore: number | 'any' | null;
  /** The highest adjusted gross that enters the best 8. It needs 20 differentials and 18 holes. */
  bestEightScore: number | null;
  /** The index after the worst possible round. */
  highestIndex: number;
  /** The scores around `loweringScore`, lowest first. */
  projections: ScoreProjection[];
}

/** floor(differential × slope / 113 + rating), in integers. */
function calculateScoreForDifferential(
  differentialTenths: number,
  { rating, slope }: OutlookInput,
): number {
  const numerator = differentialTenths * slope * 10 + convertToHundredths(rating) * STANDARD_SLOPE;
  return Math.floor(numerator / (STANDARD_SLOPE * 100));
}

function calculateBestEightScore(input: OutlookInput): number | null {
  const { differentials, unpairedNine } = input;
  const eighthBest = findCountedEntries(differentials.map((differential) => ({ differential }))).at(
    -1,
  );
  if (!eighthBest || unpairedNine || differentials.length < HANDICAP_WINDOW_SIZE) return null;
  return calculateScoreForDifferential(convertToTenths(eighthBest.differential) - 1, input);
}

/** What the next round on a tee does to the index. Returns `null` until an index is established. */
export function calculateHandicapOutlook(input: OutlookInput): HandicapOutlook | null {
  const { differentials, rating, slope, unpairedNine } = input;
  const handicapIndex = calculateHandicapIndex(differentials);
  if (handicapIndex === null) return null;

  const recentDifferentials = differentials.slice(-HANDICAP_WINDOW_SIZE);
  const projectScore = (adjustedGross: number): ScoreProjection => {
    const score = { adjustedGross, rating, slope };
    const differential = unpairedNine
      ? calculatePairedDifferential(unpairedNine, score)
      : calculateDifferential(score);
    const nextIndex = calculateHandicapIndex([...recentDifferentials, differential]);
    return { adjustedGross, differential, handicapIndex: nextIndex ?? handicapIndex };
  };

  const holeCount = unpairedNine ? 9 : 18;
  const worstScore = holeCount * LIMITS.strokes.max;
  const scoresDescending = Array.from(
    { length: worstScore - holeCount + 1 },
    (_, index) => worstScore - index,
  );
  const loweringScore =
    scoresDescending.find((score) => projectScore(score).handicapIndex < handicapIndex) ?? null;
  const centerScore =
    loweringScore === null || loweringScore === worstScore
      ? calculateScoreForDifferential(convertToTenths((handicapIndex * holeCount) / 18), input)
      : loweringScore;

  return {
    handicapIndex,
    loweringScore: loweringScore === worstScore ? 'any' : loweringScore,
    bestEightScore: calculateBestEightScore(input),
    highestIndex: projectScore(worstScore).handicapIndex,
    projections: NEARBY_STROKE_OFFSETS.map((offset) => projectScore(centerScore + offset)),
  };
}
