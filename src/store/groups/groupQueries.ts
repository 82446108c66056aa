import type { Timestamp } from '@tap-in/golf-rules';

import { api } from '@/services/api/api';
import type { ApiError } from '@/services/api/apiError';
import { zGroupCard } from '@/services/api/generated/schemas/zod.gen';
import type { ApiRequest } from '@/services/api/httpClient';
import { getOutboxKeyPrefix } from '@/services/sync/changes';
import { groupCollection } from '@/services/sync/collections';

import type { AppDispatch, AppThunk } from '../createStore';
import { setOfflineCopy } from '../offlineCopies';
import { getCardCopyKey, readCardCopy, type CardCopy } from './cardCopy';
import { getMemberOutboxKey } from './outboxKeys';
import { selectHasPendingKey } from '../sync/syncSlice';

/** When the server last confirmed the card's copy. `null` while the server doesn't know the player. */
type CheckTime = Timestamp | null;

type SendRequest = (request: ApiRequest) => Promise<{ data?: unknown; error?: ApiError }>;

function refreshCardCopy(
  groupId: string,
  sendRequest: SendRequest,
): AppThunk<Promise<{ data: CheckTime } | { error: ApiError }>> {
  return async (dispatch, getState) => {
    const hasUnsentMembers = (): boolean =>
      selectHasPendingKey(getState(), getMemberOutboxKey(groupId));
    const groupKey = getOutboxKeyPrefix(groupCollection.name) + groupId;
    const isServerBehind = hasUnsentMembers() || selectHasPendingKey(getState(), groupKey);

    const ifNoneMatch = (await dispatch(readCardCopy(groupId)))?.etag;
    const { data, error } = await sendRequest({ url: `/groups/${groupId}`, ifNoneMatch });
    if (error?.status === 404) {
      if (isServerBehind) return { data: null };
      await dispatch(setOfflineCopy(getCardCopyKey(groupId), undefined));
    }
    if (error) return { error };

    const receivedAt = Date.now();
    // The copy already shows an unsent change of the members, which this response would undo.
    if (data !== null && !hasUnsentMembers()) {
      const copy: CardCopy = { ...zGroupCard.parse(data), receivedAt };
      await dispatch(setOfflineCopy(getCardCopyKey(groupId), copy));
    }
    return { data: receivedAt };
  };
}

export const groupApi = api
  .enhanceEndpoints({
    endpoints: {
      listGroupInvitations: { providesTags: ['Groups'] },
      joinGroup: { invalidatesTags: ['Groups', 'Notifications'] },
      leaveGroup: { invalidatesTags: ['Groups', 'Notifications'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Updates the card's copy with a conditional request. */
      checkGroupCard: build.query<CheckTime, string>({
        queryFn: (groupId, { dispatch }, _options, baseQuery) =>
          (dispatch as AppDispatch)(
            refreshCardCopy(groupId, async (request) => baseQuery(request)),
          ),
      }),
    }),
  });

export const { useCheckGroupCardQuery, useListGroupInvitationsQuery } = groupApi;
