import { freeze } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { AccountContext } from './context';

/** Queries over this phone's databases. Each resource's module injects its endpoints. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery(),
  tagTypes: ['FinishedRounds', 'Practice', 'CourseEdits', 'OfflineCopies'],
  // The default waits for every pending query, and a position request can be pending for minutes.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** Adapts a read of the account's context to an endpoint's `queryFn`. */
export function createLocalQuery<Args, Data>(
  read: (context: AccountContext, args: Args) => Promise<Data>,
): (args: Args, queryApi: BaseQueryApi) => Promise<{ data: Data }> {
  // Immer skips a frozen result. It would otherwise visit every hole and map point to freeze it.
  return async (args, { extra }) => ({ data: freeze(await read(extra as AccountContext, args)) });
}
