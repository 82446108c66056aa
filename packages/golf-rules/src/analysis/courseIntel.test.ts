import { describe, expect, it } from 'vitest';

import { calculateCourseIntel, listPlayedCourses } from './courseIntel';
import { buildCard, buildRound } from '../../test';

const COURSE_ID = 'test-course';
const card = buildCard(Array(18).fill(4));

describe('calculateCourseIntel', () => {
  it('averages each hole to par, without blank and picked-up holes', () => {
    const rounds = [
      buildRound({ card, scores: [5, null, { isPickedUp: true }] }),
      buildRound({ card, scores: [6, 3] }),
    ];

    const { holes } = calculateCourseIntel(rounds, COURSE_ID);

    expect(holes).toMatchObject([
      { courseHoleNumber: 1, averageToPar: 1.5, scoreCount: 2 },
      { courseHoleNumber: 2, averageToPar: -1, scoreCount: 1 },
    ]);
  });

  it('ranks the three costliest holes, worst first', () => {
    const { costliestHoles } = calculateCourseIntel(
      [buildRound({ card, scores: [5, 7, 4, 8, 6] })],
      COURSE_ID,
    );

    expect(costliestHoles.map((hole) => hole.courseHoleNumber)).toEqual([4, 2, 5]);
  });

  it('lists no hole at or under par as costly', () => {
    const { costliestHoles } = calculateCourseIntel(
      [buildRound({ card, scores: [4, 3] })],
      COURSE_ID,
    );

    expect(costliestHoles).toEqual([]);
  });

  it('splits the strokes lost at two putts, over the holes that have putts', () => {
    const round = buildRound({
      card,
      scores: [{ strokes: 7, putts: 3 }, { strokes: 5, putts: 2 }, 9],
    });

    const { strokesLost } = calculateCourseIntel([round], COURSE_ID);

    expect(strokesLost).toEqual({ teeToGreen: 3, putting: 1, holeCount: 2 });
  });

  it('has no split for rounds with strokes only', () => {
    expect(calculateCourseIntel([buildRound({ gross: 90 })], COURSE_ID).strokesLost).toBeNull();
  });

  it('measures a miss against a fairway hit, once each has three holes', () => {
    const scores = [
      ...[4, 5, 6].map((strokes) => ({ strokes, fairway: 'hit' as const })),
      ...[6, 7, 8].map((strokes) => ({ strokes, fairway: 'left' as const })),
      ...[9, 9].map((strokes) => ({ strokes, fairway: 'right' as const })),
    ];

    const { teeShots } = calculateCourseIntel([buildRound({ card, scores })], COURSE_ID);

    expect(teeShots).toMatchObject([
      { result: 'hit', averageToPar: 1 },
      { result: 'left', cost: 2 },
      { result: 'right', cost: null, holeCount: 2 },
    ]);
  });

  it('ignores the holes of another course', () => {
    expect(calculateCourseIntel([buildRound({ gross: 90 })], 'other-course').holes).toEqual([]);
  });
});

describe('listPlayedCourses', () => {
  it('counts the rounds with a score on each nine of a club, most played first', () => {
    const clubCard = card.map((hole) => ({
      ...hole,
      courseId: hole.number <= 9 ? 'north' : 'south',
    }));
    const rounds = [
      buildRound({ card: clubCard, gross: 90 }),
      buildRound({ card: clubCard, scores: [5] }),
    ];

    expect(listPlayedCourses(rounds)).toMatchObject([
      { courseId: 'north', roundCount: 2 },
      { courseId: 'south', roundCount: 1 },
    ]);
  });

  it('excludes a past score, which has no holes', () => {
    expect(listPlayedCourses([buildRound({ pastScoreTotal: 90 })])).toEqual([]);
  });
});
