import { buildLayoutSnapshot, getLayoutSelection, resolveStartingHole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useRoundLayout } from '@/components/courses/useRoundLayout';
import { useRoundStart } from '@/components/courses/useRoundStart';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRound } from '@/hooks/useRound';
import type { RoundChoices } from '@/store/courses/startRoundToday';
import { formatTeeName, HOLE_SELECTION_LABELS } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import { FeatureButton } from './FeatureButton';
import { FeatureCard, FeatureCardSkeleton } from './FeatureCard';

/** Names every choice that differs from an ordinary round, since one tap accepts them all. */
function describeChoices(choices: RoundChoices): string {
  const { teeName, holesPlayed, card } = buildLayoutSnapshot(choices);
  const startingHole = resolveStartingHole(card, choices.startingHole);
  return joinDetails(
    formatTeeName(teeName),
    HOLE_SELECTION_LABELS[holesPlayed],
    startingHole !== card[0]?.number && `From hole ${startingHole}`,
    !choices.countsForHandicap && 'Not for handicap',
  );
}

/** Starts a round like the one with `roundId` in one tap. */
export function RepeatRoundCard({ roundId }: { roundId: string }): ReactElement {
  const navigation = useAppNavigation();
  const setup = useRound(roundId)?.setup;
  const layout = useRoundLayout(setup);
  const { requestStart } = useRoundStart();
  if (!setup || layout === undefined) return <FeatureCardSkeleton />;

  const { courseId } = setup;
  if (layout === null) {
    return (
      <FeatureCard
        courseId={courseId}
        label="Next round"
        title="Where to today?"
        details="Pick a course and a tee."
      >
        <FeatureButton
          label="Find a course"
          icon="magnify"
          onPress={() => navigation.navigate('CourseSearch')}
        />
      </FeatureCard>
    );
  }

  const choices: RoundChoices = {
    ...layout,
    startingHole: setup.startingHole,
    countsForHandicap: setup.countsForHandicap,
    manualCourseHandicap: setup.manualCourseHandicap,
    isTrackingPuttsAndFairways: setup.isTrackingPuttsAndFairways,
  };

  return (
    <FeatureCard
      courseId={courseId}
      label="Play again"
      title={buildLayoutSnapshot(choices).courseName}
      details={describeChoices(choices)}
    >
      <FeatureButton label="Tee off" icon="golf" onPress={() => requestStart(choices)} />
      <IconButton
        icon="tune-variant"
        label="Change setup"
        isOverlay
        onPress={() =>
          navigation.navigate('RoundSetup', { courseId, ...getLayoutSelection(setup) })
        }
      />
    </FeatureCard>
  );
}
