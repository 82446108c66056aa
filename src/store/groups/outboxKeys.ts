import type { RootState } from '../createStore';
import { selectPendingEntries } from '../sync/syncSlice';

/** The outbox key of a change to one member. Without `userId` it is the prefix of all of a group's. */
export function getMemberOutboxKey(groupId: string, userId = ''): string {
  return `groupMembers/${groupId}/${userId}`;
}

export function selectHasPendingKey(state: RootState, keyPrefix: string): boolean {
  return selectPendingEntries(state).some(({ key }) => key.startsWith(keyPrefix));
}
