import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useDebouncedCallback } from 'use-debounce';

const READOUT_TIMEOUT_MS = 3000;
const PAN_THRESHOLD = 8;

interface ChartTouch {
  gesture: ComposedGesture;
  /** The position of a tap or a horizontal drag. It remains briefly after the finger lifts. */
  touchX: number | null;
}

export function useChartTouch(): ChartTouch {
  const [touchX, setTouchX] = useState<number | null>(null);
  const scheduleReset = useDebouncedCallback(() => setTouchX(null), READOUT_TIMEOUT_MS);

  // A vertical drag fails the pan, which leaves it to the scroll view.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onStart(() => scheduleReset.cancel())
    .onUpdate(({ x }) => setTouchX(x))
    .onEnd(() => scheduleReset());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => setTouchX(x))
    .onEnd(() => scheduleReset());

  return { gesture: Gesture.Race(pan, tap), touchX };
}
