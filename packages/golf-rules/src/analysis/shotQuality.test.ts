import { describe, expect, it } from 'vitest';

import { analyzeShots } from './shotQuality';
import { buildPoint, buildRound, buildShot } from '../../test';

const TEE = buildPoint(0, 0);

describe('analyzeShots', () => {
  it('tallies the rated shots by club, longest club first', () => {
    const shots = [
      buildShot(TEE, { club: '7 iron', quality: 'ok' }),
      buildShot(TEE, { club: 'Driver', quality: 'good' }),
      buildShot(TEE, { club: 'Driver', quality: 'poor' }),
      buildShot(TEE, { club: 'PW' }),
    ];

    const { clubQualities } = analyzeShots([buildRound({ scores: [{ shots }] })]);

    expect(clubQualities).toEqual([
      { club: 'Driver', tally: { good: 1, ok: 0, poor: 1 } },
      { club: '7 iron', tally: { good: 0, ok: 1, poor: 0 } },
    ]);
  });

  it('lists the rounds with rated shots, oldest first', () => {
    const rounds = [
      buildRound({
        localDate: '2026-06-03',
        scores: [{ shots: [buildShot(TEE, { quality: 'good' })] }],
      }),
      buildRound({ localDate: '2026-06-02', gross: 90 }),
      buildRound({
        localDate: '2026-06-01',
        scores: [{ shots: [buildShot(TEE, { quality: 'poor' })] }],
      }),
    ];

    expect(analyzeShots(rounds).history).toMatchObject([
      { localDate: '2026-06-01', tally: { poor: 1 } },
      { localDate: '2026-06-03', tally: { good: 1 } },
    ]);
  });

  it('gives the median distance of a club, and its 10th to 90th percentile', () => {
    const shots = [160, 140, 150].map((yards) =>
      buildShot(TEE, { club: '7 iron', finish: buildPoint(0, yards) }),
    );

    const { clubDistances } = analyzeShots([buildRound({ scores: [{ shots }] })]);

    expect(clubDistances).toEqual([
      { club: '7 iron', shotCount: 3, typicalYards: 150, shortYards: 142, longYards: 158 },
    ]);
  });

  it('counts neither a poor nor an unmeasured shot toward the three that a distance needs', () => {
    const shots = [
      buildShot(TEE, { club: '7 iron', finish: buildPoint(0, 150) }),
      buildShot(TEE, { club: '7 iron', finish: buildPoint(0, 145) }),
      buildShot(TEE, { club: '7 iron', finish: buildPoint(0, 30), quality: 'poor' }),
      buildShot(TEE, { club: '7 iron' }),
    ];

    expect(analyzeShots([buildRound({ scores: [{ shots }] })]).clubDistances).toEqual([]);
  });

  it('gives the putter no distance', () => {
    const shots = [5, 6, 7].map((yards) =>
      buildShot(TEE, { club: 'Putter', finish: buildPoint(0, yards) }),
    );

    expect(analyzeShots([buildRound({ scores: [{ shots }] })]).clubDistances).toEqual([]);
  });
});
