import type { Group, Timestamp } from '@tap-in/golf-rules';

import { readGroups } from '@/services/storage/groupStorage';
import { saveLocalChange } from '@/services/sync/changes';
import { groupCollection } from '@/services/sync/collections';

import type { AppThunk } from '../createStore';
import { beginGroupEdit, endGroupEdit, selectOwnedGroup, setLoadedGroup } from './groupsSlice';
import { writeAndSync } from '../sync/outboxThunks';

export function loadGroup(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const [group = null] = await database.execute((orm) => readGroups(orm, [groupId]));
    dispatch(setLoadedGroup({ groupId, group }));
  };
}

/** Must be pure: it runs on the group that the screen shows and again on the stored one. */
type GroupEdit = (group: Group, now: Timestamp) => Group;

function saveGroupEdit(shownGroup: Group, edit: GroupEdit): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const now = Date.now();
    const pendingGroup = edit(shownGroup, now);
    dispatch(beginGroupEdit(pendingGroup));

    let savedGroup = pendingGroup;
    const isSaved = await dispatch(
      writeAndSync(async (orm) => {
        const [storedGroup = shownGroup] = await readGroups(orm, [shownGroup.id]);
        savedGroup = edit(storedGroup, now);
        await saveLocalChange(orm, groupCollection, savedGroup);
      }),
    );

    if (isSaved) dispatch(setLoadedGroup({ groupId: savedGroup.id, group: savedGroup }));
    dispatch(endGroupEdit(pendingGroup));
    return isSaved;
  };
}

/** Keeps a stored group with the same id. Resolves to whether it was saved. */
export function addGroup(group: Group): AppThunk<Promise<boolean>> {
  return saveGroupEdit(group, (storedGroup) => storedGroup);
}

/**
 * Changes a loaded group. The screen updates at once, then one transaction writes the group and its
 * outbox entry. A failed write is undone on screen. Resolves to whether it was saved.
 */
export function editGroup(groupId: string, edit: GroupEdit): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const shownGroup = selectOwnedGroup(getState(), groupId);
    if (!shownGroup) throw new Error(`group ${groupId} is not loaded, or has another owner`);
    return dispatch(saveGroupEdit(shownGroup, edit));
  };
}
