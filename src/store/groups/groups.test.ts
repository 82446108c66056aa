import { extractTeeSnapshot } from '@tap-in/golf-rules';
import { buildGroup, buildRound } from '@tap-in/golf-rules/test';
import { http, HttpResponse } from 'msw';

import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, mockServer, restoreNetwork } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';

import { readCardCopy } from './cardCopy';
import { groupApi } from './groupQueries';
import { selectOwnedGroup } from './groupsSlice';
import { addGroup, loadGroup } from './groupThunks';
import { savePlayer, updateGuestScore } from './ownerActions';
import { synchronizeAccount } from '../sync/outboxThunks';

const round = buildRound({ status: 'active' });
const group = buildGroup(round, [{ name: 'Dad' }]);

function scoreGuest(holeNumber: number, strokes: number) {
  return updateGuestScore(group.id, { slot: 1, holeNumber }, { strokes });
}

function pollCard() {
  return groupApi.endpoints.checkGroupCard.initiate(group.id, { forceRefetch: true });
}

describe("a guest's scores", () => {
  it('stay on screen while an earlier edit commits', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(addGroup(group));

    const firstEdit = store.dispatch(scoreGuest(1, 5));
    void store.dispatch(scoreGuest(2, 6));
    await firstEdit;

    expect(selectOwnedGroup(store.getState(), group.id)?.guests).toMatchObject([
      { holes: [{ strokes: 5 }, { strokes: 6 }] },
    ]);
  });

  it('come off the screen when SQLite refuses them', async () => {
    const { store, services, user } = await openTestAccount();
    await store.dispatch(addGroup(group));
    const connection = await services.databaseService.openAccountDatabase(user.account.id);
    await connection.execute(
      "CREATE TRIGGER fail_write BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
      [],
    );

    await store.dispatch(scoreGuest(1, 5));

    expect(selectOwnedGroup(store.getState(), group.id)).toEqual(group);
  });

  it('are delivered after an offline restart', async () => {
    const { store, user, services, close } = await openTestAccount();
    disconnectNetwork();
    await store.dispatch(addGroup(group));
    await store.dispatch(scoreGuest(1, 5));
    await close();

    restoreNetwork();
    const restarted = await openTestAccount({ user, services });
    await restarted.store.dispatch(synchronizeAccount());

    expect(user.groups.listItems()).toMatchObject([{ guests: [{ holes: [{ strokes: 5 }] }] }]);
  });

  it('are merged per hole between two phones', async () => {
    const { store, user } = await openTestAccount();
    const otherStore = (await openTestAccount({ user })).store;
    user.groups.saveItem(group);
    for (const { dispatch } of [store, otherStore]) {
      await dispatch(synchronizeAccount());
      await dispatch(loadGroup(group.id));
    }

    await store.dispatch(scoreGuest(1, 5));
    await otherStore.dispatch(scoreGuest(2, 6));
    await otherStore.dispatch(synchronizeAccount());
    await store.dispatch(synchronizeAccount());

    expect(selectOwnedGroup(store.getState(), group.id)?.guests).toMatchObject([
      { holes: [{ strokes: 5 }, { strokes: 6 }] },
    ]);
  });
});

describe('polling the card', () => {
  it('sends the ETag of its copy, and keeps the copy after a 304', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(pollCard());
    const copy = await store.dispatch(readCardCopy(group.id));
    mockServer.use(
      http.get('*/groups/:id', ({ request }) =>
        request.headers.get('If-None-Match') === copy!.etag
          ? new HttpResponse(null, { status: 304 })
          : createErrorResponse(400, 'invalid_request'),
      ),
    );

    const result = await store.dispatch(pollCard());

    expect(result.error).toBeUndefined();
    expect(await store.dispatch(readCardCopy(group.id))).toEqual(copy);
  });

  it('deletes the copy after a 404', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(pollCard());
    mockServer.use(
      defineRoute('get', '/groups/:id', () => createErrorResponse(404, 'group_not_found')),
    );

    await store.dispatch(pollCard());

    expect(await store.dispatch(readCardCopy(group.id))).toBeUndefined();
  });

  it('keeps an invitation that is still in the outbox', async () => {
    const { store } = await openTestAccount();
    mockServer.use(http.put('*/members/:userId', () => HttpResponse.error()));
    const tee = extractTeeSnapshot(round.setup);
    await store.dispatch(
      savePlayer(group.id, { slot: 2, userId: 'priya', name: 'Priya', courseHandicap: null, tee }),
    );

    await store.dispatch(pollCard());

    expect(await store.dispatch(readCardCopy(group.id))).toMatchObject({
      players: [{ name: 'Priya', status: 'invited' }],
    });
  });
});
