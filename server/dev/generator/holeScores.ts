import { faker } from '@faker-js/faker/locale/base';
import {
  calculateSum,
  FAIRWAY_RESULTS,
  hasFairway,
  PUTT_BANDS,
  type CardHole,
  type FairwayResult,
  type PuttBand,
} from '@tap-in/golf-rules';

import { sampleWeighted } from './random';

/** By score to par: how likely a hole is to receive one more stroke. */
const EXTRA_STROKE_WEIGHTS = [1, 0.5, 0.4, 0.15];

/** Weights of one, two and three putts, and of `FAIRWAY_RESULTS`. A right miss costs the most. */
const DETAIL_WEIGHTS = {
  birdie: { putts: [1, 0, 0], fairway: [85, 9, 6] },
  par: { putts: [32, 68, 0], fairway: [68, 17, 15] },
  bogey: { putts: [15, 73, 12], fairway: [46, 22, 32] },
  worse: { putts: [9, 70, 21], fairway: [24, 22, 54] },
};

/** Weights of `PUTT_BANDS`, by number of putts. */
const PUTT_BAND_WEIGHTS = {
  1: [30, 32, 22, 13, 2, 1],
  2: [1, 7, 15, 34, 24, 19],
  3: [0, 1, 3, 14, 27, 55],
};

export interface HoleStrokes extends CardHole {
  par: number;
  strokes: number;
}

interface HoleDetails {
  putts: number;
  fairway: FairwayResult | null;
  firstPuttBand: PuttBand;
}

/** Starts from pars and a few birdies, then adds strokes up to `gross`, more on harder holes. */
export function distributeStrokes(
  card: CardHole[],
  gross: number,
  birdieRate: number,
): HoleStrokes[] {
  const holes = card.map((hole) => {
    const par = hole.par ?? 4;
    return { ...hole, par, strokes: faker.datatype.boolean(birdieRate) ? par - 1 : par };
  });
  while (calculateSum(holes.map((hole) => hole.strokes)) < gross) {
    const weights = holes.map(
      ({ strokes, par, strokeIndex, number }) =>
        (EXTRA_STROKE_WEIGHTS[strokes - par] ?? 0.01) * (30 - (strokeIndex ?? number)),
    );
    sampleWeighted(holes, weights).strokes += 1;
  }
  return holes;
}

export function generateHoleDetails({ par, strokes }: HoleStrokes): HoleDetails {
  const result = (['birdie', 'par', 'bogey'] as const)[strokes - par + 1] ?? 'worse';
  const weights = DETAIL_WEIGHTS[result];
  const putts = sampleWeighted([1, 2, 3] as const, weights.putts);
  return {
    putts,
    fairway: hasFairway(par) ? sampleWeighted(FAIRWAY_RESULTS, weights.fairway) : null,
    firstPuttBand: sampleWeighted(PUTT_BANDS, PUTT_BAND_WEIGHTS[putts]),
  };
}
