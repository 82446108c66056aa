import { type UserSummary } from '@/services/api/api';
import { describeError, isUnreachableError } from '@/services/api/apiError';

import { blockApi } from './blockQueries';
import { followApi } from './followQueries';
import type { AppThunk, RootState } from '../createStore';
import { showSnackbar } from '../snackbarSlice';
import { queueMutation } from '../sync/outboxThunks';
import { selectHasPendingKey } from '../sync/syncSlice';
import { waitForQueries } from '../waitForQueries';

/** Operations on the same `relation` undo each other, so they share an outbox key. */
const OPERATIONS = {
  followUser: { endpoint: followApi.endpoints.followUser, relation: 'followee', verb: 'follow' },
  unfollowUser: {
    endpoint: followApi.endpoints.unfollowUser,
    relation: 'followee',
    verb: 'unfollow',
  },
  approveFollower: {
    endpoint: followApi.endpoints.approveFollower,
    relation: 'follower',
    verb: 'approve',
  },
  removeFollower: {
    endpoint: followApi.endpoints.removeFollower,
    relation: 'follower',
    verb: 'remove',
  },
  blockUser: { endpoint: blockApi.endpoints.blockUser, relation: 'block', verb: 'block' },
} as const;

const REJECTION_MESSAGES = {
  follow_request_not_found: 'That request was withdrawn.',
  user_not_found: "That golfer isn't available anymore.",
};

export type RelationshipOperation = keyof typeof OPERATIONS;
type Relation = (typeof OPERATIONS)[RelationshipOperation]['relation'];

function getOutboxKey(relation: Relation, userId: string): string {
  return `${relation}:${userId}`;
}

export function selectIsRelationQueued(
  state: RootState,
  relation: Relation,
  userId: string,
): boolean {
  return selectHasPendingKey(state, getOutboxKey(relation, userId));
}

function queueChange(
  operation: RelationshipOperation,
  golfer: UserSummary,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { relation, verb } = OPERATIONS[operation];
    const isSaved = await dispatch(
      queueMutation({
        key: getOutboxKey(relation, golfer.id),
        mutation: { operation, args: { id: golfer.id } },
        description: `Your request to ${verb} ${golfer.displayName}`,
      }),
    );
    if (isSaved)
      dispatch(showSnackbar(`We'll ${verb} ${golfer.displayName} when you're back online.`));
  };
}

/**
 * Sends the change now, since the server decides its outcome, and queues it when the server is
 * unreachable. Resolves after the refetches that it causes.
 */
export function changeRelationship(
  operation: RelationshipOperation,
  golfer: UserSummary,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { endpoint, relation } = OPERATIONS[operation];
    // A direct request would overtake the queued one, which would then undo it.
    if (selectIsRelationQueued(getState(), relation, golfer.id)) {
      return dispatch(queueChange(operation, golfer));
    }

    const { error } = await dispatch(endpoint.initiate({ id: golfer.id }, { track: false }));
    if (isUnreachableError(error)) return dispatch(queueChange(operation, golfer));

    if (error) dispatch(showSnackbar(describeError(error, REJECTION_MESSAGES)));
    else if (operation === 'blockUser') dispatch(showSnackbar(`${golfer.displayName} is blocked.`));
    await dispatch(waitForQueries());
  };
}
