import { calculateScorecard, type Round, type ScorecardHole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { RowGroup, SectionHeader, Text } from '@/components/common';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import { formatCourseHandicap, formatHandicapIndex } from '@/utils/formatGolf';
import { formatCount, formatInteger, formatSigned } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

import { CalculationRow } from './CalculationRow';

type CappedHole = ScorecardHole & { gross: number; adjustedGross: number };

function isCappedHole(hole: ScorecardHole): hole is CappedHole {
  return hole.adjustedGross !== null && (hole.isPickedUp || hole.adjustedGross !== hole.gross);
}

/** "Par 4 + 2 + 1 stroke" */
function describeHoleCap({ par, strokesReceived }: CappedHole, hasIndex: boolean): string {
  if (!hasIndex) return `Par ${par} + 5`;
  if (strokesReceived === 0) return `Par ${par} + 2`;
  const strokes = formatCount(Math.abs(strokesReceived), 'stroke');
  return `Par ${par} + 2 ${strokesReceived > 0 ? '+' : '−'} ${strokes}`;
}

/** The way from gross to adjusted gross. It renders nothing while a par is unknown. */
export function AdjustedScoreSection({ round }: { round: Round }): ReactElement | null {
  const { holes, totals, courseHandicap } = calculateScorecard(round);
  if (totals.adjustedGross === null) return null;

  const { handicapIndex } = round.setup;
  const hasIndex = handicapIndex !== null;
  const cappedHoles = holes.filter(isCappedHole);

  return (
    <>
      <SectionHeader title="Hole limits" />
      <Text color="onSurfaceVariant">
        {hasIndex
          ? `You teed off with index ${formatHandicapIndex(handicapIndex)} and course handicap ${formatCourseHandicap(courseHandicap)}. Each hole counts up to net double bogey.`
          : 'You teed off without an index, so each hole counts up to par plus 5.'}
      </Text>
      <RowGroup>
        <CalculationRow title="Your score" figure={formatInteger(totals.gross)} />
        {cappedHoles.map((hole) => (
          <CalculationRow
            key={hole.number}
            leading={
              <ScoreMark
                strokes={hole.gross}
                par={hole.par}
                isPickedUp={hole.isPickedUp}
                size={32}
              />
            }
            title={`Hole ${hole.number} counts as ${hole.adjustedGross}`}
            subtitle={joinDetails(hole.isPickedUp && 'Picked up', describeHoleCap(hole, hasIndex))}
            figure={hole.isPickedUp ? '' : formatSigned(hole.adjustedGross - hole.gross, 0)}
          />
        ))}
        <CalculationRow
          isResult
          title="Adjusted score"
          subtitle={cappedHoles.length === 0 ? 'No hole went over its limit' : undefined}
          figure={formatInteger(totals.adjustedGross)}
        />
      </RowGroup>
    </>
  );
}
