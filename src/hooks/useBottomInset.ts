import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

/** The padding that keeps content clear of the tab bar, or of the home indicator without one. */
export function useBottomInset(): number {
  const tabBarHeight = use(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return tabBarHeight === undefined
    ? Math.max(insets.bottom, spacing.lg)
    : tabBarHeight + spacing.md;
}
