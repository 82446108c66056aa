import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { HillsIllustration } from './HillsIllustration';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration with a smaller emblem, for a section or a search without results. */
  icon?: IconName;
  /** The next step, usually one `Button`. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg">
      {icon ? (
        <View style={styles.emblem}>
          <Icon name={icon} size={36} color="onPrimaryContainer" />
        </View>
      ) : (
        <HillsIllustration hasCurvedBase style={styles.illustration} />
      )}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant={icon ? 'titleSmall' : 'title'} align="center">
          {title}
        </Text>
        <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="md">{children}</Column> : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: {
    width: '100%',
    aspectRatio: 390 / 220,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  emblem: {
    width: 80,
    height: 80,
    marginTop: spacing.xl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
}));
