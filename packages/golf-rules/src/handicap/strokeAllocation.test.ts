import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateSum } from '../arithmetic';
import { allocateStrokes } from './strokeAllocation';

const STROKE_INDEXES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18];

describe('allocateStrokes', () => {
  it.each([
    // Example of a governing body: https://www.usga.org/content/usga/home-page/handicapping/world-handicap-system/world-handicap-system-usga-golf-faqs/faqs---stroke-index-allocation.html
    {
      courseHandicap: 14,
      strokeIndexes: STROKE_INDEXES,
      expected: [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0, 0, 0],
    },
    // Example of a governing body: https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/3%202%20When%20a%20Hole%20is%20not%20Played.htm
    {
      courseHandicap: -3,
      strokeIndexes: STROKE_INDEXES,
      expected: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, -1, -1, -1],
    },
    // Computed from the rules: https://www.randa.org/nl-NL/roh/appendices/appendix-e
    {
      courseHandicap: 19,
      strokeIndexes: STROKE_INDEXES,
      expected: [2, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1],
    },
    // Computed from the rules: https://www.randa.org/nl-NL/roh/appendices/appendix-e
    {
      courseHandicap: 55,
      strokeIndexes: STROKE_INDEXES,
      expected: [4, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3],
    },
    // Computed from the rules: https://www.randa.org/nl-NL/roh/appendices/appendix-e
    {
      courseHandicap: 5,
      strokeIndexes: [6, 2, 10, 8, 4, 16, 12, 18, 14],
      expected: [1, 1, 1, 1, 1, 0, 0, 0, 0],
    },
    // Computed from the rules: https://miamivalleygolf.com/handicaps/course-ratings/stroke-index-allocation-8260.html (reprints Appendix E)
    {
      courseHandicap: -1,
      strokeIndexes: [6, 2, 10, 8, 4, 16, 12, 18, 14],
      expected: [0, 0, 0, 0, 0, 0, 0, -1, 0],
    },
  ])(
    'spreads $courseHandicap over $strokeIndexes.length holes',
    ({ courseHandicap, strokeIndexes, expected }) => {
      expect(allocateStrokes(courseHandicap, strokeIndexes)).toEqual(expected);
    },
  );

  it('gives the stroke to the earlier of two holes with the same stroke index', () => {
    expect(allocateStrokes(1, [5, 2, 2])).toEqual([0, 1, 0]);
  });

  it('always adds up to the course handicap', () => {
    const strokeIndexesArbitrary = fc.array(fc.integer({ min: 1, max: 18 }), {
      minLength: 9,
      maxLength: 18,
    });

    fc.assert(
      fc.property(
        fc.integer({ min: -15, max: 80 }),
        strokeIndexesArbitrary,
        (courseHandicap, strokeIndexes) => {
          expect(calculateSum(allocateStrokes(courseHandicap, strokeIndexes))).toBe(courseHandicap);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
