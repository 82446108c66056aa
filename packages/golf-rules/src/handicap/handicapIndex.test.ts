import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateHandicapIndex } from './handicapIndex';

describe('calculateHandicapIndex', () => {
  it.each([
    // Example of a governing body: https://www.randa.org/Rules-of-Handicapping/2019/Rules/Interpretations/Rule-5-Interpretations
    { differentials: [15.3, 15.2, 16.6], expected: 13.2 },
    // Example of a governing body
    {
      differentials: [
        23.2, 20.7, 30.4, 31.1, 23.8, 24.5, 24.2, 19.9, 22.6, 21.3, 23.0, 26.7, 24.4, 24.1, 19.8,
        20.5, 25.2, 20.9, 20.6, 20.3,
      ],
      expected: 20.5,
    },
    // Output of GHIN
    { differentials: [22.6, 14.1, 21.3], expected: 12.1 },
    // Test case of a public library
    {
      differentials: [
        0, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10,
      ],
      expected: 8.8,
    },
    // Test case of a public library
    { differentials: [60, 61, 62, 63, 64], expected: 54.0 },
    // Test case of a public library
    { differentials: [15.0, 16.0], expected: null },
    // Computed from the rules: https://www.usga.org/handicapping/roh/Content/rules/5%202b%20For%2020%20Scores.htm
    {
      differentials: [
        21.5, 21.6, 23.7, 23.7, 24.1, 24.9, 25.6, 25.7, 28.0, 28.0, 28.0, 28.0, 28.0, 28.0, 28.0,
        28.0, 28.0, 28.0, 28.0, 28.0,
      ],
      expected: 23.9,
    },
    // Computed from the rules: https://www.randa.org/Rules-of-Handicapping/2019/Rules/Interpretations/Rule-5-Interpretations
    { differentials: [0.5, 1.2, 3.0], expected: -1.5 },
  ])('is $expected for $differentials', ({ differentials, expected }) => {
    expect(calculateHandicapIndex(differentials)).toBe(expected);
  });

  it('is 10.0 for 15.0, 12.0 and 18.0 (acceptance check 4)', () => {
    expect(calculateHandicapIndex([15, 12, 18])).toBe(10);
  });

  it.each([
    [3, 8],
    [4, 9],
    [5, 10],
    [6, 9.5],
    [7, 10.5],
    [8, 10.5],
    [9, 11],
    [11, 11],
    [12, 11.5],
    [14, 11.5],
    [15, 12],
    [16, 12],
    [17, 12.5],
    [18, 12.5],
    [19, 13],
    [20, 13.5],
  ])('follows the short-record table for %i differentials from 10.0 upward', (count, expected) => {
    const differentials = Array.from({ length: count }, (_, index) => 10 + index);

    expect(calculateHandicapIndex(differentials)).toBe(expected);
  });

  it('ignores a differential older than the last 20', () => {
    expect(calculateHandicapIndex([0, ...Array(20).fill(15)])).toBe(15);
  });

  it('never rises when a differential is lowered', () => {
    const differentialArbitrary = fc.integer({ min: -100, max: 700 }).map((tenths) => tenths / 10);
    const recordArbitrary = fc.array(differentialArbitrary, {
      minLength: 3,
      maxLength: 30,
      size: 'max',
    });

    fc.assert(
      fc.property(recordArbitrary, fc.nat(), fc.nat(30), (differentials, position, reduction) => {
        const index = position % differentials.length;
        const lowered = differentials.with(index, differentials[index]! - reduction);

        expect(calculateHandicapIndex(lowered)).toBeLessThanOrEqual(
          calculateHandicapIndex(differentials)!,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
