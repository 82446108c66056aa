import type { NineName, ScorecardHole } from '@tap-in/golf-rules';

import { formatCount } from '@/utils/formatNumbers';

export const NINE_TOTAL_LABELS: Record<NineName, string> = { front: 'Out', back: 'In' };

const SCORE_NAMES_BY_TO_PAR: Record<number, string> = {
  [-3]: 'Albatross',
  [-2]: 'Eagle',
  [-1]: 'Birdie',
  0: 'Par',
  1: 'Bogey',
  2: 'Double',
  3: 'Triple',
};

/** "Birdie", or "4 over" for a score without a name. */
export function formatScoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'Ace';
  const toPar = strokes - par;
  return SCORE_NAMES_BY_TO_PAR[toPar] ?? `${Math.abs(toPar)} ${toPar > 0 ? 'over' : 'under'}`;
}

/** The score of a hole as a screen reader says it. */
export function describeHoleScore({ gross, isPickedUp }: ScorecardHole): string {
  if (isPickedUp) return 'picked up';
  return gross === null ? 'no score' : formatCount(gross, 'stroke');
}
