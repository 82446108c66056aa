import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { Group } from '@tap-in/golf-rules';

interface GroupsState {
  /** The groups that a screen has asked for, as in SQLite. `null` for one that the golfer doesn't own. */
  storedGroups: Record<string, Group | null>;
  /** The result of the latest edit of a group, until SQLite has committed that edit. */
  pendingGroups: Record<string, Group>;
}

const initialState: GroupsState = { storedGroups: {}, pendingGroups: {} };

export const groupsSlice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    setLoadedGroup(state, { payload }: PayloadAction<{ groupId: string; group: Group | null }>) {
      state.storedGroups[payload.groupId] = payload.group;
    },

    receiveStoredGroups(state, { payload: groups }: PayloadAction<Group[]>) {
      for (const group of groups.filter(({ id }) => id in state.storedGroups)) {
        const previousGroup = original(state)?.storedGroups[group.id];
        state.storedGroups[group.id] = copyWithStructuralSharing(previousGroup, group);
      }
    },

    beginGroupEdit(state, { payload: group }: PayloadAction<Group>) {
      state.pendingGroups[group.id] = group;
    },

    /** Takes the payload of `beginGroupEdit`. It has no effect when a later edit has begun. */
    endGroupEdit(state, { payload: group }: PayloadAction<Group>) {
      if (original(state)?.pendingGroups[group.id] === group) delete state.pendingGroups[group.id];
    },
  },
  selectors: {
    /** `undefined` until `loadGroup` has run. */
    selectOwnedGroup: (state, groupId: string): Group | null | undefined =>
      state.pendingGroups[groupId] ?? state.storedGroups[groupId],
  },
});

export const { setLoadedGroup, receiveStoredGroups, beginGroupEdit, endGroupEdit } =
  groupsSlice.actions;
export const { selectOwnedGroup } = groupsSlice.selectors;
