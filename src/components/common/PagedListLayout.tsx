import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { PagedList } from '@/hooks/usePagedList';

import { ListLayout, type ListLayoutProps } from './ListLayout';

interface PagedListLayoutProps<Item> extends Omit<
  ListLayoutProps<Item>,
  'items' | 'query' | 'onEndReached' | 'listFooter'
> {
  list: PagedList<Item>;
}

/** A `ListLayout` over `usePagedList`, with paging and pull to refresh. */
export function PagedListLayout<Item>({
  list,
  ...layoutProps
}: PagedListLayoutProps<Item>): ReactElement {
  return (
    <ListLayout
      items={list.data}
      query={list}
      onRefresh={list.refetch}
      onEndReached={list.loadMore}
      listFooter={list.isLoadingMore && <ActivityIndicator aria-label="Loading more" />}
      {...layoutProps}
    />
  );
}
