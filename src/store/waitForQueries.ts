import { api } from '@/services/api/api';

import type { AppThunk } from './createStore';

/** Resolves when the running API queries, such as the refetches after a mutation, have settled. */
export function waitForQueries(): AppThunk<Promise<unknown>> {
  return (dispatch) => Promise.all(dispatch(api.util.getRunningQueriesThunk()));
}
