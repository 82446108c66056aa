import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError } from './apiError';
import { sendRequest, type ApiConnection, type ApiRequest } from './httpClient';

/** What a store's thunk extra argument provides to the API endpoints. */
export interface ApiContext {
  connection: ApiConnection;
  onUnauthorized?: () => void;
}

export interface ResponseMeta {
  /** When the request started. The response reflects every write that was delivered before it. */
  requestedAt: number;
}

type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError, object, ResponseMeta>;

const baseQuery: ApiBaseQuery = async (request, { extra }) => {
  const { connection, onUnauthorized } = extra as ApiContext;
  const requestedAt = Date.now();
  const result = await sendRequest(connection, request);
  if (result.error?.status === 401) onUnauthorized?.();
  return { ...result, meta: { requestedAt } };
};

/** `npm run api:generate` injects the endpoints. Each resource's module in `store/` adds its cache tags. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  tagTypes: [
    'Posts',
    'Comments',
    'Profiles',
    'Follows',
    'Blocks',
    'Notifications',
    'Groups',
    'Leagues',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  catchSchemaFailure: (error): ApiError => ({
    status: 502,
    code: 'invalid_response',
    message: error.message,
  }),
  endpoints: () => ({}),
});
