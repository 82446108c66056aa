import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Two taps within this interval are one gesture. */
export const DOUBLE_TAP_INTERVAL_MS = 350;

interface TapGuardProps {
  children: ReactNode;
  /** The guard restarts when this changes. */
  resetKey?: string | number;
  style?: StyleProp<ViewStyle>;
}

/** Briefly ignores touches after mounting, because they were aimed at the control that was there before. */
export function TapGuard({ children, resetKey = 0, style }: TapGuardProps): ReactElement {
  const [releasedKey, setReleasedKey] = useState<TapGuardProps['resetKey']>();

  useEffect(() => {
    const timer = setTimeout(() => setReleasedKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [resetKey]);

  return <View style={[style, releasedKey !== resetKey && styles.blocked]}>{children}</View>;
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'box-only' },
});
