import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  createThemedStyles,
  fontFamilies,
  getMaxFontScale,
  radii,
  sizes,
  spacing,
  useAppTheme,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder, for a field that stands alone. */
  isLabelInline?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  isPill?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelInline,
  icon,
  trailing,
  hint,
  error,
  isPill,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <Column gap="xs" style={style}>
      {!isLabelInline && <Text variant="label">{label}</Text>}
      <Row
        gap="md"
        style={[
          styles.frame,
          isPill && styles.pill,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        <TextInput
          aria-label={label}
          placeholder={isLabelInline ? label : undefined}
          maxFontSizeMultiplier={getMaxFontScale('bodyLarge')}
          placeholderTextColor={theme.colors.onSurfaceVariant}
          cursorColor={theme.colors.primary}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </Row>
      {message ? (
        <Text
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.key,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: sizes.button / 2 },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: sizes.hairline,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * sizes.hairline,
    maxHeight: 160,
    paddingVertical: spacing.lg,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.onSurface,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
