import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common';
import { Footnote } from '@/components/premium/Footnote';

export function Legend({
  items,
}: {
  items: readonly { label: string; fill: string }[];
}): ReactElement {
  return (
    <Row aria-hidden gap="md" isWrapping>
      {items.map(({ label, fill }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: fill }]} />
          <Footnote>{label}</Footnote>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
