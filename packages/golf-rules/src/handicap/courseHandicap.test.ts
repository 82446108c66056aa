import { describe, expect, it } from 'vitest';

import { calculateCourseHandicap } from './courseHandicap';

describe('calculateCourseHandicap', () => {
  it.each([
    // Example of a governing body
    { handicapIndex: 20.7, slope: 122, rating: 72.1, par: 73, expected: 21 },
    // Published example: https://github.com/StuartTTS/golf-wwg/commit/ca1e17b
    { handicapIndex: 11.8, slope: 122, rating: 68.3, par: 72, expected: 9 },
    // Test case of a public library
    { handicapIndex: -2.0, slope: 113, rating: 72.0, par: 72, expected: -2 },
    // Computed from the rules: https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/6%201%20Course%20Handicap%20Calculation.htm
    { handicapIndex: 11.3, slope: 102, rating: 70.3, par: 72, expected: 9 },
    // Computed from the rules: https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/6%201%20Course%20Handicap%20Calculation.htm
    { handicapIndex: -2.5, slope: 113, rating: 72.0, par: 72, expected: -2 },
  ])('is $expected for $handicapIndex on $rating/$slope, par $par', ({ expected, ...input }) => {
    expect(calculateCourseHandicap({ ...input, holeCount: 18 })).toBe(expected);
  });

  it.each([
    // Example of a governing body: https://usga.org/handicapping/roh/Content/rules/Committee%20Content/USGA/Local_Guidance_Rule_6.htm
    { handicapIndex: 8.7, slope: 121, rating: 35.3, par: 36, expected: 4 },
    // Test case of a public library
    { handicapIndex: 12.0, slope: 127, rating: 34.6, par: 35, expected: 6 },
  ])('is $expected for $handicapIndex on a nine rated $rating/$slope', ({ expected, ...input }) => {
    expect(calculateCourseHandicap({ ...input, holeCount: 9 })).toBe(expected);
  });

  it('is 12 for 10.0 on 72.0/130, par 72 (acceptance check 5)', () => {
    expect(
      calculateCourseHandicap({
        handicapIndex: 10,
        rating: 72,
        slope: 130,
        par: 72,
        holeCount: 18,
      }),
    ).toBe(12);
  });
});
