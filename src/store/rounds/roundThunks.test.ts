import { buildRound } from '@tap-in/golf-rules/test';

import { openTestAccount } from '@test/openTestAccount';

import { selectSnackbarMessage } from '../snackbarSlice';
import { updateHole } from './roundActions';
import { selectActiveRound } from './roundSelectors';
import { addRound } from './roundThunks';

const round = buildRound({ status: 'active' });

describe('editRound', () => {
  it('shows a score before SQLite has committed it', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(addRound(round));

    void store.dispatch(updateHole(round.id, 1, { strokes: 5 }));

    expect(selectActiveRound(store.getState())?.holes).toMatchObject([{ strokes: 5 }]);
  });

  it('stores every one of several overlapping edits', async () => {
    const { store, user, services, close } = await openTestAccount();
    await store.dispatch(addRound(round));

    void store.dispatch(updateHole(round.id, 1, { strokes: 5 }));
    void store.dispatch(updateHole(round.id, 1, { putts: 2 }));
    await close();

    const restarted = await openTestAccount({ user, services });
    expect(selectActiveRound(restarted.store.getState())?.holes).toMatchObject([
      { strokes: 5, putts: 2 },
    ]);
  });
});

describe('editRound when the outbox write fails', () => {
  async function scoreWithFailingOutbox() {
    const account = await openTestAccount();
    await account.store.dispatch(addRound(round));
    const connection = await account.services.databaseService.openAccountDatabase(
      account.user.account.id,
    );
    await connection.execute(
      "CREATE TRIGGER fail_write BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
      [],
    );
    await account.store.dispatch(updateHole(round.id, 1, { strokes: 5 }));
    return account;
  }

  it('takes the score off the screen', async () => {
    const { store } = await scoreWithFailingOutbox();

    expect(selectActiveRound(store.getState())?.holes).toEqual([]);
  });

  it('tells the golfer', async () => {
    const { store } = await scoreWithFailingOutbox();

    expect(selectSnackbarMessage(store.getState())?.text).toContain("That didn't save");
  });

  it('rolls the hole back with the outbox entry', async () => {
    const { user, services, close } = await scoreWithFailingOutbox();
    await close();

    const restarted = await openTestAccount({ user, services });

    expect(selectActiveRound(restarted.store.getState())?.holes).toEqual([]);
  });
});
