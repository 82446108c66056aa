import { expect, test } from '@playwright/test';
import { getHoleScore, type Round } from '@tap-in/golf-rules';
import fc from 'fast-check';

import { installFaultyNetwork } from './faultyNetwork';
import { runSchedule, stepArbitrary, type ExpectedRound } from './schedule';
import { SyncClient } from './SyncClient';
import { callApi, createSession } from '../support/api';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const clockSkewArbitrary = fc.constantFrom(3_600_000, -3_600_000, 50, 0);

function expectNothingLost(round: Round, expected: ExpectedRound) {
  expect(round.progress.status).toBe(expected.status);
  if (expected.status === 'deleted') return;
  for (const [holeNumber, candidateNotes] of expected.candidateNotesByHole) {
    expect(candidateNotes).toContain(getHoleScore(round, holeNumber).note);
  }
}

test(`two clients converge without loss in ${SCHEDULE_COUNT} faulty schedules`, async () => {
  test.setTimeout(120_000 + SCHEDULE_COUNT * 10_000);
  const network = installFaultyNetwork();

  const property = fc.asyncProperty(
    fc.tuple(clockSkewArbitrary, clockSkewArbitrary),
    fc.array(stepArbitrary, { minLength: 30, maxLength: 60, size: 'max' }),
    async (clockSkews, steps) => {
      const session = await createSession();
      const clients = clockSkews.map((clockSkewMs) => new SyncClient(session, clockSkewMs));
      for (const client of clients) await client.restart();

      const expectedRounds = await runSchedule(steps, clients, network);
      network.setFaults([]);
      for (const client of clients) await client.synchronize();
      await network.deliverDuplicates();
      for (const client of clients) await client.synchronize();

      const serverRounds: Round[] = (await callApi(session, 'GET', '/rounds/changes')).items;
      expect(serverRounds).toHaveLength(expectedRounds.length);
      for (const round of serverRounds) {
        expectNothingLost(
          round,
          expectedRounds.find(({ id }) => id === round.id)!,
        );
        for (const client of clients) expect(await client.getRound(round.id)).toEqual(round);
      }
      for (const client of clients) {
        expect(client.getOutbox()).toEqual([]);
        await client.stop();
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT }).finally(network.uninstall);
});
