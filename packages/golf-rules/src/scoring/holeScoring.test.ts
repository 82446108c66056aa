import { describe, expect, it } from 'vitest';

import { classifyScore, isGreenInRegulation } from './holeScoring';

describe('isGreenInRegulation', () => {
  it('is true on a par 4 with 4 strokes and 2 putts (acceptance check 2)', () => {
    expect(isGreenInRegulation({ par: 4, strokes: 4, putts: 2 })).toBe(true);
  });

  it('is false on a par 4 with 5 strokes and 2 putts (acceptance check 2)', () => {
    expect(isGreenInRegulation({ par: 4, strokes: 5, putts: 2 })).toBe(false);
  });

  it('is blank without putts', () => {
    expect(isGreenInRegulation({ par: 4, strokes: 4, putts: null })).toBeNull();
  });
});

describe('classifyScore', () => {
  it.each([
    [2, 'eagle'],
    [3, 'eagle'],
    [4, 'birdie'],
    [5, 'par'],
    [6, 'bogey'],
    [7, 'double'],
    [8, 'triple'],
    [12, 'triple'],
  ])('classifies %i on a par 5 as %s', (strokes, expected) => {
    expect(classifyScore(strokes, 5)).toBe(expected);
  });
});
