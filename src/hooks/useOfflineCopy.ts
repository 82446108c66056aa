import { useEffect } from 'react';

import { hasErrorStatus } from '@/services/api/apiError';
import { useAppDispatch } from '@/store/hooks';
import { setOfflineCopy, useGetOfflineCopyQuery } from '@/store/offlineCopies';

const ACCESS_LOST_STATUSES = [402, 403, 404];

interface RemoteQuery<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export interface CachedQuery<Data> {
  /** The response, or the stored copy while the request is pending or failing. */
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Backs an API query with its last response, stored under `key`. Losing access deletes that copy. */
export function useOfflineCopy<Data>(
  key: string,
  { currentData, error, refetch }: RemoteQuery<Data>,
): CachedQuery<Data> {
  const dispatch = useAppDispatch();
  const storedData = useGetOfflineCopyQuery(key).currentData?.value as Data | undefined;
  const isAccessLost = hasErrorStatus(error, ...ACCESS_LOST_STATUSES);
  // RTK Query keeps the previous response after an error, even after a 403.
  const freshData = error ? undefined : currentData;

  useEffect(() => {
    if (isAccessLost || freshData !== undefined) void dispatch(setOfflineCopy(key, freshData));
  }, [dispatch, key, freshData, isAccessLost]);

  return { data: isAccessLost ? undefined : (freshData ?? storedData), error, refetch };
}
