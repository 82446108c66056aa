import { calculateMean, isPresent } from '../arithmetic';
import type { RoundSummary } from './summary';

export interface CareerTotals {
  roundCount: number;
  courseCount: number;
  /** Of the complete 18-hole rounds without a picked-up hole. */
  bestGross: number | null;
  /** Of the complete 18-hole rounds. */
  averageGross: number | null;
}

function listGrossScores(rounds: readonly RoundSummary[]): number[] {
  return rounds.map((round) => round.gross).filter(isPresent);
}

export function calculateCareerTotals(finishedRounds: readonly RoundSummary[]): CareerTotals {
  const fullRounds = finishedRounds.filter((round) => round.isComplete && round.holeCount === 18);
  const holedOutScores = listGrossScores(fullRounds.filter((round) => !round.hasPickedUpHole));

  return {
    roundCount: finishedRounds.length,
    courseCount: new Set(finishedRounds.map((round) => round.courseId)).size,
    bestGross: holedOutScores.length === 0 ? null : Math.min(...holedOutScores),
    averageGross: calculateMean(listGrossScores(fullRounds)),
  };
}
