import { describe, expect, it } from 'vitest';

import { calculateHoleMemory } from './holeMemory';
import { buildCard, buildPoint, buildRound, buildShot } from '../../test';

const TEE = buildPoint(0, 0);

const FIRST_HOLE = { courseId: 'test-course', courseHoleNumber: 1 };

describe('calculateHoleMemory', () => {
  it('gives the scores newest first, with the best and the average', () => {
    const rounds = [6, 4, 5].map((strokes) => buildRound({ scores: [strokes, 9] }));

    const memory = calculateHoleMemory(rounds, FIRST_HOLE);

    expect(memory.results.map(({ strokes }) => strokes)).toEqual([6, 4, 5]);
    expect(memory).toMatchObject({ bestStrokes: 4, averageStrokes: 5 });
  });

  it('lists a picked-up hole, but excludes it from the best and the average', () => {
    const rounds = [buildRound({ scores: [{ isPickedUp: true }] }), buildRound({ scores: [5] })];

    const memory = calculateHoleMemory(rounds, FIRST_HOLE);

    expect(memory).toMatchObject({
      results: [{ isPickedUp: true }, { strokes: 5 }],
      bestStrokes: 5,
      averageStrokes: 5,
    });
  });

  it('keeps the latest note and shots when the last round has none', () => {
    const rounds = [
      buildRound({ scores: [5] }),
      buildRound({
        scores: [{ strokes: 4, note: 'Aim left', shots: [buildShot(TEE, { club: '3 wood' })] }],
      }),
      buildRound({
        scores: [{ strokes: 7, note: 'Aim right', shots: [buildShot(TEE, { club: 'Driver' })] }],
      }),
    ];

    const memory = calculateHoleMemory(rounds, FIRST_HOLE);

    expect(memory).toMatchObject({
      lastWithNote: { note: 'Aim left' },
      lastWithShots: { shots: [{ club: '3 wood' }] },
    });
  });

  it('finds the physical hole when it was played in the second nine', () => {
    const card = buildCard().map((hole, index) => ({
      ...hole,
      courseId: index < 9 ? 'north' : 'south',
      courseHoleNumber: (index % 9) + 1,
    }));
    const round = buildRound({ card, scores: [...Array(9).fill(4), 7] });

    const memory = calculateHoleMemory([round], { courseId: 'south', courseHoleNumber: 1 });

    expect(memory.results).toMatchObject([{ strokes: 7 }]);
  });

  it('has no figures for a hole that was left blank', () => {
    const memory = calculateHoleMemory([buildRound({ scores: [null, 5] })], FIRST_HOLE);

    expect(memory).toMatchObject({ results: [], bestStrokes: null, averageStrokes: null });
  });
});
