import { buildRound } from '@tap-in/golf-rules/test';
import { http, HttpResponse } from 'msw';

import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, mockServer, restoreNetwork } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser, rotateToken } from '@test/server/users';

import { deleteRound, startRound, updateHole } from '../rounds/roundActions';
import {
  selectActiveRound,
  selectOpenRounds,
  selectRoundSummaries,
} from '../rounds/roundSelectors';
import { addRound } from '../rounds/roundThunks';
import { selectSnackbarMessage } from '../snackbarSlice';
import { queueMutation, synchronizeAccount } from './outboxThunks';
import { selectPendingEntries, selectRejectedEntries } from './syncSlice';

const round = buildRound({ status: 'active' });

describe('pushing', () => {
  it('delivers holes scored offline after a restart', async () => {
    const { store, user, services, close } = await openTestAccount();
    disconnectNetwork();
    await store.dispatch(addRound(round));
    await store.dispatch(updateHole(round.id, 1, { strokes: 5 }));
    await close();

    restoreNetwork();
    const restarted = await openTestAccount({ user, services });
    await restarted.store.dispatch(synchronizeAccount());

    expect(user.rounds.listItems()).toMatchObject([{ holes: [{ strokes: 5 }] }]);
  });

  it('delivers a hole scored while the round is being uploaded', async () => {
    const { store, user } = await openTestAccount();
    await store.dispatch(addRound(round));
    mockServer.use(
      http.put(
        '*/rounds/:id',
        async () => void (await store.dispatch(updateHole(round.id, 1, { strokes: 5 }))),
        { once: true },
      ),
    );

    await store.dispatch(synchronizeAccount());

    expect(user.rounds.listItems()).toMatchObject([{ holes: [{ strokes: 5 }] }]);
  });

  it.each([401, 429, 500, 503])('keeps a round queued after a %i', async (status) => {
    const { store } = await openTestAccount();
    mockServer.use(defineRoute('put', '/rounds/:id', () => createErrorResponse(status, 'failure')));
    await store.dispatch(addRound(round));

    await store.dispatch(synchronizeAccount());

    expect(selectPendingEntries(store.getState())).toHaveLength(1);
  });

  it.each([200, 403])(
    'keeps a round queued when a Wi-Fi sign-in page answers %i',
    async (status) => {
      const { store } = await openTestAccount();
      mockServer.use(
        http.all('*', () => HttpResponse.html('<h1>Clubhouse Wi-Fi</h1>', { status })),
      );
      await store.dispatch(addRound(round));

      await store.dispatch(synchronizeAccount());

      expect(selectPendingEntries(store.getState())).toHaveLength(1);
    },
  );
});

describe('pulling several pages', () => {
  const rounds = [81, 82, 83].map((gross) => buildRound({ gross }));

  function serveOneRoundPerPage({ failingCursor }: { failingCursor: number }) {
    mockServer.use(
      defineRoute('get', '/rounds/changes', ({ query }) => {
        const cursor = Number(query.get('cursor'));
        if (cursor === failingCursor) return createErrorResponse(503, 'unavailable');
        const items = rounds.slice(cursor, cursor + 1);
        return { items, cursor: cursor + 1, hasMore: cursor + 1 < rounds.length };
      }),
    );
  }

  it('keeps the pages before a failed one', async () => {
    const { store } = await openTestAccount();
    serveOneRoundPerPage({ failingCursor: 2 });

    await store.dispatch(synchronizeAccount());

    expect(selectRoundSummaries(store.getState())).toHaveLength(2);
  });

  it('resumes at the failed page', async () => {
    const { store } = await openTestAccount();
    serveOneRoundPerPage({ failingCursor: 1 });
    await store.dispatch(synchronizeAccount());

    serveOneRoundPerPage({ failingCursor: 0 });
    await store.dispatch(synchronizeAccount());

    expect(selectRoundSummaries(store.getState())).toHaveLength(3);
  });
});

describe('a refused write', () => {
  const commentOnDeletedRound = {
    key: 'comments/1',
    description: 'Your comment',
    mutation: { operation: 'putComment', args: { id: '1', body: { roundId: '2', text: 'Nice!' } } },
  } as const;

  beforeEach(() =>
    mockServer.use(
      defineRoute('put', '/comments/:id', () => createErrorResponse(404, 'not_found')),
    ),
  );

  it('does not hold back the scores queued after it', async () => {
    const { store, user } = await openTestAccount();
    await store.dispatch(queueMutation(commentOnDeletedRound));
    await store.dispatch(addRound(buildRound({ status: 'active', scores: [4, 5, 4, 4, 3] })));

    await store.dispatch(synchronizeAccount());

    expect(user.rounds.listItems()[0]?.holes).toHaveLength(5);
  });

  it('is dead-lettered', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(queueMutation(commentOnDeletedRound));

    await store.dispatch(synchronizeAccount());

    expect(selectRejectedEntries(store.getState())).toMatchObject([{ rejection: { status: 404 } }]);
  });

  it('is reported to the golfer', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(queueMutation(commentOnDeletedRound));

    await store.dispatch(synchronizeAccount());

    expect(selectSnackbarMessage(store.getState())?.text).toContain(
      "Your comment couldn't be sent",
    );
  });
});

describe('two accounts on one phone', () => {
  it("delivers the first golfer's offline holes only to their account after the token expires", async () => {
    const first = await openTestAccount();
    const { services } = first;
    rotateToken(first.user);
    await first.store.dispatch(addRound(buildRound({ status: 'active', scores: [4, 5, 4] })));
    await first.store.dispatch(synchronizeAccount());
    await first.close();

    const second = await openTestAccount({ services, user: createTestUser({ username: 'blake' }) });
    await second.store.dispatch(synchronizeAccount());
    await second.close();
    const firstAgain = await openTestAccount({ services, user: first.user });
    await firstAgain.store.dispatch(synchronizeAccount());

    expect(first.user.rounds.listItems()[0]?.holes).toHaveLength(3);
    expect(second.user.rounds.listItems()).toEqual([]);
  });
});

describe('two phones on one account', () => {
  it('keeps both rounds when each phone starts one offline', async () => {
    const first = await openTestAccount();
    const second = await openTestAccount({ user: first.user });
    await first.store.dispatch(startRound(buildRound().id, round.setup));
    await second.store.dispatch(startRound(buildRound().id, round.setup));

    await first.store.dispatch(synchronizeAccount());
    await second.store.dispatch(synchronizeAccount());

    expect(selectOpenRounds(second.store.getState())).toHaveLength(2);
  });

  it('combines the holes that each phone scored', async () => {
    const first = await openTestAccount();
    const second = await openTestAccount({ user: first.user });
    await first.store.dispatch(addRound(round));
    await second.store.dispatch(addRound(round));
    await first.store.dispatch(updateHole(round.id, 1, { strokes: 4 }));
    await second.store.dispatch(updateHole(round.id, 2, { strokes: 6 }));

    await first.store.dispatch(synchronizeAccount());
    await second.store.dispatch(synchronizeAccount());

    expect(selectActiveRound(second.store.getState())?.holes).toMatchObject([
      { strokes: 4 },
      { strokes: 6 },
    ]);
  });

  it('removes a round that the other phone deleted', async () => {
    const finishedRound = buildRound({ gross: 85 });
    const first = await openTestAccount();
    const second = await openTestAccount({ user: first.user });
    await first.store.dispatch(addRound(finishedRound));
    await second.store.dispatch(addRound(finishedRound));
    await first.store.dispatch(deleteRound(finishedRound.id));

    await first.store.dispatch(synchronizeAccount());
    await second.store.dispatch(synchronizeAccount());

    expect(selectRoundSummaries(second.store.getState())).toEqual([]);
  });
});
