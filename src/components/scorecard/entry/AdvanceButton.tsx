import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Button, TapGuard, type ButtonProps } from '@/components/common';
import { createThemedStyles, radii } from '@/theme';

import { ADVANCE_DELAY_MS, type AutoAdvance } from './useAutoAdvance';

function CountdownFill(): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const fillScale = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: ADVANCE_DELAY_MS, easing: Easing.linear }));
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillScale]} />;
}

type AdvanceButtonProps = ButtonProps & Pick<AutoAdvance, 'countdownId'>;

/** The next step. It fills during the countdown, and a tap that arrives just after it skips no hole. */
export function AdvanceButton({ countdownId, ...buttonProps }: AdvanceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <TapGuard resetKey={buttonProps.label} style={styles.frame}>
      <Button {...buttonProps} />
      {countdownId !== null && <CountdownFill key={countdownId} />}
    </TapGuard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { minWidth: '40%', borderRadius: radii.pill, overflow: 'hidden' },
  fill: {
    transformOrigin: 'left',
    opacity: 0.22,
    backgroundColor: colors.onBrand,
    pointerEvents: 'none',
  },
}));
