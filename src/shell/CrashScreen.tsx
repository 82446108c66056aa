import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/common';
import { createThemedStyles, spacing } from '@/theme';

import { ThemeProvider } from './ThemeProvider';

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={() => hideSplashScreen()} style={styles.page}>
      <EmptyState
        title="We hit one in the rough"
        message="Something went wrong. Your scores are safe on this phone."
      >
        <Button label="Restart Tap-In" onPress={onRestart} />
      </EmptyState>
    </View>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ThemeProvider>
      <CrashMessage onRestart={resetErrorBoundary} />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.background,
  },
}));
