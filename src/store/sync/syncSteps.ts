import type { Group, Round } from '@tap-in/golf-rules';

import { api } from '@/services/api/api';
import { describeError, parseApiError } from '@/services/api/apiError';
import type { Database } from '@/services/storage/database';
import { listOutboxEntries } from '@/services/storage/outboxStorage';
import {
  courseEditCollection,
  groupCollection,
  practiceCollection,
  roundCollection,
} from '@/services/sync/collections';
import type { Mutation } from '@/services/sync/mutation';
import {
  pullChanges,
  pushOutbox,
  type SyncContext,
  type SyncSource,
} from '@/services/sync/syncPass';

import type { AppDispatch, AppThunk } from '../createStore';
import { receiveStoredGroups } from '../groups/groupsSlice';
import { localApi } from '../localApi';
import { publishStoredRounds } from '../rounds/roundThunks';
import { showSnackbar } from '../snackbarSlice';
import { updateSyncState } from './syncSlice';

/** Keeps the responses out of the store, since SQLite holds them. */
const UNTRACKED = { track: false };

type InitiateMutation = (
  args: Mutation['args'],
  options: typeof UNTRACKED,
) => AppThunk<{ unwrap(): Promise<unknown> }>;

function createSources(dispatch: AppDispatch): SyncSource[] {
  return [
    {
      collection: roundCollection,
      fetchChanges: (cursor) =>
        dispatch(api.endpoints.listRoundChanges.initiate({ cursor }, UNTRACKED)).unwrap(),
      onStored: (rounds: Round[]) => dispatch(publishStoredRounds(rounds)),
    },
    {
      collection: groupCollection,
      fetchChanges: (cursor) =>
        dispatch(api.endpoints.listGroupChanges.initiate({ cursor }, UNTRACKED)).unwrap(),
      onStored: (groups: Group[]) => dispatch(receiveStoredGroups(groups)),
    },
    {
      collection: courseEditCollection,
      fetchChanges: (cursor) =>
        dispatch(api.endpoints.listCourseEditChanges.initiate({ cursor }, UNTRACKED)).unwrap(),
      onStored: () => dispatch(localApi.util.invalidateTags(['CourseEdits'])),
    },
    {
      collection: practiceCollection,
      fetchChanges: (cursor) =>
        dispatch(api.endpoints.listPracticeChanges.initiate({ cursor }, UNTRACKED)).unwrap(),
      onStored: () => dispatch(localApi.util.invalidateTags(['Practice'])),
    },
  ];
}

function createSyncContext(dispatch: AppDispatch, database: Database): SyncContext {
  return {
    database,
    sources: createSources(dispatch),
    sendMutation({ operation, args }) {
      // `Mutation` pairs each operation with its arguments, which an indexed call can't express.
      const initiate = api.endpoints[operation].initiate as InitiateMutation;
      return dispatch(initiate(args, UNTRACKED)).unwrap();
    },
    onRejected: (entry, rejection) =>
      dispatch(showSnackbar(`${entry.description} couldn't be sent. ${describeError(rejection)}`)),
  };
}

export function runPush(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { database }) => pushOutbox(createSyncContext(dispatch, database));
}

export function runPull(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(
      api.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true }),
    ).unwrap();
    await pullChanges(createSyncContext(dispatch, database));
    dispatch(updateSyncState({ hasPulled: true }));
  };
}

export function settleSyncPass(error: unknown): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, services }) => {
    if (error && !parseApiError(error)) services.crashReporter.reportError(error);
    dispatch(
      updateSyncState({
        isFailing: error !== null,
        outbox: await database.execute(listOutboxEntries),
      }),
    );
  };
}
