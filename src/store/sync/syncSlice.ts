import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '@/services/storage/outboxStorage';

interface SyncState {
  /** False on a new phone until the golfer's history has been downloaded once. */
  hasPulled: boolean;
  /** The last pass failed, and a retry is scheduled. */
  isFailing: boolean;
  outbox: OutboxEntry[];
}

const initialState: SyncState = { hasPulled: false, isFailing: false, outbox: [] };

const selectOutbox = (state: SyncState): OutboxEntry[] => state.outbox;

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState: (state, { payload }: PayloadAction<Partial<SyncState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectHasPulled: (state) => state.hasPulled,
    selectIsSyncFailing: (state) => state.isFailing,
    /** While true, an empty history means "not downloaded yet", so screens show a skeleton. */
    selectIsRestoring: (state) => !state.hasPulled && !state.isFailing,
    selectPendingEntries: createSelector(selectOutbox, (outbox) =>
      outbox.filter((entry) => entry.rejection === null),
    ),
    selectHasPendingKey: (state, keyPrefix: string) =>
      state.outbox.some(({ key, rejection }) => rejection === null && key.startsWith(keyPrefix)),
    selectRejectedEntries: createSelector(selectOutbox, (outbox) =>
      outbox.filter((entry) => entry.rejection !== null),
    ),
  },
});

export const { updateSyncState } = syncSlice.actions;
export const {
  selectHasPendingKey,
  selectHasPulled,
  selectIsSyncFailing,
  selectIsRestoring,
  selectPendingEntries,
  selectRejectedEntries,
} = syncSlice.selectors;
