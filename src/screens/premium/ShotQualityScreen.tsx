import { analyzeShots, countRatedShots, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { EmptyState, Notice } from '@/components/common';

import { PlayRoundButton } from './PlayRoundButton';
import { RangedAnalysis } from './RangedAnalysis';
import { ClubDistancesCard } from './shots/ClubDistancesCard';
import { ClubQualityCard } from './shots/ClubQualityCard';
import { QualityTrendCard } from './shots/QualityTrendCard';

function ShotQualityContent({ rounds }: { rounds: Round[] }): ReactElement {
  const { tally, history, clubQualities, clubDistances } = analyzeShots(rounds);
  const hasRatings = countRatedShots(tally) > 0;

  if (!hasRatings && clubDistances.length === 0) {
    return (
      <EmptyState
        title="Mark a few shots"
        message="During a round, tap Mark shot at your ball, pick the club, and rate it good, OK or poor."
      >
        <PlayRoundButton />
      </EmptyState>
    );
  }

  return (
    <>
      {hasRatings ? (
        <QualityTrendCard tally={tally} history={history} />
      ) : (
        <Notice
          icon="golf-tee"
          title="No rated shots yet"
          message="Rate a marked shot good, OK or poor to see which clubs you can trust."
        />
      )}
      {clubQualities.length > 0 && <ClubQualityCard clubs={clubQualities} />}
      <ClubDistancesCard clubs={clubDistances} />
    </>
  );
}

export function ShotQualityScreen(): ReactElement {
  return (
    <RangedAnalysis feature="shotQuality">
      {(rounds) => <ShotQualityContent rounds={rounds} />}
    </RangedAnalysis>
  );
}
