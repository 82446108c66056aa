import type { GeoPoint } from '@tap-in/golf-rules';
import { buildPoint, buildRectangle } from '@tap-in/golf-rules/test';

import { buildHoleLayout, planShot } from './holeLayout';

const TEE = buildPoint(0, 0);
const MAPPED_CENTER = buildPoint(0, 400);
const GEOMETRY = {
  holes: [
    {
      number: 1,
      line: [TEE, MAPPED_CENTER],
      green: [buildRectangle({ west: -10, east: 10, south: 385, north: 415 })],
      fairways: [],
      tees: [],
      bunkers: [],
    },
  ],
  water: [],
  sea: [],
};

function buildLayout(greenCenter: GeoPoint) {
  const holes = [{ number: 1, par: 4, strokeIndex: 1, mappedYards: 400, greenCenter }];
  return buildHoleLayout({ id: 'course', position: null, holes }, GEOMETRY, 1);
}

describe('buildHoleLayout', () => {
  it('keeps the map when the golfer moved the green a short way', () => {
    const layout = buildLayout(buildPoint(30, 400));

    expect(layout.green).toEqual({ center: buildPoint(30, 400), outline: null });
    expect(layout.terrain).not.toBeNull();
  });

  it('drops a mapped hole that ends far from the green that the golfer set', () => {
    expect(buildLayout(buildPoint(300, 100)).terrain).toBeNull();
  });
});

describe('planShot', () => {
  it('plans from a golfer on the hole', () => {
    const plan = planShot(buildLayout(MAPPED_CENTER), buildPoint(20, 240));

    expect(plan).toMatchObject({ origin: buildPoint(20, 240), isFromTee: false });
  });

  it('plans from the tee while the golfer is on another hole', () => {
    const plan = planShot(buildLayout(MAPPED_CENTER), buildPoint(500, 240));

    expect(plan).toMatchObject({ origin: TEE, isFromTee: true });
  });
});
