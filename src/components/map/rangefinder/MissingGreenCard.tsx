import type { ReactElement } from 'react';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles, radii, spacing } from '@/theme';

import { DISTANCE_CARD_SIZES } from './DistanceCard';
import type { HoleLayout } from '../holeLayout';

/** Takes the position of the distances on a hole whose green is unknown. */
export function MissingGreenCard({
  layout: { courseId, holeNumber },
}: {
  layout: HoleLayout;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('GreenPosition', { courseId, holeNumber })}
      style={styles.card}
    >
      <Text variant="caption" color="onBrandVariant" maxFontSizeMultiplier={1.3}>
        This green isn’t mapped. Set it once for distances.
      </Text>
      <Row gap="xs">
        <Icon name="flag-plus" size={18} color="gold" />
        <Text variant="button" color="onBrand" maxFontSizeMultiplier={1.3}>
          Set the green
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: DISTANCE_CARD_SIZES.compact.width + spacing.md,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
}));
