import { isPresent, type GeoPoint } from '@tap-in/golf-rules';
import { useState } from 'react';
import { useStore } from 'react-redux';

import type { IconName } from '@/components/common';
import { planShot, type HoleLayout } from '@/components/map/holeLayout';
import { useHoleState } from '@/components/map/useHoleState';
import type { RootState } from '@/store/createStore';
import { selectGpsReading } from '@/store/gpsSlice';

interface MapFraming {
  /** The points to fit in place of the whole hole. */
  focusPoints: GeoPoint[] | null;
  /** Changes whenever the map has to drop the golfer's pinch and drag. */
  cameraKey: string;
  button: { icon: IconName; label: string; onPress: () => void };
  registerGesture: () => void;
}

/** Switches between the whole hole and the next shot: the golfer, when on the hole, and the green. */
export function useMapFraming(layout: HoleLayout, holeKey: string, isLive: boolean): MapFraming {
  const store = useStore<RootState>();
  const [focusPoints, setFocusPoints] = useHoleState<GeoPoint[]>(holeKey);
  const [isZoomed, setIsZoomed] = useHoleState<boolean>(holeKey);
  const [pressCount, setPressCount] = useState(0);

  function listApproachPoints(): GeoPoint[] {
    // Read on demand, because a subscription would re-render the screen on every reading.
    const reading = isLive ? selectGpsReading(store.getState()) : null;
    const plan = planShot(layout, reading?.position ?? null);
    const greenPoints = layout.green?.outline ?? [
      layout.green?.center ?? layout.terrain?.hole.line.at(-1),
    ];
    return [plan?.isFromTee ? null : plan?.origin, ...greenPoints].filter(isPresent);
  }

  function toggleFraming(): void {
    const points = isZoomed ? [] : listApproachPoints();
    setFocusPoints(points.length > 0 ? points : null);
    setIsZoomed(points.length > 0);
    setPressCount(pressCount + 1);
  }

  return {
    focusPoints,
    cameraKey: `${holeKey}/${pressCount}`,
    button: isZoomed
      ? { icon: 'fit-to-screen-outline', label: 'Show the whole hole', onPress: toggleFraming }
      : {
          icon: 'crosshairs-gps',
          label: layout.green ? 'Zoom to the green' : 'Zoom in',
          onPress: toggleFraming,
        },
    registerGesture: () => setIsZoomed(true),
  };
}
