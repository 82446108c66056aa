import { skipToken } from '@reduxjs/toolkit/query';
import {
  extractPlayerScores,
  listGuestPlayers,
  OWNER_SLOT,
  sortBySlot,
  type Group,
  type GroupPlayer,
  type GuestPlayer,
  type Round,
} from '@tap-in/golf-rules';
import { useEffect } from 'react';

import { selectAccount } from '@/store/account/accountSlice';
import { getCardCopyKey, type CardCopy } from '@/store/groups/cardCopy';
import { selectOwnedGroup } from '@/store/groups/groupsSlice';
import { loadGroup } from '@/store/groups/groupThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGetOfflineCopyQuery } from '@/store/offlineCopies';

/** `undefined` while it loads. `null` when `round` has no group, or another golfer owns it. */
export function useOwnedGroup({ setup: { groupId } }: Round): Group | null | undefined {
  const dispatch = useAppDispatch();
  const group = useAppSelector((state) => (groupId ? selectOwnedGroup(state, groupId) : null));
  const isLoaded = group !== undefined;

  useEffect(() => {
    if (groupId && !isLoaded) void dispatch(loadGroup(groupId));
  }, [dispatch, groupId, isLoaded]);

  return group;
}

/** The guests whom the golfer scores for in `round`. */
export function useGuests(round: Round): GuestPlayer[] {
  const group = useOwnedGroup(round);
  return group ? listGuestPlayers(group, round) : [];
}

export function useCardCopy(groupId: string | null): CardCopy | undefined {
  const { currentData } = useGetOfflineCopyQuery(groupId ? getCardCopyKey(groupId) : skipToken);
  return currentData?.value as CardCopy | undefined;
}

/** The golfer, then the other players by slot. */
export type PlayerList = [viewer: GroupPlayer, ...others: GroupPlayer[]];

/** The golfer's own and their guests' scores from this phone, and the rest from the server's last card. */
export function useGroupPlayers(round: Round): PlayerList {
  const account = useAppSelector(selectAccount);
  const isOwner = Boolean(useOwnedGroup(round));
  const guests = useGuests(round);
  const serverPlayers = useCardCopy(round.setup.groupId)?.players ?? [];

  const viewer = {
    slot: serverPlayers.find(({ userId }) => userId === account.id)?.slot ?? OWNER_SLOT,
    userId: account.id,
    name: account.displayName,
    ...extractPlayerScores(round),
  };
  const localSlots = [viewer, ...guests].map(({ slot }) => slot);
  const remotePlayers = serverPlayers.filter(
    ({ slot, userId }) => !localSlots.includes(slot) && !(isOwner && userId === null),
  );
  return [viewer, ...sortBySlot([...guests, ...remotePlayers])];
}
