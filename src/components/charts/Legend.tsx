import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/common';

interface LegendItem {
  label: string;
  fill: string;
  isLine?: boolean;
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row aria-hidden gap="md" isWrapping>
      {items.map(({ label, fill, isLine }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, isLine && styles.line, { backgroundColor: fill }]} />
          <Text variant="caption" color="onSurfaceVariant">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  line: { height: 2 },
});
