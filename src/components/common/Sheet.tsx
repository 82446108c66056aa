import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles, durations, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer?: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted, so each opening starts with fresh state. */
export function Sheet({ title, subtitle, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(durations.fastMs)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            entering={FadeInDown.duration(durations.normalMs)}
            style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
          >
            <Row style={styles.header}>
              <Column flex={1}>
                <Text role="heading" variant="titleSmall">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" color="onSurfaceVariant">
                    {subtitle}
                  </Text>
                ) : null}
              </Column>
              <IconButton icon="close" label="Close" color="onSurfaceVariant" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
