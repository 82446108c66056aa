import { describe, expect, it } from 'vitest';

import { buildRoundSetup, type RoundSetupOptions } from './roundSetup';
import { getDefaultTee } from './tees';
import { buildCourse, buildRound, buildTee } from '../../test';
import { summarizeRound } from '../round/summary';
import { calculateScorecard } from '../scoring/scorecard';

const DEFAULTS: RoundSetupOptions = {
  course: buildCourse(),
  tee: buildTee(),
  holesPlayed: '18',
  handicapIndex: null,
  localDate: '2026-06-06',
};

describe('buildRoundSetup on 18 holes', () => {
  it("keeps the tee's rating and slope", () => {
    const setup = buildRoundSetup({ ...DEFAULTS, tee: buildTee({ rating: 71.7, slope: 135 }) });

    expect(setup).toMatchObject({ rating: 71.7, slope: 135, startingHole: 1 });
  });

  it('numbers the back nine from 10, with half the rating', () => {
    const setup = buildRoundSetup({
      ...DEFAULTS,
      tee: buildTee({ rating: 71.7 }),
      holesPlayed: 'back',
    });

    expect(setup.card.map((hole) => hole.number)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18]);
    expect(setup).toMatchObject({ rating: 35.85, slope: 130, startingHole: 10 });
  });

  it('replaces a starting hole that is not on the card', () => {
    const setup = buildRoundSetup({ ...DEFAULTS, holesPlayed: 'front', startingHole: 14 });

    expect(setup.startingHole).toBe(1);
  });

  it('gives 45 on a nine of a 62.5/114 tee the differential 13.6', () => {
    const tee = buildTee({ rating: 62.5, slope: 114 });

    const setup = buildRoundSetup({ ...DEFAULTS, tee, holesPlayed: 'front' });

    expect(summarizeRound(buildRound({ ...setup, gross: 45 })).differential).toBe(13.6);
  });

  it('gives a stroke at stroke index 3 from White and none at 11 from Red, at course handicap 8', () => {
    const redStrokeIndexes = [1, 2, 11, 4, 5, 6, 7, 8, 9, 10, 3];
    const tees = [buildTee(), buildTee({ name: 'Red', holeStrokeIndexes: redStrokeIndexes })];

    const setups = tees.map((tee) =>
      buildRoundSetup({ ...DEFAULTS, tee, manualCourseHandicap: 8 }),
    );

    const thirdHoles = setups.map((setup) => calculateScorecard({ setup, holes: [] }).holes[2]!);
    expect(thirdHoles.map((hole) => hole.strokesReceived)).toEqual([1, 0]);
  });

  it('ignores a typed course handicap once there is an index', () => {
    const setup = buildRoundSetup({ ...DEFAULTS, handicapIndex: 10, manualCourseHandicap: 25 });

    expect(setup.manualCourseHandicap).toBeNull();
  });

  it('is unrated when the tee has a rating without a slope', () => {
    const setup = buildRoundSetup({ ...DEFAULTS, tee: buildTee({ slope: null }) });

    expect(setup).toMatchObject({ rating: null, slope: null });
  });
});

describe('buildRoundSetup on a nine-hole course', () => {
  const tee = buildTee({ rating: 36, slope: 113, ratedHoleCount: 9 });
  const course = buildCourse({
    id: 'north',
    name: 'Silver Lakes (North)',
    holeCount: 9,
    tees: [tee],
    strokeIndexes: [4, 1, 9, 2, 8, 3, 7, 5, 6],
  });
  const southNine = buildCourse({ id: 'south', name: 'Silver Lakes (South)', holeCount: 9 });

  it('gives index 20.0 on 36.0/113 a course handicap of 10, and gross 43 a net 33', () => {
    const setup = buildRoundSetup({
      ...DEFAULTS,
      course,
      tee,
      holesPlayed: 'front',
      handicapIndex: 20,
    });

    expect(summarizeRound(buildRound({ ...setup, gross: 43 }))).toMatchObject({
      courseHandicap: 10,
      net: 33,
    });
  });

  it('doubles the rating when played twice', () => {
    const setup = buildRoundSetup({ ...DEFAULTS, course, tee });

    expect(setup).toMatchObject({ rating: 72, slope: 113, courseName: 'Silver Lakes (North)' });
    expect(setup.card[9]).toMatchObject({ number: 10, courseId: 'north', courseHoleNumber: 1 });
  });

  it('has odd stroke indexes on the first nine and even ones on the second', () => {
    const setup = buildRoundSetup({ ...DEFAULTS, course, tee });

    const strokeIndexes = setup.card.map((hole) => hole.strokeIndex);
    expect(strokeIndexes.slice(0, 9)).toEqual([7, 1, 17, 3, 15, 5, 13, 9, 11]);
    expect(strokeIndexes.slice(9)).toEqual([8, 2, 18, 4, 16, 6, 14, 10, 12]);
  });

  it('adds the ratings and averages the slopes of two nines', () => {
    const secondNine = { ...southNine, tees: [buildTee({ rating: 70.3, slope: 124 })] };

    const setup = buildRoundSetup({ ...DEFAULTS, course, tee, secondNine });

    expect(setup).toMatchObject({
      rating: 71.15,
      slope: 119,
      courseName: 'Silver Lakes (North / South)',
    });
    expect(setup.card[17]).toMatchObject({ number: 18, courseId: 'south', courseHoleNumber: 9 });
  });

  it('is unrated when the second nine lacks the tee', () => {
    const setup = buildRoundSetup({
      ...DEFAULTS,
      course,
      tee,
      secondNine: { ...southNine, tees: [] },
    });

    expect(setup).toMatchObject({ rating: null, slope: null, teeName: 'White' });
  });

  it('ignores secondTee when the second nine has the same tee', () => {
    const secondTee = buildTee({ name: 'Silver', rating: 68 });
    const secondNine = { ...southNine, tees: [tee, secondTee] };

    const setup = buildRoundSetup({ ...DEFAULTS, course, tee, secondNine, secondTee });

    expect(setup).toMatchObject({ rating: 72, teeName: 'White' });
  });

  it("never applies the men's rating of secondTee to a women's round", () => {
    const secondTee = buildTee({ name: 'Silver' });
    const secondNine = { ...southNine, tees: [secondTee] };

    const setup = buildRoundSetup({
      ...DEFAULTS,
      course,
      tee: buildTee({ gender: 'women' }),
      secondNine,
      secondTee,
    });

    expect(setup.rating).toBeNull();
  });

  it('takes a different tee on the second nine', () => {
    const secondTee = buildTee({ name: 'Silver', rating: 68, slope: 121 });
    const secondNine = { ...southNine, tees: [secondTee] };

    const setup = buildRoundSetup({ ...DEFAULTS, course, tee, secondNine, secondTee });

    expect(setup).toMatchObject({ rating: 70, slope: 117, teeName: 'White / Silver' });
  });
});

describe('buildRoundSetup on incomplete data', () => {
  it('gives 18 holes with unknown par on a course without tees, card or hole count', () => {
    const course = buildCourse({ holeCount: null, tees: [] });

    const setup = buildRoundSetup({ ...DEFAULTS, course, tee: getDefaultTee(course) });

    expect(setup.card.map((hole) => hole.par)).toEqual(Array(18).fill(null));
    expect(setup).toMatchObject({ teeName: 'Standard', rating: null });
  });

  it('continues from the first hole after the last of a six-hole course', () => {
    const setup = buildRoundSetup({
      ...DEFAULTS,
      course: buildCourse({ holeCount: 6 }),
      holesPlayed: 'front',
    });

    expect(setup.card.map((hole) => hole.courseHoleNumber)).toEqual([1, 2, 3, 4, 5, 6, 1, 2, 3]);
  });
});
