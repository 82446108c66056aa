import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';

const TOOLTIP_HEIGHT = 32;

interface ChartTooltipProps {
  value: string;
  description: string;
  /** From 0 at the chart's left edge to 1 at its right edge. */
  horizontalFraction: number;
  pointY: number;
}

/** Sits above a touched point. Its flexible margins keep it inside the chart without measuring it. */
export function ChartTooltip({
  value,
  description,
  horizontalFraction,
  pointY,
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.track, { top: pointY - TOOLTIP_HEIGHT - spacing.md }]}>
      <View style={{ flexGrow: horizontalFraction }} />
      <Row gap="sm" style={styles.bubble}>
        <Text variant="figureTiny" color="inverseOnSurface">
          {value}
        </Text>
        <Text variant="micro" color="inverseOnSurface" numberOfLines={1} style={styles.description}>
          {description}
        </Text>
      </Row>
      <View style={{ flexGrow: 1 - horizontalFraction }} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  bubble: {
    flexShrink: 1,
    minHeight: TOOLTIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  description: { flexShrink: 1 },
}));
