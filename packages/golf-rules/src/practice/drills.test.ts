import { describe, expect, it } from 'vitest';

import { calculatePracticeRate, filterByDrill, listDistinctDrills } from './drills';

const DRILLS = [
  { type: 'putting', drill: 'Gate drill' },
  { type: 'putting', drill: ' gate  DRILL' },
  { type: 'range', drill: 'Gate drill' },
] as const;

describe('drills', () => {
  it('matches names regardless of case and spacing, within one type', () => {
    expect(filterByDrill(DRILLS, DRILLS[0])).toEqual([DRILLS[0], DRILLS[1]]);
  });

  it('lists the first item of each drill', () => {
    expect(listDistinctDrills(DRILLS)).toEqual([DRILLS[0], DRILLS[2]]);
  });

  it('weights the success rate by attempts', () => {
    const rate = calculatePracticeRate([
      { successes: 1, attempts: 1 },
      { successes: 4, attempts: 19 },
    ]);

    expect(rate).toBe(0.25);
  });
});
