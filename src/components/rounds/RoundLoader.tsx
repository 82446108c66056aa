import { useIsFocused } from '@react-navigation/native';
import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, DetailLayout, EmptyState, LoadingSkeleton } from '@/components/common';
import { Paywall } from '@/components/premium/paywall/Paywall';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRound } from '@/hooks/useRound';
import { useAppSelector } from '@/store/hooks';
import { selectIsRoundLocked } from '@/store/premium/premiumSelectors';
import { selectIsRestoring } from '@/store/sync/syncSlice';

function DeletedRoundState(): ReactElement | null {
  const navigation = useAppNavigation();
  // A screen that deletes its round is already leaving, and must not flash this message.
  if (!useIsFocused()) return null;

  return (
    <EmptyState
      title="This round was deleted"
      message="It was removed here or on another of your devices, so it no longer counts anywhere."
    >
      <Button label="Back to Play" onPress={() => navigation.popTo('Tabs', { screen: 'Play' })} />
    </EmptyState>
  );
}

interface RoundLoaderProps {
  roundId: string;
  children: (round: Round) => ReactElement;
}

/** Renders a screen of one of the golfer's rounds, or its loading, locked or deleted state. */
export function RoundLoader({ roundId, children }: RoundLoaderProps): ReactElement {
  const round = useRound(roundId);
  const isRestoring = useAppSelector(selectIsRestoring);
  const isLocked = useAppSelector((state) => selectIsRoundLocked(state, roundId));
  if (isLocked) return <Paywall feature="archive" />;
  if (round) return children(round);

  return (
    <DetailLayout title="Round">
      {round === null && !isRestoring ? <DeletedRoundState /> : <LoadingSkeleton shape="cards" />}
    </DetailLayout>
  );
}
