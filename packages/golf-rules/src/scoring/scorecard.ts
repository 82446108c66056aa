import { isPresent, subtractIfPresent, sumIfAllPresent } from '../arithmetic';
import {
  calculateAdjustedHoleScore,
  calculateHoleCap,
  hasFairway,
  isGreenInRegulation,
} from './holeScoring';
import {
  calculateIndexCourseHandicap,
  calculateRoundCourseHandicap,
  calculateTotalPar,
  type ScoringSetup,
} from './roundHandicap';
import { allocateStrokes } from '../handicap/strokeAllocation';
import type { CardHole, FairwayResult, HoleScore } from '../round/types';

/** The part of a hole score that other golfers may see. */
export type HoleEntry = Pick<
  HoleScore,
  'holeNumber' | 'strokes' | 'isPickedUp' | 'putts' | 'fairway'
>;

/** A `Round` satisfies this, and so do a guest and another golfer's posted round. */
export interface ScoredRound {
  setup: ScoringSetup;
  holes: readonly HoleEntry[];
}

export interface ScorecardHole extends CardHole {
  /** Negative when a plus handicap gives a stroke back. */
  strokesReceived: number;
  /** The strokes entered, the cap of a picked-up hole, or `null` for a blank one. */
  gross: number | null;
  net: number | null;
  /** `gross` limited to the hole cap. */
  adjustedGross: number | null;
  isPickedUp: boolean;
  putts: number | null;
  fairway: FairwayResult | null;
  isGreenInRegulation: boolean | null;
}

/** Scores cover the scored holes only, and are `null` when they can't be known. */
export interface ScoreTotals {
  /** The par of all the holes, scored or not. */
  par: number | null;
  scoredHoleCount: number;
  gross: number | null;
  toPar: number | null;
  net: number | null;
  netToPar: number | null;
  adjustedGross: number | null;
  putts: number | null;
}

export interface Scorecard {
  courseHandicap: number | null;
  holes: ScorecardHole[];
  totals: ScoreTotals;
}

function allocateCardStrokes(courseHandicap: number | null, card: readonly CardHole[]): number[] {
  if (courseHandicap === null) return [];
  return allocateStrokes(
    courseHandicap,
    card.map((hole) => hole.strokeIndex ?? hole.number),
  );
}

interface HoleAllowance {
  netStrokes: number | null;
  capStrokes: number | null;
}

function scoreHole(
  cardHole: CardHole,
  entry: HoleEntry | undefined,
  { netStrokes, capStrokes }: HoleAllowance,
): ScorecardHole {
  const { par } = cardHole;
  const { strokes = null, putts = null, fairway = null, isPickedUp = false } = entry ?? {};
  const gross =
    isPickedUp && par !== null ? calculateHoleCap({ par, strokesReceived: capStrokes }) : strokes;

  return {
    ...cardHole,
    strokesReceived: netStrokes ?? 0,
    gross,
    net: gross !== null && netStrokes !== null ? gross - netStrokes : null,
    adjustedGross:
      gross !== null && par !== null
        ? calculateAdjustedHoleScore({ par, strokes: gross, strokesReceived: capStrokes })
        : null,
    isPickedUp,
    putts,
    fairway: hasFairway(par) ? fairway : null,
    isGreenInRegulation: isGreenInRegulation({ par, strokes, putts }),
  };
}

/** Totals of any run of holes, such as Out, In or the whole card. */
export function calculateTotals(holes: readonly ScorecardHole[]): ScoreTotals {
  const scoredHoles = holes.filter((hole) => hole.gross !== null);
  const scoredPar = calculateTotalPar(scoredHoles);
  const gross = sumIfAllPresent(scoredHoles.map((hole) => hole.gross));
  const net = sumIfAllPresent(scoredHoles.map((hole) => hole.net));

  return {
    par: calculateTotalPar(holes),
    scoredHoleCount: scoredHoles.length,
    gross,
    toPar: subtractIfPresent(gross, scoredPar),
    net,
    netToPar: subtractIfPresent(net, scoredPar),
    adjustedGross: sumIfAllPresent(scoredHoles.map((hole) => hole.adjustedGross)),
    putts: sumIfAllPresent(scoredHoles.map((hole) => hole.putts).filter(isPresent)),
  };
}

export function calculateScorecard({ setup, holes: entries }: ScoredRound): Scorecard {
  const courseHandicap = calculateRoundCourseHandicap(setup);
  const netStrokes = allocateCardStrokes(courseHandicap, setup.card);
  const capStrokes = allocateCardStrokes(calculateIndexCourseHandicap(setup), setup.card);
  const holes = setup.card.map((cardHole, index) =>
    scoreHole(
      cardHole,
      entries.find((entry) => entry.holeNumber === cardHole.number),
      { netStrokes: netStrokes[index] ?? null, capStrokes: capStrokes[index] ?? null },
    ),
  );
  return { courseHandicap, holes, totals: calculateTotals(holes) };
}
