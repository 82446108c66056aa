import { calculateMean, isPresent } from '../arithmetic';
import type { RoundSummary } from '../round/summary';

export type CompleteRoundSummary = RoundSummary & { gross: number };

/** The per-round figures of one round length. A figure without data is `null`. */
export interface RoundAverages {
  holeCount: 9 | 18;
  /** The complete rounds and past scores of that length, in the order given. */
  rounds: CompleteRoundSummary[];
  averageGross: number | null;
  averageToPar: number | null;
  /** Excludes rounds with a picked-up hole. */
  bestGross: number | null;
  averagePutts: number | null;
  /** The rounds with putts on every hole, which are the basis of `averagePutts`. */
  puttRoundCount: number;
}

export function calculateRoundAverages(
  summaries: readonly RoundSummary[],
  holeCount: 9 | 18,
): RoundAverages {
  const rounds = summaries.filter(
    (round): round is CompleteRoundSummary => round.isComplete && round.holeCount === holeCount,
  );
  const holedOutScores = rounds.filter((round) => !round.hasPickedUpHole).map(({ gross }) => gross);
  const puttTotals = rounds
    .filter(({ tallies }) => tallies.putts.holeCount === holeCount)
    .map(({ tallies }) => tallies.putts.strokeCount);

  return {
    holeCount,
    rounds,
    averageGross: calculateMean(rounds.map(({ gross }) => gross)),
    averageToPar: calculateMean(rounds.map(({ toPar }) => toPar).filter(isPresent)),
    bestGross: holedOutScores.length > 0 ? Math.min(...holedOutScores) : null,
    averagePutts: calculateMean(puttTotals),
    puttRoundCount: puttTotals.length,
  };
}
