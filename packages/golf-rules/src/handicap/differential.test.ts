import { describe, expect, it } from 'vitest';

import { calculateDifferential, calculatePairedDifferential } from './differential';

describe('calculateDifferential', () => {
  it.each([
    // Example of a governing body
    { adjustedGross: 94, rating: 72.1, slope: 122, expected: 20.3 },
    // Output of GHIN
    { adjustedGross: 93, rating: 71.4, slope: 125, expected: 19.5 },
    // Output of GHIN
    { adjustedGross: 92, rating: 71.3, slope: 126, expected: 18.6 },
    // Published example: https://www.thirstynightgolf.com/formula.php
    { adjustedGross: 95, rating: 67.3, slope: 111, expected: 28.2 },
    // Computed from the rules: https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/5%201%20Calculation%20of%20a%20Score%20Differential.htm
    { adjustedGross: 98, rating: 72.0, slope: 104, expected: 28.3 },
  ])('is $expected for $adjustedGross on $rating/$slope', ({ expected, ...score }) => {
    expect(calculateDifferential(score)).toBe(expected);
  });

  it('is 11.3 for 85 on 72.0/130 (acceptance check 3)', () => {
    expect(calculateDifferential({ adjustedGross: 85, rating: 72, slope: 130 })).toBe(11.3);
  });

  it('rounds a negative tie upward', () => {
    expect(calculateDifferential({ adjustedGross: 34, rating: 35.55, slope: 113 })).toBe(-1.5);
  });

  it('refuses a slope out of range', () => {
    expect(() => calculateDifferential({ adjustedGross: 85, rating: 72, slope: 190 })).toThrow(
      'slope must be between 55 and 155, received 190',
    );
  });
});

describe('calculatePairedDifferential', () => {
  // Computed from the rules: https://www.usga.org/content/usga/home-page/handicapping/roh/Content/rules/5%201%20Calculation%20of%20a%20Score%20Differential.htm
  it('rounds once, after adding the two nines', () => {
    const differential = calculatePairedDifferential(
      { adjustedGross: 44, rating: 35.3, slope: 121 },
      { adjustedGross: 45, rating: 35, slope: 121 },
    );

    expect(differential).toBe(17.5);
  });
});
