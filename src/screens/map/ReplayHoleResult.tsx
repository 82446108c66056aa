import { calculateTotals, type FairwayResult, type ScorecardHole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '@/components/common';
import { formatScoreName } from '@/components/scorecard/scoreLabels';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import { formatToPar } from '@/utils/formatGolf';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

const FAIRWAY_LABELS: Record<FairwayResult, string> = {
  hit: 'Fairway hit',
  left: 'Missed left',
  right: 'Missed right',
};

function describeResult({ gross, par, isPickedUp }: ScorecardHole): string {
  if (isPickedUp) return 'Picked up';
  if (gross === null) return 'No score';
  return par === null ? formatCount(gross, 'stroke') : formatScoreName(gross, par);
}

interface ReplayHoleResultProps {
  hole: ScorecardHole;
  /** The holes played up to and including `hole`. */
  playedHoles: readonly ScorecardHole[];
}

export function ReplayHoleResult({ hole, playedHoles }: ReplayHoleResultProps): ReactElement {
  const { toPar, scoredHoleCount } = calculateTotals(playedHoles);
  const details = joinDetails(
    hole.fairway && FAIRWAY_LABELS[hole.fairway],
    hole.isGreenInRegulation && 'GIR',
    hole.putts !== null && formatCount(hole.putts, 'putt'),
  );

  return (
    <Row gap="md" aria-live="polite">
      {hole.gross !== null && (
        <ScoreMark strokes={hole.gross} par={hole.par} isPickedUp={hole.isPickedUp} size={42} />
      )}
      <Column flex={1}>
        <Text variant="titleSmall">{describeResult(hole)}</Text>
        {details ? (
          <Text variant="caption" color="onSurfaceVariant">
            {details}
          </Text>
        ) : null}
      </Column>
      <Column align="flex-end">
        <Text variant="figureSmall">{formatToPar(toPar)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          thru {scoredHoleCount}
        </Text>
      </Column>
    </Row>
  );
}
