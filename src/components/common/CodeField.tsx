import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, radii, sizes, useAppTheme } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface CodeFieldProps extends TextInputProps {
  label: string;
  length: number;
  value: string;
  isInvalid: boolean;
  /** Must truncate the text, because `maxLength` would cut a pasted "123 456" before it is cleaned. */
  onChangeText: (text: string) => void;
}

/** One input drawn as a box per digit, so that autofill and paste deliver the whole code. */
export function CodeField({
  label,
  length,
  value,
  isInvalid,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="figure">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        // Android shows no Paste menu without a caret.
        caretHidden={Platform.OS !== 'android'}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.hairline,
    borderRadius: radii.key,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  currentBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches, and so shows no Paste menu, at an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
