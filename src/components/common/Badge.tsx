import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A small pill that states a fact. It is not a control. */
export function Badge({ label, icon, tone = 'primary' }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <Text variant="captionStrong" color={content} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 28, paddingHorizontal: spacing.md, borderRadius: radii.pill },
});
