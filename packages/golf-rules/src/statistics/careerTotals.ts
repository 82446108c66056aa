import { calculateRoundAverages, type RoundAverages } from './roundAverages';
import type { RoundSummary } from '../round/summary';

/** The counts cover every finished round, and the scores the complete 18-hole rounds. */
export interface CareerTotals extends Pick<RoundAverages, 'bestGross' | 'averageGross'> {
  roundCount: number;
  courseCount: number;
}

export function calculateCareerTotals(finishedRounds: readonly RoundSummary[]): CareerTotals {
  const { bestGross, averageGross } = calculateRoundAverages(finishedRounds, 18);
  const courseIds = new Set(finishedRounds.map((round) => round.courseId));
  return {
    roundCount: finishedRounds.length,
    courseCount: courseIds.size,
    bestGross,
    averageGross,
  };
}
