import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppTheme } from '@/theme';

/** A pull-to-refresh control that spins for the golfer's own pull only, never for a background fetch. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
  topOffset = 0,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={topOffset}
      tintColor={colors.hillBack}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
