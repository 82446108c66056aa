import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, mockServer, restoreNetwork } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { buildProfile } from '@test/socialBuilders';

import { changeRelationship } from './relationshipActions';
import { selectSnackbarMessage } from '../snackbarSlice';
import { synchronizeAccount } from '../sync/outboxThunks';
import { selectPendingEntries } from '../sync/syncSlice';

const golfer = buildProfile();

it('sends a follow that was made offline after reconnecting', async () => {
  const { store } = await openTestAccount();
  const handleFollow = jest.fn();
  disconnectNetwork();
  await store.dispatch(changeRelationship('followUser', golfer));
  restoreNetwork();
  mockServer.use(defineRoute('put', `/follows/${golfer.id}`, handleFollow));

  await store.dispatch(synchronizeAccount());

  expect(handleFollow).toHaveBeenCalledTimes(1);
});

it('replaces a queued follow with a later unfollow', async () => {
  const { store } = await openTestAccount();
  disconnectNetwork();
  await store.dispatch(changeRelationship('followUser', golfer));

  await store.dispatch(changeRelationship('unfollowUser', golfer));

  expect(selectPendingEntries(store.getState())).toMatchObject([
    { mutation: { operation: 'unfollowUser' } },
  ]);
});

it('explains the approval of a request that was withdrawn', async () => {
  const { store } = await openTestAccount();
  mockServer.use(
    defineRoute('put', '/followers/:id', () =>
      createErrorResponse(404, 'follow_request_not_found'),
    ),
  );

  await store.dispatch(changeRelationship('approveFollower', golfer));

  expect(selectSnackbarMessage(store.getState())?.text).toBe('That request was withdrawn.');
});
