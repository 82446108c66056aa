import type { Round } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';

import { zAccountExport } from '@/services/api/generated/schemas/zod.gen';
import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { defineRoute } from '@test/server/routing';

import { shareAccountJson, shareRoundsCsv } from './exportThunks';
import { deleteRound, updateHole } from '../rounds/roundActions';
import { addRound } from '../rounds/roundThunks';

function serveExport(rounds: Round[]) {
  const emptyLists = Object.fromEntries(Object.keys(zAccountExport.shape).map((key) => [key, []]));
  mockServer.use(
    defineRoute('get', '/users/me/export', ({ user }) => ({
      ...emptyLists,
      exportedAt: 1,
      account: user.account,
      rounds,
    })),
  );
}

function getSharedContent(shareFile: jest.Mock): string {
  return shareFile.mock.lastCall[0].content;
}

describe('shareAccountJson', () => {
  it('includes rounds that only the phone or only the server has', async () => {
    const { store, services } = await openTestAccount();
    const [localRound, remoteRound] = [buildRound(), buildRound()];
    serveExport([remoteRound]);
    await store.dispatch(addRound(localRound));

    await store.dispatch(shareAccountJson('all'));

    const { rounds } = JSON.parse(getSharedContent(services.shareService.shareFile));
    expect(rounds).toEqual([localRound, remoteRound]);
  });

  it("prefers an unsent edit to the server's version", async () => {
    const { store, services } = await openTestAccount();
    const round = buildRound({ scores: [6] });
    serveExport([round]);
    await store.dispatch(addRound(round));
    await store.dispatch(updateHole(round.id, 1, { strokes: 3 }));

    await store.dispatch(shareAccountJson('all'));

    const { rounds } = JSON.parse(getSharedContent(services.shareService.shareFile));
    expect(rounds).toMatchObject([{ holes: [{ strokes: 3 }] }]);
  });

  it('marks a round whose deletion is unsent as deleted', async () => {
    const { store, services } = await openTestAccount();
    const round = buildRound();
    serveExport([round]);
    await store.dispatch(addRound(round));
    await store.dispatch(deleteRound(round.id));

    await store.dispatch(shareAccountJson('all'));

    const { rounds } = JSON.parse(getSharedContent(services.shareService.shareFile));
    expect(rounds).toMatchObject([{ progress: { status: 'deleted' } }]);
  });
});

describe('shareRoundsCsv', () => {
  it("includes a free golfer's rounds past the archive limit, offline", async () => {
    disconnectNetwork();
    const { store, services } = await openTestAccount();
    for (let index = 0; index < 51; index++) await store.dispatch(addRound(buildRound()));

    await store.dispatch(shareRoundsCsv());

    expect(getSharedContent(services.shareService.shareFile).match(/Heron Creek/g)).toHaveLength(
      51,
    );
  });
});
