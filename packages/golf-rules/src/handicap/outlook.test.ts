import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateDifferential } from './differential';
import { calculateHandicapIndex } from './handicapIndex';
import { calculateHandicapOutlook } from './outlook';

const TEE = { rating: 72, slope: 130 };
const OLDEST_IS_BEST = [8, 10, 11, 12, 13, 14, 15, 16, ...Array(12).fill(20)];

describe('calculateHandicapOutlook', () => {
  // Each expected score was computed from the rules, independently of this module.
  it.each([
    {
      differentials: [
        23.2, 20.7, 30.4, 31.1, 23.8, 24.5, 24.2, 19.9, 22.6, 21.3, 23, 26.7, 24.4, 24.1, 19.8,
        20.5, 25.2, 20.9, 20.6, 20.3,
      ],
      expected: 95,
    },
    { differentials: OLDEST_IS_BEST, expected: 80 },
    { differentials: [10, 11, 12, 13, 14, 15, 16, 17, 18, 19], expected: 85 },
    { differentials: [15, 12, 18], expected: 84 },
    { differentials: [12, 12.4, 15, 16, 18], expected: 'any' },
    { differentials: Array(20).fill(58), expected: 101 },
  ])(
    'finds $expected as the highest score that lowers the index',
    ({ differentials, expected }) => {
      expect(calculateHandicapOutlook({ differentials, ...TEE })?.loweringScore).toBe(expected);
    },
  );

  it('gives a score that lowers the index, while one stroke more does not', () => {
    const tenthsList = fc.array(fc.integer({ min: -50, max: 540 }), {
      minLength: 3,
      maxLength: 30,
    });

    fc.assert(
      fc.property(tenthsList, fc.integer({ min: 55, max: 155 }), (tenths, slope) => {
        const differentials = tenths.map((value) => value / 10);
        const calculateNextIndex = (adjustedGross: number) =>
          calculateHandicapIndex([
            ...differentials,
            calculateDifferential({ adjustedGross, rating: 71.7, slope }),
          ]);

        const { loweringScore, handicapIndex } = calculateHandicapOutlook({
          differentials,
          rating: 71.7,
          slope,
        })!;

        fc.pre(typeof loweringScore === 'number');
        expect(calculateNextIndex(Number(loweringScore))).toBeLessThan(handicapIndex);
        expect(calculateNextIndex(Number(loweringScore) + 1)).toBeGreaterThanOrEqual(handicapIndex);
      }),
    );
  });

  it('has no outlook without an index', () => {
    expect(calculateHandicapOutlook({ differentials: [15, 12], ...TEE })).toBeNull();
  });

  it('targets 0.1 under the eighth best differential for the best 8', () => {
    const outlook = calculateHandicapOutlook({ differentials: OLDEST_IS_BEST, ...TEE });

    // floor(15.9 × 130 / 113 + 72)
    expect(outlook?.bestEightScore).toBe(90);
  });

  it('keeps a best-8 score that is exactly an integer', () => {
    const outlook = calculateHandicapOutlook({ differentials: Array(20).fill(22.7), ...TEE });

    expect(outlook?.bestEightScore).toBe(98);
  });

  it('has no best-8 score under 20 differentials', () => {
    const outlook = calculateHandicapOutlook({ differentials: OLDEST_IS_BEST.slice(1), ...TEE });

    expect(outlook?.bestEightScore).toBeNull();
  });

  it('reports how far the index can rise when a counted round drops out', () => {
    const outlook = calculateHandicapOutlook({ differentials: OLDEST_IS_BEST, ...TEE });

    expect(outlook).toMatchObject({ handicapIndex: 12.4, highestIndex: 13.9 });
  });

  it('projects the index of the scores on both sides of the lowering score', () => {
    const outlook = calculateHandicapOutlook({ differentials: [15, 12, 18], ...TEE });

    expect(outlook?.projections.slice(3, 6)).toEqual([
      { adjustedGross: 83, differential: 9.6, handicapIndex: 8.6 },
      { adjustedGross: 84, differential: 10.4, handicapIndex: 9.4 },
      { adjustedGross: 85, differential: 11.3, handicapIndex: 10.3 },
    ]);
  });

  it('pairs the next nine with the unpaired one', () => {
    const nine = { rating: 36, slope: 130 };

    const outlook = calculateHandicapOutlook({
      differentials: [15, 12, 18],
      ...nine,
      unpairedNine: { ...nine, adjustedGross: 44 },
    });

    expect(outlook?.loweringScore).toBe(40);
  });
});
