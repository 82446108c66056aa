import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { sizes, spacing } from '@/theme';

const LINKS = [
  { document: 'terms', label: 'Terms' },
  { document: 'privacy', label: 'Privacy' },
] as const;

export function LegalLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row justify="center" gap="xxs" isWrapping style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        No ads. Your data is never sold.
      </Text>
      {LINKS.map(({ document, label }) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
          style={styles.link}
        >
          <Text variant="caption" color="onSurfaceVariant" style={styles.linkLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkLabel: { textDecorationLine: 'underline' },
});
