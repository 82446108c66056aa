import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { spacing } from '@/theme';

import type { LayoutProps } from './DetailLayout';
import { Divider } from './Divider';
import { QueryStatus } from './QueryStatus';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';
import { Column } from './Stack';

/** How far past the window rows are rendered, in points. FlashList's default differs by platform. */
const DRAW_DISTANCE = 250;

export interface ListLayoutProps<Item> extends LayoutProps {
  /** `undefined` while loading. */
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Rows are separated by a divider, cards by a gap. */
  shape?: 'rows' | 'cards';
  /** Omitted for a list that always has an item. */
  emptyState?: ReactElement;
  /** Stays under the header while the list scrolls, as a search field does. */
  toolbar?: ReactNode;
  /** Scrolls after the last item. `children` scroll before the first. */
  listFooter?: ReactNode;
  onEndReached?: () => void;
}

function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

/** A header above a virtualized list. */
export function ListLayout<Item>({
  items,
  getKey,
  renderItem,
  shape = 'rows',
  emptyState,
  toolbar,
  listFooter,
  onEndReached,
  children,
  footer,
  query,
  onRefresh,
  ...headerProps
}: ListLayoutProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScreenFrame footer={footer}>
      <ScreenHeader {...headerProps} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={shape === 'rows' ? Divider : CardGap}
        ListHeaderComponent={
          <Column gap="md" style={Boolean(children || query?.error) && styles.listHeader}>
            {children}
            {query && <QueryStatus query={query} shape={shape} />}
          </Column>
        }
        ListEmptyComponent={items && emptyState}
        ListFooterComponent={
          listFooter ? <View style={styles.listFooter}>{listFooter}</View> : null
        }
        drawDistance={DRAW_DISTANCE}
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: footer ? spacing.md : bottomInset,
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  listHeader: { paddingBottom: spacing.md },
  listFooter: { gap: spacing.md, paddingTop: spacing.md },
  cardGap: { height: spacing.md },
});
