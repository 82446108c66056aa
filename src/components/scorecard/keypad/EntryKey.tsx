import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { createThemedStyles, radii, sizes, spacing, type TextVariant } from '@/theme';

import { useDoubleTap } from './useDoubleTap';

/** Five or six characters fill a key that shares a 360-point window with five others. */
const MAX_LONG_TEXT_FONT_SCALE = 1.1;

/** In a short window the keys shrink to their minimum, which leaves room for the distances. */
const KEY_VARIANTS = {
  score: { textVariant: 'figure', shortHeight: sizes.button, tallHeight: 72 },
  number: { textVariant: 'figureSmall', shortHeight: sizes.touchTarget, tallHeight: 52 },
  range: { textVariant: 'figureTiny', shortHeight: sizes.touchTarget, tallHeight: 48 },
  word: { textVariant: 'bodyStrong', shortHeight: sizes.touchTarget, tallHeight: 52 },
} satisfies Record<string, { textVariant: TextVariant; shortHeight: number; tallHeight: number }>;

export function useKeyHeight(variant: keyof typeof KEY_VARIANTS): number {
  const { shortHeight, tallHeight } = KEY_VARIANTS[variant];
  return useIsTallWindow() ? tallHeight : shortHeight;
}

interface EntryKeyProps {
  variant: keyof typeof KEY_VARIANTS;
  label: string;
  spokenLabel: string;
  caption?: string;
  icon?: IconName;
  /** A `button` opens more choices. */
  role?: 'radio' | 'button';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function EntryKey({
  variant,
  label,
  spokenLabel,
  caption,
  icon,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: EntryKeyProps): ReactElement {
  const styles = useStyles();
  const minHeight = useKeyHeight(variant);
  const { registerTap, isSecondTap } = useDoubleTap();
  const { textVariant } = KEY_VARIANTS[variant];
  const color = isSelected ? 'onPrimary' : 'onSurface';

  function handlePress(): void {
    // Pressing a selected key clears it, which an accidental double tap must not do.
    if (isSelected && isSecondTap()) return;
    registerTap();
    onPress?.();
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.key,
        { minHeight },
        icon && styles.keyWithIcon,
        isSelected && styles.selectedKey,
      ]}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={variant === 'range' ? MAX_LONG_TEXT_FONT_SCALE : 1.3}
      >
        {label}
      </Text>
      {caption ? (
        <Text
          variant="micro"
          color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LONG_TEXT_FONT_SCALE}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
    backgroundColor: colors.surfaceVariant,
  },
  keyWithIcon: { flexDirection: 'row', gap: spacing.xs },
  selectedKey: { backgroundColor: colors.primary },
}));
