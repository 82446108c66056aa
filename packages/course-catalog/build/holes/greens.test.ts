import { expect, it } from 'vitest';

import { attachGreens } from './greens';
import { buildCourses, buildHoles, createPoint, createSquare, OAK } from '../../test/builders';
import { measureDistance } from '../geometry/measurements';

const GREEN = [createSquare(0, 300, 12)];
const LINE = [createPoint(0, 0), createPoint(4, 295)];

it('puts the center of a green at its centroid', () => {
  const [hole] = attachGreens([{ tags: {}, line: LINE }], [GREEN]);

  expect(measureDistance(hole.green!.center, createPoint(0, 300))).toBeLessThan(0.1);
});

it('reverses a line that runs from green to tee', () => {
  const [hole] = attachGreens([{ tags: {}, line: LINE.toReversed() }], [GREEN]);

  expect(hole).toMatchObject({ line: LINE, green: { outline: GREEN } });
});

it('gives hole 2 its own green and no par when it starts 15 m from green 1 without a par tag', () => {
  const holes = buildHoles(OAK, { stepMeters: 25, getTags: () => ({ par: undefined }) });

  const { par, greenCenter } = buildCourses(holes)[0].holes[1];

  expect(par).toBeNull();
  expect(measureDistance([greenCenter!.lng, greenCenter!.lat], createPoint(25, -128))).toBeLessThan(
    1,
  );
});

it.each([
  ['starts', [createPoint(20, 300), createPoint(300, 300)]],
  ['ends', [createPoint(300, 300), createPoint(20, 300)]],
])("gives no green to a line that only %s beside another hole's green", (_description, line) => {
  const holes = attachGreens(
    [
      { tags: {}, line: LINE },
      { tags: {}, line },
    ],
    [GREEN],
  );

  expect(holes[1].green).toBeNull();
});

it('ignores a practice green 30 m from the end of a line', () => {
  const [hole] = attachGreens([{ tags: {}, line: LINE }], [[createSquare(46, 295, 12)]]);

  expect(hole.green).toBeNull();
});

it('gives each hole of a double green its own center', () => {
  const lineEnds = [createPoint(-20, 300), createPoint(20, 300)];

  const holes = attachGreens(
    lineEnds.map((end) => ({ tags: {}, line: [createPoint(0, 0), end] })),
    [[createSquare(0, 300, 30)]],
  );

  expect(holes.map((hole) => hole.green!.center)).toEqual(lineEnds);
});
