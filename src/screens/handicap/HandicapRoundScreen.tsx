import {
  calculateScorecard,
  findIndexChange,
  summarizeRound,
  type Round,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';
import { RoundIndexNotice } from '@/components/handicap/RoundIndexNotice';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { formatRoundDetails } from '@/components/rounds/summaryText';
import { ScorecardTable } from '@/components/scorecard/ScorecardTable';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';

import { AdjustedScoreSection } from './round/AdjustedScoreSection';
import { DifferentialCard } from './round/DifferentialCard';
import { PairSection } from './round/PairSection';
import { RoundOptions } from './round/RoundOptions';

function RoundArithmetic({ round }: { round: Round }): ReactElement {
  const record = useAppSelector(selectHandicapRecord);
  const summary = summarizeRound(round);
  const change = findIndexChange(record, round.id);

  return (
    <DetailLayout title={summary.courseName} subtitle={formatRoundDetails(summary)}>
      <DifferentialCard summary={summary} entry={change?.entry} />
      <RoundIndexNotice roundId={round.id} />
      {change && <PairSection entry={change.entry} nine={summary} />}
      {summary.isComplete && !summary.isPastScore && <AdjustedScoreSection round={round} />}
      {!summary.isPastScore && <ScorecardTable scorecard={calculateScorecard(round)} />}
      <RoundOptions round={round} summary={summary} />
    </DetailLayout>
  );
}

export function HandicapRoundScreen({ route }: ScreenProps<'HandicapRound'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <RoundArithmetic round={round} />}
    </RoundLoader>
  );
}
