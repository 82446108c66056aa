import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

import { QueryStatus, type QueryState } from './QueryStatus';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface LayoutProps extends ScreenHeaderProps {
  children?: ReactNode;
  footer?: ReactNode;
  /** Adds the loading, error and offline states of this query. */
  query?: QueryState;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

/** A header above scrolling content. */
export function DetailLayout({
  children,
  footer,
  query,
  onRefresh,
  ...headerProps
}: LayoutProps): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame footer={footer}>
      <ScreenHeader {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.md : bottomInset },
        ]}
      >
        {query && <QueryStatus query={query} shape="cards" />}
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
