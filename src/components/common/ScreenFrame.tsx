import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, spacing, useAppTheme } from '@/theme';

interface ScreenFrameProps {
  children: ReactNode;
  /** Stays above the keyboard, the home indicator and the tab bar. */
  footer?: ReactNode;
  /** Makes the status bar light in both themes, for a hero or a map under it. */
  hasDarkTop?: boolean;
}

function FocusedStatusBar({
  hasDarkTop,
}: Pick<ScreenFrameProps, 'hasDarkTop'>): ReactElement | null {
  const theme = useAppTheme();
  return useIsFocused() ? <StatusBar style={hasDarkTop || theme.dark ? 'light' : 'dark'} /> : null;
}

/** The outermost view of every screen: background, status bar and footer. */
export function ScreenFrame({ children, footer, hasDarkTop }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={styles.frame}>
      <FocusedStatusBar hasDarkTop={hasDarkTop} />
      {children}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
