import { calculatePuttingByDistance, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { EmptyState, QueryStatus, RowGroup, SwitchRow } from '@/components/common';
import { selectPreferences, updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useListPracticeSessionsQuery } from '@/store/practice/practiceQueries';

import { MakeRateCard } from './putting/MakeRateCard';
import { PuttingHeadline } from './putting/PuttingHeadline';
import { PuttingTableCard } from './putting/PuttingTableCard';
import { RangedAnalysis } from './RangedAnalysis';

function FirstPuttSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const { isAskingFirstPuttDistance, isTrackingPuttsAndFairways } =
    useAppSelector(selectPreferences);
  return (
    <RowGroup>
      <SwitchRow
        title="Ask first-putt distance"
        subtitle="One more tap a hole."
        isOn={isAskingFirstPuttDistance && isTrackingPuttsAndFairways}
        onChange={(isOn) =>
          dispatch(
            updatePreferences({
              isAskingFirstPuttDistance: isOn,
              isTrackingPuttsAndFairways: isOn || isTrackingPuttsAndFairways,
            }),
          )
        }
      />
    </RowGroup>
  );
}

function PuttingContent({ rounds }: { rounds: Round[] }): ReactElement {
  const practiceQuery = useListPracticeSessionsQuery();
  if (!practiceQuery.data) return <QueryStatus query={practiceQuery} shape="cards" />;

  const bands = calculatePuttingByDistance(rounds, practiceQuery.data);
  const hasCoursePutts = bands.some(({ holeCount }) => holeCount > 0);
  const hasPractice = bands.some(({ practice }) => practice.attemptCount > 0);

  return (
    <>
      {!hasCoursePutts && (
        <EmptyState
          title="How long was that putt?"
          message="Enter your putts and the length of the first one as you play, to see what you hole from each distance."
        >
          <FirstPuttSwitch />
        </EmptyState>
      )}
      {hasCoursePutts && <PuttingHeadline rounds={rounds} />}
      {(hasCoursePutts || hasPractice) && <MakeRateCard bands={bands} hasPractice={hasPractice} />}
      {hasCoursePutts && (
        <>
          <PuttingTableCard bands={bands} />
          <FirstPuttSwitch />
        </>
      )}
    </>
  );
}

export function PuttingByDistanceScreen(): ReactElement {
  return (
    <RangedAnalysis feature="puttingByDistance">
      {(rounds) => <PuttingContent rounds={rounds} />}
    </RangedAnalysis>
  );
}
