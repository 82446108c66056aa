import {
  calculateTotals,
  getCardHole,
  type CardHole,
  type Scorecard,
  type ScorecardHole,
} from '@tap-in/golf-rules';

import { ScoreCell, ScoreTotalCell } from './gridCells';
import type { GridColumn } from './ScorecardGrid';
import { describeHoleScore } from './scoreLabels';

/** One player's version of the grid's `holes`. */
export function selectScoredHoles(
  scorecard: Scorecard,
  holes: readonly CardHole[],
): ScorecardHole[] {
  return holes.map(({ number }) => getCardHole(scorecard.holes, number));
}

/** One player's scores with their marks and stroke dots. `scorecard` has every hole of the grid. */
export function createScoreColumn(scorecard: Scorecard, nextHole: number | null): GridColumn {
  return {
    key: 'score',
    title: 'Score',
    flex: 1.65,
    renderHole: ({ number }) => (
      <ScoreCell hole={getCardHole(scorecard.holes, number)} isNext={number === nextHole} />
    ),
    renderTotal: (holes, { isLast }) => (
      <ScoreTotalCell
        totals={calculateTotals(selectScoredHoles(scorecard, holes))}
        hasToPar={isLast}
      />
    ),
    describeHole: ({ number }) => describeHoleScore(getCardHole(scorecard.holes, number)),
  };
}
