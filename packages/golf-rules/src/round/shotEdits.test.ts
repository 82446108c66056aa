import { describe, expect, it } from 'vitest';

import { getHoleScore } from './holeEdits';
import { removeShot, saveShot } from './shotEdits';
import { buildPoint, buildRound, buildShot } from '../../test';

const NOW = Date.UTC(2026, 5, 6, 16);
const DRIVE = buildShot(buildPoint(0, 0));
const APPROACH = buildShot(buildPoint(0, 240), { club: '8 iron' });

describe('saveShot', () => {
  it('appends a new shot', () => {
    const round = buildRound({ scores: [{ shots: [DRIVE] }] });

    const editedRound = saveShot(round, 1, APPROACH, NOW);

    expect(getHoleScore(editedRound, 1).shots).toEqual([DRIVE, APPROACH]);
  });

  it('replaces the shot with the same id at its index', () => {
    const round = buildRound({ scores: [{ shots: [DRIVE, APPROACH] }] });

    const editedRound = saveShot(round, 1, { ...DRIVE, club: '3 wood' }, NOW);

    expect(getHoleScore(editedRound, 1).shots.map(({ club }) => club)).toEqual([
      '3 wood',
      '8 iron',
    ]);
  });

  it('keeps a hole within the 15 shots that the server accepts', () => {
    const shots = Array.from({ length: 15 }, () => buildShot(buildPoint(0, 0)));

    const editedRound = saveShot(buildRound({ scores: [{ shots }] }), 1, APPROACH, NOW);

    expect(getHoleScore(editedRound, 1).shots).toEqual(shots);
  });
});

describe('removeShot', () => {
  it('removes one shot and keeps the score', () => {
    const round = buildRound({ scores: [{ strokes: 4, shots: [DRIVE, APPROACH] }] });

    const editedRound = removeShot(round, 1, DRIVE.id, NOW);

    expect(getHoleScore(editedRound, 1)).toMatchObject({ strokes: 4, shots: [APPROACH] });
  });
});
