import type { ReactElement } from 'react';

import { Deferred, Notice, Row } from '@/components/common';

import { FairwaysCard } from './FairwaysCard';
import { GreensCard } from './GreensCard';
import { ParAveragesCard } from './ParAveragesCard';
import { PuttingCard } from './PuttingCard';
import { ScoreTrendCard } from './ScoreTrendCard';
import { ScoringCard } from './ScoringCard';
import type { Statistics } from './useStatistics';

export function StatisticsCards({ statistics }: { statistics: Statistics }): ReactElement {
  const { rounds, tallies, roundAverages } = statistics;

  if (rounds.every((round) => round.isPastScore)) {
    return (
      <>
        <ScoreTrendCard roundAverages={roundAverages} />
        <Notice
          icon="lightbulb-outline"
          message="Score a round hole by hole to see your fairways, greens and putting."
        />
      </>
    );
  }

  return (
    <>
      <ScoringCard scores={tallies.scores} />
      <Row gap="md" align="stretch">
        <FairwaysCard fairways={tallies.fairways} />
        <GreensCard greens={tallies.greens} scrambles={tallies.scrambles} />
      </Row>
      {tallies.putts.holeCount === 0 && (
        <Notice
          icon="lightbulb-outline"
          message="Enter putts as you play, and your greens and scrambling fill in by themselves."
        />
      )}
      <Deferred>
        {' '}
        <ScoreTrendCard roundAverages={roundAverages} />
        <ParAveragesCard strokesByPar={tallies.strokesByPar} />
        <PuttingCard tallies={tallies} roundAverages={roundAverages} />
      </Deferred>
    </>
  );
}
