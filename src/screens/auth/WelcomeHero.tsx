import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HillsIllustration, Text } from '@/components/common';
import { HillsBackdrop } from '@/components/map/HillsBackdrop';
import { createThemedStyles, spacing } from '@/theme';

/** The empty sky at the top of the illustration, which the text may cover. */
const SKY_OVERLAP = 28;

export function WelcomeHero({ isCompact }: { isCompact: boolean }): ReactElement {
  const styles = useStyles();

  if (isCompact) {
    return (
      <View style={[styles.sky, styles.compactSky]}>
        <HillsBackdrop />
        <Text role="heading" variant="figureXLarge" color="onBrand">
          Tap-In
        </Text>
        <Text variant="bodyLarge" color="onBrandVariant">
          Keep score with one tap.
        </Text>
      </View>
    );
  }

  return (
    <>
      <View style={styles.sky}>
        <Text role="heading" variant="titleLarge" color="onBrand" style={styles.wordmark}>
          Tap-In
        </Text>
        <Text color="onBrandVariant" style={styles.tagline}>
          Keep score with one tap.{'\n'}Know your yardage and your handicap, with or without signal.
        </Text>
      </View>
      <HillsIllustration hasCurvedBase style={styles.hills} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sky: {
    flexGrow: 1,
    zIndex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.brand,
  },
  compactSky: { marginBottom: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  wordmark: { fontSize: 66, lineHeight: 80 },
  tagline: { maxWidth: 300, fontSize: 18, lineHeight: 26 },
  hills: { width: '100%', aspectRatio: 390 / 220, marginTop: -SKY_OVERLAP },
}));
