import type { RoundSummary } from '@tap-in/golf-rules';

import { HOLE_SELECTION_LABELS } from '@/utils/formatGolf';

export type HolesPlayed = Pick<
  RoundSummary,
  'holesPlayed' | 'holeCount' | 'scoredHoleCount' | 'isComplete'
>;

/** "18 holes" or "Back 9", and "14 of 18 holes" for an incomplete round. */
export function formatHolesPlayed(summary: HolesPlayed): string {
  if (summary.isComplete) return HOLE_SELECTION_LABELS[summary.holesPlayed];
  return `${summary.scoredHoleCount} of ${summary.holeCount} holes`;
}
