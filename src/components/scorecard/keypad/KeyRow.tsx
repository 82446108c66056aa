import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';

interface KeyRowProps {
  label: string;
  labelPrefix?: string;
  isLabelVisible?: boolean;
  children: ReactNode;
}

export function KeyRow({
  label,
  labelPrefix,
  isLabelVisible,
  children,
}: KeyRowProps): ReactElement {
  return (
    <Row role="group" aria-label={label} align="stretch" style={styles.row}>
      {isLabelVisible && (
        <Column style={styles.label}>
          {labelPrefix ? (
            <Text variant="micro" color="onSurfaceVariant">
              {labelPrefix}
            </Text>
          ) : null}
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Column>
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
