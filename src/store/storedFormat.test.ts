import BetterSqlite from 'better-sqlite3';
import { readFileSync } from 'node:fs';

import { createTestServices } from '@test/createTestServices';
import { openTestAccount } from '@test/openTestAccount';
import { wrapDatabase } from '@test/sqliteDatabaseService';

import { selectPreferences } from './account/preferencesSlice';
import { courseQueries } from './courses/courseQueries';
import { selectOwnedGroup } from './groups/groupsSlice';
import { loadGroup } from './groups/groupThunks';
import { selectActiveRound, selectHandicapIndex } from './rounds/roundSelectors';
import { synchronizeAccount } from './sync/outboxThunks';

const GROUP_ID = '00000000-0000-4000-8000-000000000005';

function openFixture(fileName: string) {
  const database = new BetterSqlite(':memory:').exec(
    readFileSync(`test/fixtures/${fileName}`, 'utf8'),
  );
  const services = createTestServices();
  services.databaseService.openAccountDatabase = async () => wrapDatabase(database);
  return openTestAccount({ services });
}

describe.each(['accountVersion1.sql'])('a database stored as %s', (fileName) => {
  it('keeps the round in progress', async () => {
    const { store } = await openFixture(fileName);

    expect(selectActiveRound(store.getState())?.holes).toMatchObject([
      {
        strokes: 5,
        putts: 2,
        fairway: 'left',
        firstPuttBand: '11-20',
        note: 'Aim at the oak',
        shots: [{ club: 'Driver' }],
      },
      { isPickedUp: true },
    ]);
  });

  it('keeps the handicap index', async () => {
    const { store } = await openFixture(fileName);

    expect(selectHandicapIndex(store.getState())).toBe(10);
  });

  it('keeps the preferences', async () => {
    const { store } = await openFixture(fileName);

    expect(selectPreferences(store.getState())).toMatchObject({
      colorScheme: 'dark',
      lastVisibility: 'followers',
    });
  });

  it("keeps the golfer's own course", async () => {
    const { store } = await openFixture(fileName);

    const { data } = await store.dispatch(courseQueries.endpoints.getCourse.initiate('custom-1'));

    expect(data?.name).toBe('Back Forty');
  });

  it("keeps a guest's scores", async () => {
    const { store } = await openFixture(fileName);

    await store.dispatch(loadGroup(GROUP_ID));

    expect(selectOwnedGroup(store.getState(), GROUP_ID)?.guests).toMatchObject([
      { holes: [{ strokes: 6 }] },
    ]);
  });

  it('delivers the unsent work', async () => {
    const { store, user } = await openFixture(fileName);

    await store.dispatch(synchronizeAccount());

    expect(user.rounds.listItems()).toMatchObject([{ progress: { status: 'active' } }]);
    expect(user.practice.listItems()).toMatchObject([{ drill: 'Gate drill', successes: 14 }]);
    expect(user.courseEdits.listItems()).toMatchObject([{ courseId: 'custom-1' }]);
  });
});
