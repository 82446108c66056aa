import type { Orm } from '@/services/storage/database';

import type { AppThunk } from './createStore';
import { showSnackbar } from './snackbarSlice';

/** Runs `write` in a transaction. On failure it tells the golfer and resolves to false. */
export function writeLocally(write: (orm: Orm) => Promise<unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { database, services }) => {
    try {
      await database.transact(write);
      return true;
    } catch (error) {
      services.crashReporter.reportError(error);
      dispatch(
        showSnackbar("That didn't save. Check that your phone has free space, then try again."),
      );
      return false;
    }
  };
}
