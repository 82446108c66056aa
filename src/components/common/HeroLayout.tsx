import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import type { LayoutProps } from './DetailLayout';
import { QueryStatus } from './QueryStatus';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';

/** The scroll offset at which the header's background is opaque. */
const HEADER_FADE_OFFSET = 32;

interface HeroLayoutProps extends LayoutProps {
  /** Fills the hero behind the status bar, the header and `hero`. */
  artwork?: ReactNode;
  /** The content under the header, which sets the hero's height. */
  hero: ReactNode;
  /** Fades in with the header's background, for a screen whose title scrolls with its content. */
  scrolledTitle?: string;
  scrollRef?: Ref<Animated.ScrollView>;
}

/** A `DetailLayout` with a deep green hero that scrolls away under the header. */
export function HeroLayout({
  artwork,
  hero,
  scrolledTitle,
  scrollRef,
  children,
  footer,
  query,
  onRefresh,
  ...headerProps
}: HeroLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh, insets.top);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const headerFade = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, HEADER_FADE_OFFSET], [0, 1], 'clamp'),
  }));

  return (
    <ScreenFrame footer={footer} hasDarkTop>
      <View style={styles.header}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, headerFade]}>
          {scrolledTitle ? (
            <Text
              aria-hidden
              variant="titleSmall"
              color="onBrand"
              align="center"
              numberOfLines={1}
              style={styles.scrolledTitle}
            >
              {scrolledTitle}
            </Text>
          ) : null}
        </Animated.View>
        <ScreenHeader background="brand" {...headerProps} />
      </View>
      <View style={styles.overscrollFill} />
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[styles.hero, { paddingTop: Math.max(insets.top, spacing.sm) + sizes.button }]}
        >
          <View style={StyleSheet.absoluteFill}>{artwork}</View>
          {hero}
        </View>
        <View style={[styles.content, { paddingBottom: footer ? spacing.md : bottomInset }]}>
          {query && <QueryStatus query={query} />}
          {children}
        </View>
      </Animated.ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  headerBackground: { justifyContent: 'flex-end', backgroundColor: colors.brand },
  scrolledTitle: { marginHorizontal: sizes.touchTarget + spacing.lg, marginBottom: spacing.lg },
  // Keeps the green behind the light status bar while iOS bounces the content down.
  overscrollFill: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '40%',
    backgroundColor: colors.brand,
  },
  hero: {
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.brand,
  },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
