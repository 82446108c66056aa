import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Column, Row } from './Stack';

/** One placeholder for each value, fading down the page. */
const OPACITIES = [1, 0.75, 0.5, 0.25];

export function LoadingSkeleton({ shape = 'rows' }: { shape?: 'rows' | 'cards' }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {OPACITIES.map((opacity) =>
        shape === 'cards' ? (
          <View key={opacity} style={[styles.card, { opacity }]} />
        ) : (
          <Row key={opacity} gap="md" style={{ opacity }}>
            <View style={styles.thumbnail} />
            <Column flex={1} gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ),
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { height: 140, borderRadius: radii.card, backgroundColor: colors.track },
  thumbnail: { width: 56, height: 56, borderRadius: radii.key, backgroundColor: colors.track },
  line: {
    width: '70%',
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  shortLine: { width: '45%' },
}));
