import type { ResponseMeta } from '@/services/api/baseApi';
import type { Page } from '@/store/pagedQuery';

import { useOfflineCopy, type CachedQuery } from './useOfflineCopy';

interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

export interface PagedList<Item> extends CachedQuery<Item[]>, ResponseMeta {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Flattens the pages of a `definePagedQuery` endpoint, with an offline copy stored under `key`. */
export function usePagedList<Item>(key: string, query: PagedQuery<Item>): PagedList<Item> {
  const { data, error, refetch } = useOfflineCopy(key, query);

  return {
    data: data?.pages.flatMap((page) => page.items),
    requestedAt: data?.pages[0]?.requestedAt ?? 0,
    error,
    refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}
