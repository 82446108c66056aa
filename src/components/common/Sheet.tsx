import { use, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { createThemedStyles, durations, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { getCoveredViewProps, SheetRegistryContext } from './SheetHost';
import { Column, Row } from './Stack';
import { Text } from './Text';

// An `entering` animation restores the layout that it started with on every frame, which would undo
// a move for the keyboard or for content that loads meanwhile.
const BACKDROP_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durations.fastMs,
};
const SHEET_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: spacing.xl }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: durations.normalMs,
};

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
  const isMotionReduced = useReducedMotion();
  const sheetId = useId();
  const { topSheetId = sheetId, registerSheet } = use(SheetRegistryContext);
  useBackButton(onClose);
  useLayoutEffect(() => registerSheet?.(sheetId), [registerSheet, sheetId]);
  // Blurs a field behind the sheet. The portal mounts later, so `autoFocus` in it still applies.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        {...getCoveredViewProps(topSheetId !== sheetId)}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.backdrop, !isMotionReduced && BACKDROP_ANIMATION]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <View style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}>
          <Animated.View
            style={[
              styles.sheet,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
              !isMotionReduced && SHEET_ANIMATION,
            ]}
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
        </View>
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
  header: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
