import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Notice, ScreenFrame } from '@/components/common';
import { useSession } from '@/hooks/useSession';
import { createThemedStyles, spacing } from '@/theme';

import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { ProviderButtons } from './ProviderButtons';
import { WelcomeHero } from './WelcomeHero';

/** Under this height, as with the keyboard open, the full hero would push the form out of view. */
const MIN_FULL_LAYOUT_HEIGHT = 580;
const NOTICE_HEIGHT = 100;

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { expiredAccount } = useSession();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const availableHeight = viewportHeight - (expiredAccount ? NOTICE_HEIGHT : 0);
  const isCompact = availableHeight < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <ScreenFrame hasDarkTop>
      <View
        style={[
          isCompact ? styles.compactStatusBarFill : styles.statusBarFill,
          { height: insets.top },
        ]}
      />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <WelcomeHero isCompact={isCompact} />
        <Column gap="md" style={styles.form}>
          {expiredAccount && (
            <Notice
              icon="lock-clock"
              tone="warning"
              title="Please sign in again"
              message="Your scores are safe on this phone, and sync once you're back in."
            />
          )}
          <EmailForm initialEmail={expiredAccount?.email ?? ''} />
          <ProviderButtons />
        </Column>
        <LegalLinks />
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statusBarFill: { backgroundColor: colors.brand },
  compactStatusBarFill: { backgroundColor: colors.brandShade },
  content: { flexGrow: 1 },
  form: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
