import { describeStrokes } from './describeStrokes';

describe('describeStrokes', () => {
  it.each([
    [0, 18, 'no strokes'],
    [1, 18, 'a stroke on the hardest hole'],
    [14, 18, 'a stroke on the 14 hardest holes'],
    [18, 18, '1 stroke a hole'],
    [11, 9, '1 stroke a hole, and 2 on the 2 hardest holes'],
    [-2, 18, 'a stroke on the 2 easiest holes'],
  ])('describes course handicap %i on %i holes', (courseHandicap, holeCount, expectedText) => {
    expect(describeStrokes(courseHandicap, holeCount)).toBe(expectedText);
  });
});
