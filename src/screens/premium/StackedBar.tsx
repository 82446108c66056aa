import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common';
import { radii, spacing } from '@/theme';

/** A horizontal bar divided in proportion to the positive values. Its figures stand in text beside it. */
export function StackedBar({
  segments,
}: {
  segments: readonly { value: number; fill: string }[];
}): ReactElement {
  return (
    <Row aria-hidden gap="xxs" align="stretch" style={styles.bar}>
      {segments
        .filter(({ value }) => value > 0)
        .map(({ value, fill }) => (
          // Flex factors that add up to less than 1 would leave part of the bar empty.
          <View key={fill} style={{ flex: value * 100, backgroundColor: fill }} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.md, borderRadius: radii.mark, overflow: 'hidden' },
});
