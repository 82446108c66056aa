import {
  findPlayerToScore,
  getCardHole,
  getHoleScore,
  hasHole,
  type HoleChanges,
  type HoleScore,
  type Round,
} from '@tap-in/golf-rules';
import { useState } from 'react';

import { updateGuestScore } from '@/store/groups/ownerActions';
import { useAppDispatch } from '@/store/hooks';
import { updateHole } from '@/store/rounds/roundActions';

import { useGuests } from './useGroupPlayers';

export interface GroupTurn {
  /** The slot of the guest whose turn it is, or `null` on the golfer's own turn. */
  guestSlot: number | null;
  /** That player's par and score. */
  entry: { par: number | null; hole: HoleScore };
  hasGuests: boolean;
  /** The golfer or one of their guests has no score on the hole. */
  hasBlankScore: boolean;
  /** Saves the score, and passes the turn to the next player without one. */
  enterScore: (changes: HoleChanges) => void;
  selectPlayer: (guestSlot: number | null) => void;
}

/** Whose score the keys enter on `holeNumber`: the golfer's, then each guest's. `null` without a group. */
export function useGroupTurn(round: Round, holeNumber: number): GroupTurn | null {
  const dispatch = useAppDispatch();
  const guests = useGuests(round);
  const [selection, setSelection] = useState<{ holeNumber: number; guestSlot: number | null }>();
  if (selection && selection.holeNumber !== holeNumber) setSelection(undefined);

  const players = [
    { ...round, guestSlot: null },
    ...guests.map((guest) => ({ ...guest, guestSlot: guest.slot })),
  ].filter((player) => hasHole(player, holeNumber));
  const blankPlayer = findPlayerToScore(players, holeNumber);
  const player =
    players.find(({ guestSlot }) => guestSlot === selection?.guestSlot) ??
    blankPlayer ??
    players[0];
  const { groupId } = round.setup;
  if (groupId === null || !player) return null;

  const selectPlayer: GroupTurn['selectPlayer'] = (guestSlot) =>
    setSelection({ holeNumber, guestSlot });

  const enterScore: GroupTurn['enterScore'] = (changes) => {
    void dispatch(
      player.guestSlot === null
        ? updateHole(round.id, holeNumber, changes)
        : updateGuestScore(groupId, { slot: player.guestSlot, holeNumber }, changes),
    );
    const isCleared = !changes.strokes && !changes.isPickedUp;
    const nextPlayer = findPlayerToScore(players, holeNumber, players.indexOf(player) + 1);
    selectPlayer((isCleared ? player : (nextPlayer ?? player)).guestSlot);
  };

  return {
    guestSlot: player.guestSlot,
    entry: {
      par: getCardHole(player.setup.card, holeNumber).par,
      hole: getHoleScore(player, holeNumber),
    },
    hasGuests: guests.length > 0,
    hasBlankScore: blankPlayer !== undefined,
    enterScore,
    selectPlayer,
  };
}
