import type { Orm } from '@/services/storage/database';
import {
  deleteOutboxEntry,
  enqueueMutation,
  listOutboxEntries,
  setOutboxRejection,
  type NewOutboxEntry,
  type OutboxEntry,
} from '@/services/storage/outboxStorage';

import type { AppThunk } from '../createStore';
import { writeLocally } from '../writeLocally';
import { updateSyncState } from './syncSlice';

/** `writeLocally` for a transaction that changes the outbox. It schedules the push. */
export function writeAndSync(write: (orm: Orm) => Promise<unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { syncWorker }) => {
    let outbox: OutboxEntry[] = [];
    const isSaved = await dispatch(
      writeLocally(async (orm) => {
        await write(orm);
        outbox = await listOutboxEntries(orm);
      }),
    );
    if (isSaved) {
      dispatch(updateSyncState({ outbox }));
      syncWorker.schedulePush();
    }
    return isSaved;
  };
}

/** Queues an API call that has no local record of its own, such as kudos or a comment. */
export function queueMutation(entry: NewOutboxEntry): AppThunk<Promise<boolean>> {
  return writeAndSync((orm) => enqueueMutation(orm, entry));
}

export function retryOutboxEntry(entry: OutboxEntry): AppThunk<Promise<boolean>> {
  return writeAndSync((orm) => setOutboxRejection(orm, entry, null));
}

/** A round's entry is what keeps a pull from replacing its unsent scores. */
export function isEntryDiscardable({ mutation }: OutboxEntry): boolean {
  return (
    mutation.operation !== 'putRound' || mutation.args.roundInput.progress.status === 'deleted'
  );
}

export function discardOutboxEntry(entry: OutboxEntry): AppThunk<Promise<boolean>> {
  return writeAndSync((orm) => deleteOutboxEntry(orm, entry));
}

/** Sends the outbox and pulls changes now. Never rejects. */
export function synchronizeAccount(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { syncWorker }) => syncWorker.synchronize();
}
