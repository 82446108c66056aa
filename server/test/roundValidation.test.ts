import { LIMITS, updateSetup } from '@tap-in/golf-rules';
import { buildCard, buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { pushRound } from './actions';
import { buildShot } from './builders';
import { startTestServer } from './testServer';

const { clock, createTestUser } = await startTestServer();
const user = await createTestUser();

const fullHole = {
  strokes: LIMITS.strokes.max,
  note: '風'.repeat(LIMITS.noteLength.max),
  shots: Array.from({ length: LIMITS.shotsPerHole.max }, buildShot),
};

it.each([
  [
    'scores on holes that are no longer on the card',
    updateSetup(
      buildRound({ gross: 90 }),
      { card: buildCard().slice(9), holesPlayed: 'back', rating: 35.85 },
      clock.now(),
    ),
  ],
  ['putts before strokes', buildRound({ scores: [{ putts: 2 }] })],
  ['a picked-up hole', buildRound({ scores: [{ isPickedUp: true }] })],
  [
    'repeated stroke indexes',
    buildRound({ card: buildCard().map((hole) => ({ ...hole, strokeIndex: 1 })) }),
  ],
  [
    'a catalog yardage below the limit for typed ones',
    buildRound({ card: buildCard().map((hole) => ({ ...hole, yards: 8 })) }),
  ],
  [
    'no pars and no rating',
    buildRound({ card: buildCard(Array(18).fill(null)), rating: null, slope: null, gross: 90 }),
  ],
  ['a plus handicap', buildRound({ handicapIndex: -4.5, gross: 68 })],
  ['a past score', buildRound({ pastScoreTotal: 88 })],
  ['every note and shot at its limit', buildRound({ scores: Array(18).fill(fullHole) })],
])('accepts a round with %s unchanged', async (_description, round) => {
  expect(await pushRound(user, round)).toEqual(round);
});

function buildRoundWithHole(values: object) {
  const round = buildRound({ scores: [4] });
  return { ...round, holes: [{ ...round.holes[0], ...values }] };
}

it.each([
  ['holes/0/strokes', buildRoundWithHole({ strokes: 16 })],
  ['putts must be between 0 and 4, received 5', buildRoundWithHole({ putts: 5 })],
  ['setup/slope', buildRound({ slope: 190 })],
  ['rating must be between 45 and 88, received 36', buildRound({ rating: 36 })],
  ['card must have 9 or 18 holes, received 3', buildRound({ card: buildCard([4, 4, 4]) })],
  ['setup/localDate', buildRound({ localDate: '2026-02-30' })],
])('refuses an invalid round with the message "%s"', async (expectedMessage, round) => {
  const response = await user.put(`/rounds/${round.id}`, round);

  expect(response.status).toBe(400);
  expect(response.body).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(expectedMessage),
  });
});

it('refuses a round whose id differs from the path', async () => {
  const response = await user.put(`/rounds/${randomUUID()}`, buildRound());

  expect(response.status).toBe(400);
});

it('accepts a note with NUL and a truncated emoji', async () => {
  const round = buildRound({ sharing: { note: 'Wind\0y \ud83d' } });

  const stored = await pushRound(user, round);

  expect(stored.sharing.note).toBe('Windy \ufffd');
});
