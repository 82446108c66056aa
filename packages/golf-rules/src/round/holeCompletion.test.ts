import { describe, expect, it } from 'vitest';

import { isHoleComplete } from './holeCompletion';
import { getHoleScore } from './holeEdits';

const BLANK_HOLE = getHoleScore({ holes: [] }, 1);

describe('isHoleComplete', () => {
  it('needs only strokes in a strokes-only round', () => {
    expect(isHoleComplete(BLANK_HOLE, 4, 'strokes')).toBe(false);
    expect(isHoleComplete({ ...BLANK_HOLE, strokes: 5 }, 4, 'strokes')).toBe(true);
  });

  it('waits for the putts', () => {
    const hole = { ...BLANK_HOLE, strokes: 5, fairway: 'hit' as const };

    expect(isHoleComplete(hole, 4, 'puttsAndFairway')).toBe(false);
  });

  it('waits for the fairway except on a par 3', () => {
    const hole = { ...BLANK_HOLE, strokes: 4, putts: 2 };

    expect(isHoleComplete(hole, 4, 'puttsAndFairway')).toBe(false);
    expect(isHoleComplete(hole, 3, 'puttsAndFairway')).toBe(true);
  });

  it('waits for the first-putt distance when that is switched on', () => {
    const hole = { ...BLANK_HOLE, strokes: 3, putts: 2 };

    expect(isHoleComplete(hole, 3, 'firstPutt')).toBe(false);
    expect(isHoleComplete({ ...hole, firstPuttBand: '4-6' }, 3, 'firstPutt')).toBe(true);
  });

  it('needs no first-putt distance after a chip-in', () => {
    expect(isHoleComplete({ ...BLANK_HOLE, strokes: 2, putts: 0 }, 3, 'firstPutt')).toBe(true);
  });

  it('needs nothing more on a picked-up hole', () => {
    expect(isHoleComplete({ ...BLANK_HOLE, isPickedUp: true }, 4, 'firstPutt')).toBe(true);
  });
});
