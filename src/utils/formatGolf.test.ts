import { formatHandicapIndex, formatRatingAndSlope, formatToPar } from './formatGolf';

describe('formatToPar', () => {
  it.each([
    [3, '+3'],
    [0, 'E'],
    [-2, '−2'],
    [null, '—'],
  ])('writes %s as %s', (toPar, expected) => {
    expect(formatToPar(toPar)).toBe(expected);
  });
});

describe('formatHandicapIndex', () => {
  it.each([
    [10, '10.0'],
    [-1.5, '+1.5'],
    [0, '0.0'],
  ])('writes %d as %s', (handicapIndex, expected) => {
    expect(formatHandicapIndex(handicapIndex)).toBe(expected);
  });
});

describe('formatRatingAndSlope', () => {
  it.each([
    [72, '72.0 / 130'],
    [35.85, '35.85 / 130'],
    [null, 'Not rated'],
  ])('writes rating %s as %s', (rating, expected) => {
    expect(formatRatingAndSlope({ rating, slope: 130 })).toBe(expected);
  });
});
