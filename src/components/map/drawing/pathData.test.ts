import type { Projection } from '@tap-in/golf-rules';

import { buildPolygonPath } from './pathData';

const IDENTITY_PROJECTION: Projection = {
  projectPoint: ({ lat, lng }) => ({ x: lng, y: lat }),
  unprojectPoint: ({ x, y }) => ({ lat: y, lng: x }),
};

function buildSquare(min: number, max: number) {
  return [
    { lng: min, lat: min },
    { lng: min, lat: max },
    { lng: max, lat: max },
    { lng: max, lat: min },
  ];
}

describe('buildPolygonPath', () => {
  it('winds the green inside a fairway the other way, so that it stays open', () => {
    const path = buildPolygonPath([[buildSquare(0, 90), buildSquare(30, 60)]], IDENTITY_PROJECTION);

    expect(path.match(/Q\d+ \d+/g)).toEqual([
      ...['Q0 0', 'Q0 90', 'Q90 90', 'Q90 0'],
      ...['Q60 30', 'Q60 60', 'Q30 60', 'Q30 30'],
    ]);
  });

  it('gives valid numbers for a ring that repeats a point', () => {
    const path = buildPolygonPath(
      [[[{ lng: 0, lat: 0 }, ...buildSquare(0, 90)]]],
      IDENTITY_PROJECTION,
    );

    expect(path).toMatch(/^M[\d .LQ]+Z$/);
  });
});
