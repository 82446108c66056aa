import { buildCourse, buildRound, buildTee } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import { openTestAccount } from '@test/openTestAccount';

import { startRoundToday } from './startRoundToday';
import { selectActiveRound } from '../rounds/roundSelectors';

it('starts with the index of a history that a new phone has yet to download', async () => {
  const { store, user } = await openTestAccount();
  for (const gross of [87, 84, 90]) user.rounds.saveItem(buildRound({ gross, slope: 113 }));

  await store.dispatch(
    startRoundToday(randomUUID(), { course: buildCourse(), tee: buildTee(), holesPlayed: '18' }),
  );

  expect(selectActiveRound(store.getState())?.setup.handicapIndex).toBe(10);
});
