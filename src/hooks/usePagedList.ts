import { useEffect, useRef } from 'react';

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
  const { isFetching, isFetchingNextPage, hasNextPage, fetchNextPage } = query;
  // A list reports its end only once, so a request made during a refetch has to wait for it.
  const isNextPageDueRef = useRef(false);

  useEffect(() => {
    if (isFetching || !isNextPageDueRef.current) return;
    isNextPageDueRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [isFetching, hasNextPage, fetchNextPage]);

  return {
    data: data?.pages.flatMap((page) => page.items),
    requestedAt: data?.pages[0]?.requestedAt ?? 0,
    error,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => {
      if (isFetching) isNextPageDueRef.current = data !== undefined && !isFetchingNextPage;
      else if (hasNextPage) fetchNextPage();
    },
  };
}
