import type { PlanePoint } from '@tap-in/golf-rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToPlanePoint, type Camera, type Size } from './camera';
import { applyZoom, IDENTITY_ZOOM, invertZoom, scaleZoom, translateZoom, type Zoom } from './zoom';

const EMBEDDED_LIMITS = { minScale: 1, dragMargin: 0 };
const FULL_SCREEN_LIMITS = { minScale: 0.6, dragMargin: 0.4 };
const MAX_TAP_DISTANCE = 10;

function convertToStyle({ x, y, scale }: Zoom): Pick<ViewStyle, 'transform'> {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

export interface ZoomableViewProps {
  spokenSummary: string;
  size: Size;
  /** The camera before any gesture. */
  camera: Camera;
  /** Drags with two fingers only, which leaves a one-finger swipe to the screen around it. */
  isEmbedded?: boolean;
  onTap: (point: PlanePoint) => void;
  onGestureEnd?: () => void;
  renderMap: (camera: Camera) => ReactNode;
}

/**
 * Moves the drawn map on the UI thread during a gesture, and redraws it when the gesture ends. The
 * outer view keeps the live zoom, and the inner view cancels the zoom that is already drawn. A
 * redraw and its cancellation are one React commit, so the map never jumps.
 */
export function ZoomableView({
  spokenSummary,
  size,
  camera,
  isEmbedded,
  onTap,
  onGestureEnd,
  renderMap,
}: ZoomableViewProps): ReactElement {
  const liveZoom = useSharedValue(IDENTITY_ZOOM);
  const [drawnZoom, setDrawnZoom] = useState(IDENTITY_ZOOM);
  const liveStyle = useAnimatedStyle(() => convertToStyle(liveZoom.get()));
  const limits = isEmbedded ? EMBEDDED_LIMITS : FULL_SCREEN_LIMITS;

  const redrawMap = (zoom: Zoom): void => {
    setDrawnZoom(zoom);
    onGestureEnd?.();
  };

  const pan = Gesture.Pan()
    .minPointers(isEmbedded ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      liveZoom.set(translateZoom(liveZoom.get(), { x: changeX, y: changeY }, size, limits));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(redrawMap, liveZoom.get());
    });
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      liveZoom.set(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, size, limits));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(redrawMap, liveZoom.get());
    });
  const tap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart((point) => onTap(convertToPlanePoint(point, applyZoom(camera, liveZoom.get()))));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View accessible role="img" aria-label={spokenSummary} style={styles.viewport}>
        <Animated.View style={[styles.layer, liveStyle]}>
          <View style={[styles.layer, convertToStyle(invertZoom(drawnZoom))]}>
            {renderMap(applyZoom(camera, drawnZoom))}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
