import {
  createBlankScores,
  removeGuest,
  updateGuestHole,
  upsertGuest,
  type GroupPlayer,
  type GuestInput,
  type HoleChanges,
} from '@tap-in/golf-rules';

import { startRoundToday, type RoundChoices } from '../courses/startRoundToday';
import type { AppThunk } from '../createStore';
import { editCardCopy } from './cardCopy';
import { addGroup, editGroup } from './groupThunks';
import { getMemberOutboxKey } from './outboxKeys';
import { queueMutation } from '../sync/outboxThunks';

/** Resolves to whether the change was saved. */
type GroupAction = AppThunk<Promise<boolean>>;

/** A guest, or with `userId` a golfer to invite. */
export type PlayerInput = GuestInput & Pick<GroupPlayer, 'userId'>;

/** Adds a guest or changes their details, or invites a golfer. */
export function savePlayer(groupId: string, input: PlayerInput): GroupAction {
  const { slot, userId, name, tee } = input;
  if (userId === null) return editGroup(groupId, (group, now) => upsertGuest(group, input, now));

  return async (dispatch) => {
    const isSaved = await dispatch(
      queueMutation({
        key: getMemberOutboxKey(groupId, userId),
        mutation: {
          operation: 'inviteGroupMember',
          args: { id: groupId, userId, body: { slot, tee } },
        },
        description: `Your invitation to ${name}`,
      }),
    );
    if (!isSaved) return false;

    await dispatch(
      editCardCopy(groupId, (players) => [
        ...players.filter((player) => player.slot !== slot),
        { slot, userId, name, status: 'invited', ...createBlankScores(tee) },
      ]),
    );
    return true;
  };
}

/** Frees the player's slot. An account holder keeps their round. */
export function removePlayer(
  groupId: string,
  { slot, userId, name }: Pick<GroupPlayer, 'slot' | 'userId' | 'name'>,
): GroupAction {
  if (userId === null) return editGroup(groupId, (group, now) => removeGuest(group, slot, now));

  return async (dispatch) => {
    const isSaved = await dispatch(
      queueMutation({
        key: getMemberOutboxKey(groupId, userId),
        mutation: { operation: 'removeGroupMember', args: { id: groupId, userId } },
        description: `Removing ${name} from your group`,
      }),
    );
    if (!isSaved) return false;

    await dispatch(
      editCardCopy(groupId, (players) => players.filter((player) => player.slot !== slot)),
    );
    return true;
  };
}

/** Withdraws the invitation of `player`, sent or not, and gives their slot to `guest`. */
export function replaceWithGuest(
  groupId: string,
  player: GroupPlayer,
  guest: PlayerInput,
): GroupAction {
  return async (dispatch) =>
    (await dispatch(removePlayer(groupId, player))) && dispatch(savePlayer(groupId, guest));
}

export function updateGuestScore(
  groupId: string,
  target: { slot: number; holeNumber: number },
  changes: HoleChanges,
): GroupAction {
  return editGroup(groupId, (group, now) => updateGuestHole(group, target, changes, now));
}

interface NewGroupRound {
  groupId: string;
  choices: RoundChoices;
  players: PlayerInput[];
}

/** Needs no network. Repeating the call with the same ids adds nothing twice. */
export function startGroupRound(
  roundId: string,
  { groupId, choices, players }: NewGroupRound,
): GroupAction {
  return async (dispatch) => {
    const actions = [
      startRoundToday(roundId, { ...choices, groupId }),
      addGroup({ id: groupId, ownerRoundId: roundId, guests: [] }),
      ...players.map((player) => savePlayer(groupId, player)),
    ];
    for (const action of actions) {
      if (!(await dispatch(action))) return false;
    }
    return true;
  };
}
