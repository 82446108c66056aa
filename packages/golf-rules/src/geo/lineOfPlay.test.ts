import { describe, expect, it } from 'vitest';

import { findLandingPoint, isOnHole } from './lineOfPlay';
import { buildPoint } from '../../test';

const PAR_FIVE = [buildPoint(0, 0), buildPoint(0, 260), buildPoint(40, 450), buildPoint(90, 540)];

describe('findLandingPoint', () => {
  it('aims the drive at the first bend', () => {
    expect(findLandingPoint(buildPoint(0, 0), PAR_FIVE)).toEqual(buildPoint(0, 260));
  });

  it('skips a bend that is less than a full shot away', () => {
    expect(findLandingPoint(buildPoint(0, 220), PAR_FIVE)).toEqual(buildPoint(40, 450));
  });

  it('goes for a green that is in reach', () => {
    expect(findLandingPoint(buildPoint(15, 330), PAR_FIVE)).toBeNull();
  });
});

describe('isOnHole', () => {
  it('includes a drive into the next fairway', () => {
    expect(isOnHole(buildPoint(-80, 220), PAR_FIVE)).toBe(true);
  });

  it('excludes a golfer several holes away', () => {
    expect(isOnHole(buildPoint(-300, 220), PAR_FIVE)).toBe(false);
  });
});
