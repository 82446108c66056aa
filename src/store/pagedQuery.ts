import type { InfiniteQueryConfigOptions } from '@reduxjs/toolkit/query';
import type { z } from 'zod';

import type { ResponseMeta } from '@/services/api/baseApi';
import type { ApiRequest } from '@/services/api/httpClient';

/** `null` requests the first page. */
export type PageCursor = string | null;

interface PageResponse<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

export type Page<Item> = PageResponse<Item> & ResponseMeta;

interface PagedQueryDefinition<Item, Args> {
  infiniteQueryOptions: InfiniteQueryConfigOptions<Page<Item>, PageCursor, Args>;
  query: (request: { queryArg: Args; pageParam: PageCursor }) => ApiRequest;
  rawResponseSchema: z.ZodType<PageResponse<Item>>;
  transformResponse: (response: PageResponse<Item>, meta?: ResponseMeta) => Page<Item>;
}

export function addResponseMeta<Body>(body: Body, meta?: ResponseMeta): Body & ResponseMeta {
  return { ...body, requestedAt: meta?.requestedAt ?? 0 };
}

/** The part of a `build.infiniteQuery` definition that every keyset list of the API shares. */
export function definePagedQuery<Item, Args>(
  pageSchema: z.ZodType<PageResponse<Item>>,
  getUrl: (args: Args) => string,
): PagedQueryDefinition<Item, Args> {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
    query: ({ queryArg, pageParam }) => ({ url: getUrl(queryArg), params: { cursor: pageParam } }),
    rawResponseSchema: pageSchema,
    transformResponse: addResponseMeta,
  };
}
