import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radii, sizes, spacing, useAppTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  filled: { content: 'onPrimary', fill: 'primary' },
  outlined: { content: 'primary', fill: 'surface', border: 'outline' },
  neutral: { content: 'onSurface', fill: 'surface', border: 'outline' },
  tonal: { content: 'onPrimaryContainer', fill: 'primaryContainer' },
  text: { content: 'primary' },
  danger: { content: 'onError', fill: 'error' },
  dangerText: { content: 'error' },
  onBrand: { content: 'onBall', fill: 'ball' },
  gold: { content: 'onGold', fill: 'gold' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  isDisabled,
  spokenLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { content, fill, border }: ButtonColors = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        (isCompact || !fill) && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: sizes.hairline },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[content]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <Text variant="button" color={content} align="center" style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
