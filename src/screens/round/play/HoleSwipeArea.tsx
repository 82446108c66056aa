import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A gloved thumb slides a little during a tap, so a swipe begins well beyond that. */
const ACTIVATION_DISTANCE = 32;
const MIN_SWIPE_DISTANCE = 40;

interface HoleSwipeAreaProps {
  /** Receives 1 for a swipe to the left, which asks for the next hole. */
  onSwipe: (offset: 1 | -1) => void;
  children: ReactNode;
}

export function HoleSwipeArea({ onSwipe, children }: HoleSwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
