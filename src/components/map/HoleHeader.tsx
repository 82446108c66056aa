import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, IconButton, Row, Text } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatHoleDetails } from '@/utils/formatGolf';

const PILL_HEIGHT = 54;

function useHeaderTop(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
}

/** The distance from the top of the screen to the bottom of a `HoleHeader`: a map's `topInset`. */
export function useHoleHeaderInset(): number {
  return useHeaderTop() + PILL_HEIGHT;
}

export interface HoleHeaderProps {
  holeNumber: number;
  par: number | null;
  yards: number | null;
  strokeIndex: number | null;
  onPrevious?: () => void;
  onNext?: () => void;
  /** An overlay `IconButton` before the pill. */
  leading: ReactNode;
  /** An overlay `IconButton` after the pill. */
  trailing: ReactNode;
}

/** Floats under the status bar, at the top of a full-bleed screen. */
export function HoleHeader({
  holeNumber,
  par,
  yards,
  strokeIndex,
  onPrevious,
  onNext,
  leading,
  trailing,
}: HoleHeaderProps): ReactElement {
  const styles = useStyles();
  const top = useHeaderTop();
  const details = formatHoleDetails({ par, yards, strokeIndex });

  return (
    <Row gap="sm" style={[styles.header, { top }]}>
      <View style={styles.slot}>{leading}</View>
      <Row flex={1} style={styles.pill}>
        <View style={styles.slot}>
          {onPrevious && (
            <IconButton
              icon="chevron-left"
              label="Previous hole"
              color="onBrand"
              onPress={onPrevious}
            />
          )}
        </View>
        <Column flex={1} style={styles.text}>
          <Text role="heading" variant="titleSmall" color="onBrand" align="center">
            Hole {holeNumber}
          </Text>
          {details ? (
            <Text
              variant="caption"
              color="onBrandVariant"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.details}
            >
              {details}
            </Text>
          ) : null}
        </Column>
        <View style={styles.slot}>
          {onNext && (
            <IconButton icon="chevron-right" label="Next hole" color="onBrand" onPress={onNext} />
          )}
        </View>
      </Row>
      <View style={styles.slot}>{trailing}</View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  slot: { minWidth: sizes.touchTarget },
  pill: { minHeight: PILL_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.overlay },
  // The text reaches into the arrows' touch targets, so that it fits a 360-point screen.
  text: { marginHorizontal: -30, pointerEvents: 'none' },
  details: { fontSize: 12, lineHeight: 16 },
}));
