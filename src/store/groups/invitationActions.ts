import {
  createBlankScores,
  updateSetup,
  type NewRoundSetup,
  type TeeSnapshot,
} from '@tap-in/golf-rules';

import type { GroupInvitation } from '@/services/api/api';
import type { Mutation } from '@/services/sync/mutation';
import { getToday } from '@/utils/formatDates';

import { editCardCopy, getCardCopyKey } from './cardCopy';
import { groupApi } from './groupQueries';
import { getMemberOutboxKey } from './outboxKeys';
import { selectAccount } from '../account/accountSlice';
import { selectPreferences } from '../account/preferencesSlice';
import type { AppThunk } from '../createStore';
import { setOfflineCopy } from '../offlineCopies';
import { startRound } from '../rounds/roundActions';
import { selectHandicapIndex } from '../rounds/roundSelectors';
import { editRound } from '../rounds/roundThunks';
import { queueMutation } from '../sync/outboxThunks';

export function refreshInvitations(): AppThunk {
  return (dispatch) => void dispatch(groupApi.util.invalidateTags(['Groups']));
}

function queueAnswer(
  mutation: Extract<Mutation, { operation: 'joinGroup' | 'leaveGroup' }>,
  description: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const groupId = mutation.args.id;
    const key = getMemberOutboxKey(groupId, selectAccount(getState()).id);
    if (!(await dispatch(queueMutation({ key, mutation, description })))) return false;

    dispatch(
      groupApi.util.updateQueryData('listGroupInvitations', undefined, ({ items }) => ({
        items: items.filter((invitation) => invitation.groupId !== groupId),
      })),
    );
    return true;
  };
}

/** What an invited golfer chooses for their own round. */
type InvitationChoices = TeeSnapshot &
  Pick<NewRoundSetup, 'countsForHandicap' | 'manualCourseHandicap'>;

/** Starts the golfer's own round in the group. Needs no network. */
export function acceptInvitation(
  roundId: string,
  { groupId, courseId, courseName, holesPlayed, startingHole, tee, players }: GroupInvitation,
  choices: InvitationChoices,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const isStarted = await dispatch(
      startRound(roundId, {
        ...choices,
        groupId,
        courseId,
        courseName,
        holesPlayed,
        startingHole,
        handicapIndex: selectHandicapIndex(getState()),
        localDate: getToday(),
        isTrackingPuttsAndFairways: selectPreferences(getState()).isTrackingPuttsAndFairways,
        pastScoreTotal: null,
      }),
    );
    if (!isStarted) return false;

    const blankPlayers = players.map((player) => ({ ...player, ...createBlankScores(tee) }));
    await dispatch(editCardCopy(groupId, () => blankPlayers));
    return dispatch(
      queueAnswer(
        { operation: 'joinGroup', args: { id: groupId, body: { roundId } } },
        `Joining the group at ${courseName}`,
      ),
    );
  };
}

export function declineInvitation(groupId: string): AppThunk<Promise<boolean>> {
  return queueAnswer({ operation: 'leaveGroup', args: { id: groupId } }, 'Declining an invitation');
}

/** The round `roundId` continues as a round of the golfer's own, with every score. */
export function leaveGroup(groupId: string, roundId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const mutation = { operation: 'leaveGroup', args: { id: groupId } } as const;
    if (!(await dispatch(queueAnswer(mutation, 'Leaving a group')))) return;

    await dispatch(editRound(roundId, (round, now) => updateSetup(round, { groupId: null }, now)));
    await dispatch(setOfflineCopy(getCardCopyKey(groupId), undefined));
  };
}
