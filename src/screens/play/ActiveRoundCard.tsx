import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { describeRoundProgress } from '@/components/rounds/roundLabels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatTeeName } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import { ExpiryNotice } from './ExpiryNotice';
import { FeatureButton } from './FeatureButton';
import { FeatureCard } from './FeatureCard';

export function ActiveRoundCard({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const { setup, progress } = round;
  const hole = setup.card.find(({ number }) => number === progress.currentHole);

  return (
    <>
      <FeatureCard
        courseId={hole?.courseId ?? setup.courseId}
        holeNumber={hole?.courseHoleNumber}
        label={setup.groupId ? 'Group round in progress' : 'Round in progress'}
        title={setup.courseName}
        details={joinDetails(describeRoundProgress(round), formatTeeName(setup.teeName))}
      >
        <FeatureButton
          label="Resume"
          icon="play"
          onPress={() => navigation.navigate('HolePlay', { roundId: round.id })}
        />
      </FeatureCard>
      <ExpiryNotice round={round} />
    </>
  );
}
