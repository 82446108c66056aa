import type { ReactElement } from 'react';

import { Icon, Row, Text, Touchable, type IconName } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

const CONTENT_COLORS = {
  neutral: 'onSurfaceVariant',
  tonal: 'onPrimaryContainer',
  filled: 'onPrimary',
} as const;

interface ReactionPillProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  variant?: keyof typeof CONTENT_COLORS;
  onPress: () => void;
}

export function ReactionPill({
  icon,
  label,
  spokenLabel,
  variant = 'neutral',
  onPress,
}: ReactionPillProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={styles.target}>
      <Row gap="sm" style={[styles.pill, styles[variant]]}>
        <Icon name={icon} size={18} color={CONTENT_COLORS[variant]} />
        <Text variant="captionStrong" color={CONTENT_COLORS[variant]}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: { minHeight: 38, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  neutral: { backgroundColor: colors.surfaceVariant },
  tonal: { backgroundColor: colors.primaryContainer },
  filled: { backgroundColor: colors.primary },
}));
