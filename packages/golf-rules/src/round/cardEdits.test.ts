import { describe, expect, it } from 'vitest';

import {
  findCompleteNine,
  truncateToCompleteNine,
  updateHolePar,
  updateRoundTee,
} from './cardEdits';
import { summarizeRound } from './summary';
import { buildCard, buildCourse, buildRound, buildStrokes, buildTee, PARS } from '../../test';
import { createBlankTee } from '../course/tees';

const BLANK_NINE = Array<null>(9).fill(null);
const NOW = Date.UTC(2026, 5, 6, 18);

describe('findCompleteNine', () => {
  it('finds the back nine of a round that started on hole 10', () => {
    const round = buildRound({ startingHole: 10, scores: [...BLANK_NINE, ...PARS.slice(9)] });

    expect(findCompleteNine(round)?.name).toBe('back');
  });

  it('finds none in nine scored holes that span the turn', () => {
    expect(findCompleteNine(buildRound({ scores: [null, ...PARS.slice(1, 10)] }))).toBeNull();
  });

  it('finds none on a full card', () => {
    expect(findCompleteNine(buildRound({ scores: PARS }))).toBeNull();
  });
});

describe('truncateToCompleteNine', () => {
  it('rates the nine at half the rating and leaves out the holes after it', () => {
    const scores = [...buildStrokes(45, PARS.slice(0, 9)), 7, 7];
    const round = buildRound({ rating: 62.5, slope: 114, scores });

    const summary = summarizeRound(truncateToCompleteNine(round, null, NOW));

    expect(summary).toMatchObject({
      holesPlayed: 'front',
      gross: 45,
      differential: 13.6,
      exclusionReason: null,
    });
  });

  it('makes nine holes of a nine-hole course that was set up twice around', () => {
    const card = buildCard().map((hole, index) => ({ ...hole, courseHoleNumber: (index % 9) + 1 }));
    const round = buildRound({ card, scores: PARS.slice(0, 9) });

    expect(truncateToCompleteNine(round, null, NOW).setup.holesPlayed).toBe('9');
  });

  it('rates a second nine from the tee that was played on it', () => {
    const secondNine = buildCourse({
      holeCount: 9,
      tees: [buildTee({ name: 'Silver', rating: 68 })],
    });
    const round = buildRound({
      teeName: 'White / Silver',
      scores: [...BLANK_NINE, ...PARS.slice(9)],
    });

    const { setup } = truncateToCompleteNine(round, secondNine, NOW);

    expect(setup).toMatchObject({ teeId: 'men-silver', teeName: 'Silver', rating: 34 });
  });

  it('halves a typed course handicap', () => {
    const round = buildRound({ manualCourseHandicap: 17, scores: PARS.slice(0, 9) });

    expect(truncateToCompleteNine(round, null, NOW).setup.manualCourseHandicap).toBe(9);
  });

  it('keeps the current hole on the card', () => {
    const round = buildRound({ currentHole: 11, scores: PARS.slice(0, 10) });

    expect(truncateToCompleteNine(round, null, NOW).progress.currentHole).toBe(1);
  });

  it('gives one of two different nines its own name, rating and slope', () => {
    const tee = createBlankTee({ id: 'men-white', name: 'White', gender: 'men' });
    const secondNine = {
      id: 'south',
      name: 'Silver Lakes (South)',
      holeCount: 9,
      holes: [],
      tees: [{ ...tee, rating: 34.1, slope: 118, ratedHoleCount: 9 as const }],
    };
    const round = buildRound({
      card: buildCard().map((hole) => (hole.number > 9 ? { ...hole, courseId: 'south' } : hole)),
      scores: [...BLANK_NINE, ...PARS.slice(9)],
    });

    const { setup } = truncateToCompleteNine(round, secondNine, NOW);

    expect(setup).toMatchObject({
      courseId: 'south',
      courseName: 'Silver Lakes (South)',
      rating: 34.1,
      slope: 118,
    });
  });
});

describe('updateHolePar', () => {
  it('sets both card holes of a nine that is played twice', () => {
    const card = buildCard([...BLANK_NINE, ...BLANK_NINE]).map((hole, index) => ({
      ...hole,
      courseHoleNumber: (index % 9) + 1,
    }));

    const { setup } = updateHolePar(buildRound({ card }), 2, 5, NOW);

    expect(setup.card.filter(({ par }) => par === 5).map(({ number }) => number)).toEqual([2, 11]);
  });

  it('rejects a par out of range', () => {
    expect(() => updateHolePar(buildRound(), 1, 7, NOW)).toThrow(
      'par must be between 3 and 6, received 7',
    );
  });
});

describe('updateRoundTee', () => {
  const tee = buildTee({ name: 'Blue', rating: 74, slope: 113 });

  it('rates the same scores from the new tee', () => {
    const round = updateRoundTee(
      buildRound({ gross: 85 }),
      { course: buildCourse(), tee, holesPlayed: '18' },
      NOW,
    );

    expect(summarizeRound(round)).toMatchObject({ teeName: 'Blue', gross: 85, differential: 11 });
  });

  it('keeps the scores of a nine that was played as holes 10 to 18', () => {
    const nine = buildRound({ card: buildCard().slice(9), gross: 45 });

    const round = updateRoundTee(
      nine,
      { course: buildCourse({ holeCount: 9 }), tee, holesPlayed: '9' },
      NOW,
    );

    expect(summarizeRound(round)).toMatchObject({ gross: 45, differential: 8 });
  });
});
