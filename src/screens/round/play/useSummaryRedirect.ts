import type { Round } from '@tap-in/golf-rules';
import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

/**
 * Replaces the screens of play with the summary once `round` is finished, whether that happened on
 * Hole play, on a screen above it or on another device.
 */
export function useSummaryRedirect({ id, progress }: Round): void {
  const navigation = useAppNavigation();
  const isFinished = progress.status === 'finished';

  useEffect(() => {
    if (!isFinished) return;
    navigation.popToTop();
    navigation.navigate('RoundSummary', { roundId: id });
  }, [navigation, id, isFinished]);
}
