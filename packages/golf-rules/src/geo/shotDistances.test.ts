import { describe, expect, it } from 'vitest';

import { calculateShotDistances } from './shotDistances';
import { buildPoint, buildShot } from '../../test';

describe('calculateShotDistances', () => {
  it('measures a shot to the next mark, and leaves the last one without a distance', () => {
    const shots = [buildShot(buildPoint(0, 0)), buildShot(buildPoint(0, 240))];

    expect(calculateShotDistances(shots)).toEqual([240, null]);
  });

  it('prefers where the ball finished to where the next shot was played', () => {
    const shots = [
      buildShot(buildPoint(0, 0), { finish: buildPoint(0, 255) }),
      buildShot(buildPoint(0, 240)),
    ];

    expect(calculateShotDistances(shots)).toEqual([255, null]);
  });
});
