import { useDeferredValue, type ReactElement } from 'react';

import { useAppSelector } from '@/store/hooks';
import {
  selectActiveRound,
  selectRoundSummaries,
  selectSavedRounds,
} from '@/store/rounds/roundSelectors';
import { selectIsRestoring } from '@/store/sync/syncSlice';

import { ActiveRoundCard } from './ActiveRoundCard';
import { FeatureCardSkeleton } from './FeatureCard';
import { FirstRoundCard } from './FirstRoundCard';
import { RepeatRoundCard } from './RepeatRoundCard';

/** The main action of Play: resume the round, repeat the last one, or play the first. */
export function NextRoundCard(): ReactElement | null {
  // This tab stays mounted under the round, whose own render comes first.
  const activeRound = useDeferredValue(useAppSelector(selectActiveRound));
  const isRestoring = useAppSelector(selectIsRestoring);
  const hasSavedRound = useAppSelector((state) => selectSavedRounds(state).length > 0);
  const lastRoundId = useAppSelector(
    (state) => selectRoundSummaries(state).find(({ isPastScore }) => !isPastScore)?.id,
  );

  if (activeRound) return <ActiveRoundCard round={activeRound} />;
  if (isRestoring) return <FeatureCardSkeleton />;
  if (lastRoundId) return <RepeatRoundCard key={lastRoundId} roundId={lastRoundId} />;
  return hasSavedRound ? null : <FirstRoundCard />;
}
