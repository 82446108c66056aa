import { calculateMean, calculateRatio, calculateSum } from '../arithmetic';
import { calculatePracticeRate } from '../practice/drills';
import type { PracticeSession } from '../practice/types';
import { PUTT_BANDS, type PuttBand, type Round } from '../round/types';

const BAND_MAX_FEET: Record<PuttBand, number> = {
  '0-3': 3,
  '4-6': 6,
  '7-10': 10,
  '11-20': 20,
  '21-30': 30,
  '31+': Infinity,
};

/** Rates run from 0 to 1, and are `null` without data. */
export interface PuttingFigures {
  holeCount: number;
  makeRate: number | null;
  threePuttRate: number | null;
  averagePutts: number | null;
}

export interface PuttingBand extends PuttingFigures {
  band: PuttBand;
  /** Putting drills from these distances. They enter none of the other figures. */
  practice: { attemptCount: number; successRate: number | null };
}

function findPuttBand(distanceFt: number): PuttBand | undefined {
  return PUTT_BANDS.find((band) => distanceFt <= BAND_MAX_FEET[band]);
}

/** Covers the holes with at least one putt whose first putt was in one of `bands`. */
export function calculatePuttingFigures(
  rounds: readonly Round[],
  bands: readonly PuttBand[],
): PuttingFigures {
  const puttCounts = rounds
    .flatMap((round) => round.holes)
    .flatMap(({ firstPuttBand, putts }) =>
      firstPuttBand && bands.includes(firstPuttBand) && putts ? [putts] : [],
    );
  const holeCount = puttCounts.length;

  return {
    holeCount,
    makeRate: calculateRatio(puttCounts.filter((putts) => putts === 1).length, holeCount),
    threePuttRate: calculateRatio(puttCounts.filter((putts) => putts >= 3).length, holeCount),
    averagePutts: calculateMean(puttCounts),
  };
}

/** One entry for each of `PUTT_BANDS`. */
export function calculatePuttingByDistance(
  rounds: readonly Round[],
  sessions: readonly Pick<PracticeSession, 'type' | 'puttDistanceFt' | 'attempts' | 'successes'>[],
): PuttingBand[] {
  return PUTT_BANDS.map((band) => {
    const bandSessions = sessions.filter(
      ({ type, puttDistanceFt }) =>
        type === 'putting' && puttDistanceFt !== null && findPuttBand(puttDistanceFt) === band,
    );

    return {
      band,
      ...calculatePuttingFigures(rounds, [band]),
      practice: {
        attemptCount: calculateSum(bandSessions.map(({ attempts }) => attempts)),
        successRate: calculatePracticeRate(bandSessions),
      },
    };
  });
}
