import { describe, expect, it } from 'vitest';

import { calculateGreenDistances, createGreen } from './greenDistances';
import { buildPoint, buildRectangle } from '../../test';

/** 20 yards wide and 40 deep. */
const OUTLINE = buildRectangle({ west: -10, east: 10, south: -20, north: 20 });
const GREEN = { center: buildPoint(0, 0), outline: OUTLINE };

describe('calculateGreenDistances', () => {
  it.each([
    { side: 'the fairway', position: buildPoint(0, -150), front: 130, back: 170 },
    { side: 'the side', position: buildPoint(150, 0), front: 140, back: 160 },
    { side: 'an angle', position: buildPoint(-90, -120), front: 133, back: 167 },
    { side: 'behind', position: buildPoint(0, 150), front: 130, back: 170 },
  ])('takes front and back along the line from $side', ({ position, front, back }) => {
    expect(calculateGreenDistances(position, GREEN)).toEqual({ front, center: 150, back });
  });

  it('spans both lobes when the line leaves and re-enters a green', () => {
    const notch = [buildPoint(10, 5), buildPoint(-5, 5), buildPoint(-5, 12), buildPoint(10, 12)];
    const outline = [...OUTLINE.slice(0, 2), ...notch, ...OUTLINE.slice(2)];

    const distances = calculateGreenDistances(buildPoint(0, -150), { ...GREEN, outline });

    expect(distances).toEqual({ front: 130, center: 150, back: 170 });
  });

  it('has a front of 0 on the green', () => {
    expect(calculateGreenDistances(buildPoint(0, -8), GREEN)).toEqual({
      front: 0,
      center: 8,
      back: 28,
    });
  });

  it('gives numbers at the exact center, where the line has no direction', () => {
    expect(calculateGreenDistances(GREEN.center, GREEN)).toEqual({ front: 0, center: 0, back: 20 });
  });

  it('invents no front or back for a green without an outline', () => {
    const distances = calculateGreenDistances(buildPoint(0, -150), { ...GREEN, outline: null });

    expect(distances).toEqual({ front: null, center: 150, back: null });
  });
});

describe('createGreen', () => {
  it('keeps the mapped outline around a center inside it', () => {
    expect(createGreen(buildPoint(4, 15), OUTLINE).outline).toBe(OUTLINE);
  });

  it('drops the mapped outline when the golfer set the center elsewhere', () => {
    expect(createGreen(buildPoint(0, -40), OUTLINE).outline).toBeNull();
  });
});
