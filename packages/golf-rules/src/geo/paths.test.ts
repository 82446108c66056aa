import { describe, expect, it } from 'vitest';

import { calculateDistanceYards, METERS_PER_YARD } from './distance';
import { calculateMetersToPath, findPointAlongPath } from './paths';
import { buildPoint } from '../../test';

const DOGLEG = [buildPoint(0, 0), buildPoint(0, 250), buildPoint(150, 250)];

describe('findPointAlongPath', () => {
  it('follows the path around a bend', () => {
    const point = findPointAlongPath(DOGLEG, 300 * METERS_PER_YARD);

    expect(calculateDistanceYards(point, buildPoint(50, 250))).toBe(0);
  });

  it('stops at the end of the path', () => {
    expect(findPointAlongPath(DOGLEG, 5_000)).toEqual(buildPoint(150, 250));
  });
});

describe('calculateMetersToPath', () => {
  it('measures at a right angle to the nearest segment', () => {
    expect(calculateMetersToPath(buildPoint(-100, 120), DOGLEG)).toBeCloseTo(91.44);
  });

  it('measures to the start from behind it', () => {
    expect(calculateMetersToPath(buildPoint(60, -80), DOGLEG)).toBeCloseTo(91.44);
  });

  it('accepts a path that repeats a point', () => {
    const path = [buildPoint(0, 0), ...DOGLEG];

    expect(calculateMetersToPath(buildPoint(-100, 120), path)).toBeCloseTo(91.44);
  });
});
