import {
  calculateRoundCourseHandicap,
  calculateScorecard,
  type Round,
  type RoundSetup,
  type RoundSummary,
} from '@tap-in/golf-rules';

import {
  formatCourseHandicap,
  formatRatingAndSlope,
  formatTeeName,
  formatToPar,
  HOLE_SELECTION_LABELS,
} from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

export type HolesPlayed = Pick<
  RoundSummary,
  'holesPlayed' | 'holeCount' | 'scoredHoleCount' | 'isComplete'
>;

/** "18 holes" or "Back 9", and "14 of 18 holes" for an incomplete round. */
export function formatHolesPlayed(summary: HolesPlayed): string {
  if (summary.isComplete) return HOLE_SELECTION_LABELS[summary.holesPlayed];
  return `${summary.scoredHoleCount} of ${summary.holeCount} holes`;
}

/** "Course handicap 14 · White tees · 71.7 / 135" */
export function formatSetupDetails(setup: RoundSetup): string {
  const courseHandicap = calculateRoundCourseHandicap(setup);
  return joinDetails(
    courseHandicap !== null && `Course handicap ${formatCourseHandicap(courseHandicap)}`,
    formatTeeName(setup.teeName),
    formatRatingAndSlope(setup),
  );
}

/** "Hole 7 · +3 thru 6". Gross strokes replace the score to par while a par is unknown. */
export function describeRoundProgress(round: Round): string {
  const { gross, toPar, scoredHoleCount } = calculateScorecard(round).totals;
  const score = toPar === null ? gross : formatToPar(toPar);
  return joinDetails(
    `Hole ${round.progress.currentHole}`,
    score !== null && `${score} thru ${scoredHoleCount}`,
  );
}
