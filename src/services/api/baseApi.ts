import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError } from './apiError';
import { sendRequest, type ApiConnection, type ApiRequest } from './httpClient';

/** What a store's thunk extra argument provides to the API endpoints. */
export interface ApiContext {
  connection: ApiConnection;
  onUnauthorized?: () => void;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, { extra }) => {
  const { connection, onUnauthorized } = extra as ApiContext;
  const result = await sendRequest(connection, request);
  if (result.error?.status === 401) onUnauthorized?.();
  return result;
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
