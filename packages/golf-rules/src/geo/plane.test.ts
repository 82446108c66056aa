import { describe, expect, it } from 'vitest';

import { calculateDistanceMeters } from './distance';
import { calculateBearing, createProjection, createProjectionToward } from './plane';
import { buildPoint } from '../../test';

const ANCHORAGE_TEE = { lat: 61.15, lng: -149.8 };
const ANCHORAGE_GREEN = { lat: 61.153, lng: -149.808 };

describe('calculateBearing', () => {
  it.each([
    { east: 0, north: 100, expected: 0 },
    { east: 100, north: 0, expected: 90 },
    { east: -100, north: -100, expected: 225 },
  ])('is $expected degrees toward $east east and $north north', ({ east, north, expected }) => {
    expect(calculateBearing(buildPoint(0, 0), buildPoint(east, north))).toBeCloseTo(expected);
  });
});

describe('projections', () => {
  it('puts the target straight ahead at its great-circle distance, even in Alaska', () => {
    const { x, y } = createProjectionToward(ANCHORAGE_TEE, ANCHORAGE_GREEN).projectPoint(
      ANCHORAGE_GREEN,
    );

    expect(x).toBeCloseTo(0);
    expect(y).toBeCloseTo(calculateDistanceMeters(ANCHORAGE_TEE, ANCHORAGE_GREEN), 1);
  });

  it('puts south on the right of a golfer who faces east', () => {
    const { x } = createProjection(buildPoint(0, 0), 90).projectPoint(buildPoint(0, -100));

    expect(x).toBeCloseTo(91.44);
  });

  it('unprojects a point to where it came from', () => {
    const { projectPoint, unprojectPoint } = createProjection(ANCHORAGE_TEE, 137);

    const { lat, lng } = unprojectPoint(projectPoint(ANCHORAGE_GREEN));

    expect(lat).toBeCloseTo(ANCHORAGE_GREEN.lat, 9);
    expect(lng).toBeCloseTo(ANCHORAGE_GREEN.lng, 9);
  });
});
