import { describe, expect, it } from 'vitest';

import { calculatePuttingByDistance } from './puttingByDistance';
import { buildRound } from '../../test';

const DRILL = { type: 'putting', puttDistanceFt: 3, attempts: 20, successes: 15 } as const;

describe('calculatePuttingByDistance', () => {
  it('gives the make rate, the three-putt rate and the average of a band', () => {
    const scores = [1, 1, 2, 4].map((putts) => ({
      strokes: 6,
      putts,
      firstPuttBand: '0-3' as const,
    }));

    const [band] = calculatePuttingByDistance([buildRound({ scores })], []);

    expect(band).toMatchObject({
      holeCount: 4,
      makeRate: 0.5,
      threePuttRate: 0.25,
      averagePutts: 2,
    });
  });

  it('has no figures from holes that lack the putts or the distance', () => {
    const round = buildRound({
      scores: [
        { strokes: 4, putts: 1 },
        { strokes: 4, firstPuttBand: '0-3' },
      ],
    });

    const [band] = calculatePuttingByDistance([round], []);

    expect(band).toMatchObject({
      holeCount: 0,
      makeRate: null,
      threePuttRate: null,
      averagePutts: null,
    });
  });

  it('keeps practice out of the figures on the course', () => {
    const round = buildRound({ scores: [{ strokes: 5, putts: 2, firstPuttBand: '0-3' }] });

    const [band] = calculatePuttingByDistance([round], [DRILL, { ...DRILL, type: 'shortgame' }]);

    expect(band).toMatchObject({
      holeCount: 1,
      makeRate: 0,
      practice: { attemptCount: 20, successRate: 0.75 },
    });
  });

  it.each([
    [4, '4-6'],
    [10, '7-10'],
    [30, '21-30'],
    [31, '31+'],
  ])('assigns a drill from %i feet to the band %s', (puttDistanceFt, expected) => {
    const bands = calculatePuttingByDistance([], [{ ...DRILL, puttDistanceFt }]);

    expect(bands.filter(({ practice }) => practice.attemptCount > 0)).toMatchObject([
      { band: expected },
    ]);
  });
});
