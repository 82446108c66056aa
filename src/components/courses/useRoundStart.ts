import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { startRoundToday, type RoundChoices } from '@/store/courses/startRoundToday';
import { useAppDispatch } from '@/store/hooks';

import { useActiveRoundPrompt } from './useActiveRoundPrompt';

interface RoundStart {
  requestStart: (choices: RoundChoices) => void;
  promptSheet: ReactElement | null;
}

/** Starts a round and opens its first hole. The round id is fixed per mount, so a double tap starts one round. */
export function useRoundStart(): RoundStart {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [roundId] = useState(() => randomUUID());
  const { confirmStart, promptSheet } = useActiveRoundPrompt(roundId);

  async function startAndOpenRound(choices: RoundChoices): Promise<boolean> {
    const isStarted = await dispatch(startRoundToday(roundId, choices));
    if (isStarted) {
      // Leaving the round returns to Play, not to its setup.
      navigation.navigate('Tabs', { screen: 'Play' }, { pop: true });
      navigation.navigate('HolePlay', { roundId });
    }
    return isStarted;
  }

  return { requestStart: (choices) => confirmStart(() => startAndOpenRound(choices)), promptSheet };
}
