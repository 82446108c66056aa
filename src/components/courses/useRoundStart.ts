import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { startRoundToday, type RoundChoices } from '@/store/courses/startRoundToday';
import type { AppThunk } from '@/store/createStore';
import { useAppDispatch } from '@/store/hooks';

import { useActiveRoundPrompt } from './useActiveRoundPrompt';

/** Creates the action that starts the round `roundId`, which resolves to whether it started. */
type StartActionCreator = (roundId: string) => AppThunk<Promise<boolean>>;

interface RoundStart {
  requestStart: (choices: RoundChoices) => void;
  requestStartWith: (createAction: StartActionCreator) => void;
  promptSheet: ReactElement | null;
}

/** Starts a round and opens its first hole. The round id is fixed per mount, so a double tap starts one round. */
export function useRoundStart(): RoundStart {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [roundId] = useState(() => randomUUID());
  const hasRequestedStart = useRef(false);
  const { confirmStart, promptSheet } = useActiveRoundPrompt(roundId);

  async function startAndOpenRound(createAction: StartActionCreator): Promise<boolean> {
    // A second start would resolve after the first hole has opened, and open it again.
    if (hasRequestedStart.current) return false;
    hasRequestedStart.current = true;
    const isStarted = await dispatch(createAction(roundId));
    hasRequestedStart.current = isStarted;
    if (isStarted) {
      // Leaving the round returns to Play, not to its setup.
      navigation.navigate('Tabs', { screen: 'Play' }, { pop: true });
      navigation.navigate('HolePlay', { roundId });
    }
    return isStarted;
  }

  function requestStartWith(createAction: StartActionCreator): void {
    confirmStart(() => startAndOpenRound(createAction));
  }

  return {
    requestStart: (choices) => requestStartWith((id) => startRoundToday(id, choices)),
    requestStartWith,
    promptSheet,
  };
}
