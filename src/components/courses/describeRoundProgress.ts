import { calculateScorecard, type Round } from '@tap-in/golf-rules';

import { formatToPar } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

/** "Hole 7 · +3 thru 6". Gross strokes replace the score to par while a par is unknown. */
export function describeRoundProgress(round: Round): string {
  const { gross, toPar, scoredHoleCount } = calculateScorecard(round).totals;
  const score = toPar === null ? gross : formatToPar(toPar);
  return joinDetails(
    `Hole ${round.progress.currentHole}`,
    scoredHoleCount > 0 && score !== null && `${score} thru ${scoredHoleCount}`,
  );
}
