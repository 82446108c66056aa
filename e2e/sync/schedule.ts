import { finishRound, getHoleScore, updateHoleScore, updateProgress } from '@tap-in/golf-rules';
import fc from 'fast-check';

import { FAULTS, type installFaultyNetwork } from './faultyNetwork';
import type { SyncClient } from './SyncClient';

const ACTION_WEIGHTS = {
  score: 10,
  sync: 9,
  start: 2,
  restart: 2,
  deliverDuplicates: 2,
  finish: 1,
  delete: 1,
};
type Action = keyof typeof ACTION_WEIGHTS;

/** Few holes, so that the two clients often edit the same one. */
export const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as Action),
    })),
  ),
  clientIndex: fc.constantFrom(0, 1),
  roundIndex: fc.nat(2),
  holeNumber: fc.integer({ min: 1, max: 2 }),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the golfer did to one round, and so what it must hold in the end. */
export interface ExpectedRound {
  id: string;
  status: 'active' | 'finished' | 'deleted';
  /** Each edit has a unique note. An edit stays a candidate until a client that shows it overwrites it. */
  candidateNotesByHole: Map<number, string[]>;
}

async function scoreHole(
  client: SyncClient,
  expected: ExpectedRound,
  holeNumber: number,
  note: string,
) {
  const overwrittenNote = getHoleScore((await client.getRound(expected.id))!, holeNumber).note;
  await client.editRound(expected.id, (round, now) =>
    updateHoleScore(round, holeNumber, { strokes: 5, note }, now),
  );

  const candidateNotes = expected.candidateNotesByHole.get(holeNumber) ?? [];
  expected.candidateNotesByHole.set(holeNumber, [
    ...candidateNotes.filter((candidate) => candidate !== overwrittenNote),
    note,
  ]);
}

export async function runSchedule(
  steps: Step[],
  clients: SyncClient[],
  network: ReturnType<typeof installFaultyNetwork>,
) {
  const expectedRounds: ExpectedRound[] = [];

  async function runStep(
    { action, clientIndex, roundIndex, holeNumber, faults }: Step,
    stepIndex: number,
  ) {
    const client = clients[clientIndex]!;
    if (action === 'restart') return client.restart();
    if (action === 'deliverDuplicates') return network.deliverDuplicates();
    if (action === 'sync') {
      network.setFaults(faults);
      return client.synchronize();
    }
    if (action === 'start' || expectedRounds.length === 0) {
      return expectedRounds.push({
        id: await client.startRound(),
        status: 'active',
        candidateNotesByHole: new Map(),
      });
    }

    const expected = expectedRounds[roundIndex % expectedRounds.length]!;
    const shownRound = await client.getRound(expected.id);
    if (!shownRound || shownRound.progress.status === 'deleted') return;
    if (action === 'score') return scoreHole(client, expected, holeNumber, `step ${stepIndex}`);
    if (action === 'finish') {
      if (expected.status === 'active') expected.status = 'finished';
      return client.editRound(expected.id, finishRound);
    }
    expected.status = 'deleted';
    return client.editRound(expected.id, (round, now) =>
      updateProgress(round, { status: 'deleted' }, now),
    );
  }

  for (const [stepIndex, step] of steps.entries()) await runStep(step, stepIndex);
  return expectedRounds;
}
