import type { GroupPlayer, Timestamp } from '@tap-in/golf-rules';

import type { AppThunk } from '../createStore';
import { readOfflineCopy, setOfflineCopy } from '../offlineCopies';

/** The last card from the server. Screens read other players from it, online and offline. */
export interface CardCopy {
  players: GroupPlayer[];
  /** Absent after a local edit, so that the next poll replaces the copy. */
  etag?: string;
  receivedAt?: Timestamp;
}

export function getCardCopyKey(groupId: string): string {
  return `group:${groupId}`;
}

export function readCardCopy(groupId: string): AppThunk<Promise<CardCopy | undefined>> {
  return readOfflineCopy(getCardCopyKey(groupId));
}

/** Shows a queued change of the members before the server has it. */
export function editCardCopy(
  groupId: string,
  edit: (players: GroupPlayer[]) => GroupPlayer[],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const copy = await dispatch(readCardCopy(groupId));
    const editedCopy: CardCopy = {
      players: edit(copy?.players ?? []),
      receivedAt: copy?.receivedAt,
    };
    await dispatch(setOfflineCopy(getCardCopyKey(groupId), editedCopy));
  };
}
