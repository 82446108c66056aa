import { describe, expect, it } from 'vitest';

import { isGpsWeak, isWithinRange } from './gpsLimits';
import { buildPoint } from '../../test';

describe('isGpsWeak', () => {
  it.each([
    { accuracyMeters: 30, expected: false },
    { accuracyMeters: 30.1, expected: true },
    { accuracyMeters: null, expected: false },
  ])('is $expected at an accuracy of $accuracyMeters m', ({ accuracyMeters, expected }) => {
    expect(isGpsWeak(accuracyMeters)).toBe(expected);
  });
});

describe('isWithinRange', () => {
  it.each([
    { yards: 999, expected: true },
    { yards: 1_000, expected: false },
  ])('is $expected at $yards yards', ({ yards, expected }) => {
    expect(isWithinRange(buildPoint(0, 0), buildPoint(0, yards))).toBe(expected);
  });
});
