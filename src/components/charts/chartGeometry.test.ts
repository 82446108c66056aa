import { averagePoints, calculateDomain, type Point } from './chartGeometry';

describe('calculateDomain', () => {
  it('spans negative and positive values', () => {
    expect(calculateDomain([3, -2, 1], 2)).toEqual([-2, 3]);
  });

  it('centers a single value in the minimum span', () => {
    expect(calculateDomain([85], 6)).toEqual([82, 88]);
  });
});

describe('averagePoints', () => {
  const points = [10, 20, 30, 40, 80].map((y, x): Point => [x, y]);

  it('keeps a series that has fewer points than buckets', () => {
    expect(averagePoints(points, 20)).toEqual(points);
  });

  it('puts every point in exactly one bucket', () => {
    expect(averagePoints(points, 2)).toEqual([
      [0.5, 15],
      [3, 50],
    ]);
  });
});
