import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/common';

interface KeyRowProps {
  label: string;
  isLabelVisible?: boolean;
  children: ReactNode;
}

export function KeyRow({ label, isLabelVisible, children }: KeyRowProps): ReactElement {
  return (
    <Row role="group" aria-label={label} align="stretch" style={styles.row}>
      {isLabelVisible && (
        <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </Text>
      )}
      {children}
    </Row>
  );
}

// These widths leave every key at least 48 wide in a 360-point window.
const styles = StyleSheet.create({
  row: { gap: 5 },
  label: { width: 63, alignSelf: 'center' },
});
