import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components/common';
import { createThemedStyles } from '@/theme';

const LEGEND_ITEMS = [
  { label: 'Counts', swatch: 'countedBar' },
  { label: "Doesn't count", swatch: 'uncountedBar' },
  { label: 'Your index', swatch: 'indexLine' },
] as const;

export function DifferentialsLegend(): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="md" isWrapping>
      {LEGEND_ITEMS.map(({ label, swatch }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, styles[swatch]]} />
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, scoreColors }) => ({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  countedBar: { backgroundColor: colors.primary },
  uncountedBar: { backgroundColor: colors.chartMuted },
  indexLine: { height: 2, backgroundColor: scoreColors.eagle },
}));
