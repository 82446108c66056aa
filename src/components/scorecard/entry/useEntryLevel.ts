import type { EntryLevel } from '@tap-in/golf-rules';

import { selectPreferences } from '@/store/account/preferencesSlice';
import { useAppSelector } from '@/store/hooks';

/** A first-putt distance is meaningless without putts, so a strokes-only round never asks for it. */
export function useEntryLevel(isTrackingPuttsAndFairways: boolean): EntryLevel {
  const isAskingFirstPuttDistance = useAppSelector(
    (state) => selectPreferences(state).isAskingFirstPuttDistance,
  );
  if (!isTrackingPuttsAndFairways) return 'strokes';
  return isAskingFirstPuttDistance ? 'firstPutt' : 'puttsAndFairway';
}
