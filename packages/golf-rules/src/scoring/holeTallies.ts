import { calculateRatio } from '../arithmetic';
import { classifyScore, type ScoreCategory } from './holeScoring';
import type { ScorecardHole } from './scorecard';
import type { FairwayResult } from '../round/types';

/** How often something succeeded, out of the holes where it was entered. */
export interface SuccessTally {
  successCount: number;
  holeCount: number;
}

export interface StrokeTally {
  strokeCount: number;
  holeCount: number;
}

/** Counts that can be added across rounds. Blank and picked-up holes are in none of them. */
export interface HoleTallies {
  scores: Record<ScoreCategory, number>;
  strokesByPar: Record<3 | 4 | 5, StrokeTally>;
  fairways: Record<FairwayResult, number>;
  greens: SuccessTally;
  /** Par or better after a missed green. */
  scrambles: SuccessTally;
  putts: StrokeTally;
  holesByPutts: Record<'zero' | 'one' | 'two' | 'threePlus', number>;
}

export function createEmptyTallies(): HoleTallies {
  return {
    scores: { eagle: 0, birdie: 0, par: 0, bogey: 0, double: 0, triple: 0 },
    strokesByPar: {
      3: { strokeCount: 0, holeCount: 0 },
      4: { strokeCount: 0, holeCount: 0 },
      5: { strokeCount: 0, holeCount: 0 },
    },
    fairways: { hit: 0, left: 0, right: 0 },
    greens: { successCount: 0, holeCount: 0 },
    scrambles: { successCount: 0, holeCount: 0 },
    putts: { strokeCount: 0, holeCount: 0 },
    holesByPutts: { zero: 0, one: 0, two: 0, threePlus: 0 },
  };
}

function addStrokes(tally: StrokeTally, strokeCount: number): void {
  tally.strokeCount += strokeCount;
  tally.holeCount += 1;
}

function addOutcome(tally: SuccessTally, isSuccess: boolean): void {
  tally.successCount += isSuccess ? 1 : 0;
  tally.holeCount += 1;
}

const PUTT_COUNT_KEYS = ['zero', 'one', 'two'] as const;

function addHole(tallies: HoleTallies, hole: ScorecardHole): void {
  const { gross, par, putts, fairway, isGreenInRegulation } = hole;
  if (gross === null || hole.isPickedUp) return;

  if (fairway !== null) tallies.fairways[fairway] += 1;
  if (putts !== null) {
    addStrokes(tallies.putts, putts);
    tallies.holesByPutts[PUTT_COUNT_KEYS[putts] ?? 'threePlus'] += 1;
  }
  if (par === null) return;

  tallies.scores[classifyScore(gross, par)] += 1;
  if (par === 3 || par === 4 || par === 5) addStrokes(tallies.strokesByPar[par], gross);
  if (isGreenInRegulation !== null) addOutcome(tallies.greens, isGreenInRegulation);
  if (isGreenInRegulation === false) addOutcome(tallies.scrambles, gross <= par);
}

export function tallyHoles(holes: readonly ScorecardHole[]): HoleTallies {
  const tallies = createEmptyTallies();
  for (const hole of holes) addHole(tallies, hole);
  return tallies;
}

/** The share of fairways hit, from 0 to 1, or `null` when none was entered. */
export function calculateFairwayRate({ hit, left, right }: HoleTallies['fairways']): number | null {
  return calculateRatio(hit, hit + left + right);
}

/** From 0 to 1, or `null` when the tally has no holes. */
export function calculateSuccessRate(tally: SuccessTally): number | null {
  return calculateRatio(tally.successCount, tally.holeCount);
}
