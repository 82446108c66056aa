import { offlineCopyStorage } from '@/services/storage/keyValueStorage';

import type { AppThunk } from './createStore';
import { createLocalQuery, localApi } from './localApi';

const offlineCopyApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    getOfflineCopy: build.query<{ value: unknown }, string>({
      queryFn: createLocalQuery(async ({ database }, key) => ({
        value: await database.execute((orm) => offlineCopyStorage.readValue(orm, key)),
      })),
      providesTags: ['OfflineCopies'],
    }),
  }),
});

export const { useGetOfflineCopyQuery } = offlineCopyApi;

export function readOfflineCopy<Data>(key: string): AppThunk<Promise<Data | undefined>> {
  return async (_dispatch, _getState, { database }) =>
    (await database.execute((orm) => offlineCopyStorage.readValue(orm, key))) as Data | undefined;
}

/** Deletes the copy when `value` is `undefined`. */
export function setOfflineCopy(key: string, value: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    dispatch(
      offlineCopyApi.util.upsertQueryEntries(
        [{ endpointName: 'getOfflineCopy', arg: key, value: { value } }],
        // A read that is still running would otherwise replace `value` with the previous copy.
        { ignoreEarlierFetches: true },
      ),
    );
    await database
      .execute((orm) =>
        value === undefined
          ? offlineCopyStorage.deleteValue(orm, key)
          : offlineCopyStorage.writeValue(orm, key, value),
      )
      .catch(services.crashReporter.reportError);
  };
}

/** Deletes the copies whose key starts with one of `keyPrefixes`, or all copies by default. */
export function clearOfflineCopies(keyPrefixes = ['']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    await database
      .transact(async (orm) => {
        for (const keyPrefix of keyPrefixes) await offlineCopyStorage.deleteValues(orm, keyPrefix);
      })
      .catch(services.crashReporter.reportError);
    dispatch(localApi.util.invalidateTags(['OfflineCopies']));
  };
}
