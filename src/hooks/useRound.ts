import type { Round } from '@tap-in/golf-rules';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectRound } from '@/store/rounds/roundSelectors';
import { loadRound } from '@/store/rounds/roundThunks';

/** One of the golfer's own rounds: `undefined` while it loads, `null` when it is deleted or unknown. */
export function useRound(roundId: string): Round | null | undefined {
  const dispatch = useAppDispatch();
  const round = useAppSelector((state) => selectRound(state, roundId));
  const [settledRoundId, setSettledRoundId] = useState<string | null>(null);
  const isLoaded = round !== undefined;

  useEffect(() => {
    if (!isLoaded) void dispatch(loadRound(roundId)).finally(() => setSettledRoundId(roundId));
  }, [dispatch, roundId, isLoaded]);

  if (round) return round.progress.status === 'deleted' ? null : round;
  return settledRoundId === roundId ? null : undefined;
}
