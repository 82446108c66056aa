import { EMAIL_CODE_LENGTH } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '@/components/common';
import { createThemedStyles, radii, sizes, useAppTheme } from '@/theme';

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One input drawn as a box per digit, so that autofill and paste deliver the whole code. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();

  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="figure">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={`${EMAIL_CODE_LENGTH}-digit code`}
        value={code}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH))}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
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
