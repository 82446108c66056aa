import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, sizes, spacing } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="titleSmall" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="primary" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.sm },
  title: { flex: 1 },
  // The negative margin keeps a full touch target without making the header taller.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { fontFamily: fontFamilies.bold },
});
