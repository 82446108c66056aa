import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { containsPoint, measureDistanceToLine } from './measurements';
import { buildSea } from './sea';
import { decodeCourseGeometry } from '../../format/geometryCodec';
import {
  buildArea,
  buildCourses,
  buildFacility,
  buildHoles,
  createPoint,
  createSquare,
  OAK,
} from '../../test/builders';

// Hole 1 runs from (0, 0) to (0, 347), and hole 2 from (60, 347) to (60, −128).
const HOLES = buildHoles(OAK);

it('assigns each tee, fairway and bunker to its hole', () => {
  const [course] = buildCourses([
    ...HOLES,
    buildArea({ golf: 'fairway' }, createSquare(0, 220, 20)),
    buildArea({ golf: 'bunker' }, createSquare(35, 347, 4)),
    buildArea({ golf: 'tee' }, createSquare(60, 345, 4)),
  ]);

  const [first, second] = decodeCourseGeometry(course.encodedGeometry!).holes;

  expect([first.fairways.length, first.bunkers.length, first.tees.length]).toEqual([1, 1, 0]);
  expect([second.fairways.length, second.bunkers.length, second.tees.length]).toEqual([0, 0, 1]);
});

it('imports every part of a multipolygon fairway and boundary', () => {
  const fairway = {
    ...buildArea({ golf: 'fairway' }),
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[createSquare(0, 180, 20)], [createSquare(0, 260, 20)]],
    },
  };
  const facility = {
    ...buildFacility('Maple Golf Club'),
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[createSquare(-4000, 0, 100)], [createSquare(0, 0, 900)]],
    },
  };

  const [course] = buildCourses([...HOLES, fairway, facility]);

  expect(course.name).toBe('Maple Golf Club');
  expect(decodeCourseGeometry(course.encodedGeometry!).holes[0].fairways).toHaveLength(2);
});

it('keeps both a fairway and the green that is its inner ring', () => {
  const [course] = buildCourses([
    ...HOLES,
    buildArea({ golf: 'fairway' }, createSquare(0, 340, 28), createSquare(0, 347, 10)),
  ]);

  const [hole] = decodeCourseGeometry(course.encodedGeometry!).holes;

  expect(hole.fairways[0]).toHaveLength(2);
  expect(hole.green).toHaveLength(1);
});

it('keeps the outline of a green within 0.4 m of the source', () => {
  const ring = range(61).map((step) =>
    createPoint(
      14 * Math.cos(((step % 60) * Math.PI) / 30),
      347 + 11 * Math.sin(((step % 60) * Math.PI) / 30),
    ),
  );
  const [course] = buildCourses(HOLES.with(1, buildArea({ golf: 'green' }, ring)));

  const [outline] = decodeCourseGeometry(course.encodedGeometry!).holes[0].green!;

  const closedOutline = [...outline, outline[0]].map(({ lat, lng }) => [lng, lat]);
  expect(
    Math.max(...ring.map((point) => measureDistanceToLine(point, closedOutline))),
  ).toBeLessThan(0.4);
});

it('includes only the water beside the holes', () => {
  const [course] = buildCourses([
    ...HOLES,
    buildArea({ natural: 'water' }, createSquare(-60, 200, 30)),
    buildArea({ natural: 'water' }, createSquare(-600, 200, 30)),
  ]);

  expect(decodeCourseGeometry(course.encodedGeometry!).water).toHaveLength(1);
});

describe('buildSea', () => {
  const southwardCoast = [
    [createPoint(-100, 900), createPoint(-120, 20)],
    [createPoint(-120, 0), createPoint(-100, -900)],
  ];

  it.each([
    ['beside the coast', -130, 100, true],
    ['1.4 km offshore and past the end of the coastline', -1400, 1400, true],
    ['beside the extension of the coastline', -110, 1400, true],
    ['inland of that extension', -70, 1400, false],
    ['inland', -105, 100, false],
  ])('closes a coastline with a gap: a point %s', (_description, east, north, isSea) => {
    const [sea] = buildSea(southwardCoast, [createPoint(0, 0)]);

    expect(containsPoint(sea, createPoint(east, north))).toBe(isSea);
  });

  it('excludes an island', () => {
    const [sea] = buildSea([...southwardCoast, createSquare(-500, 0, 50)], [createPoint(0, 0)]);

    expect(containsPoint(sea, createPoint(-500, 0))).toBe(false);
  });

  it('returns no sea for an inland course', () => {
    expect(buildSea(southwardCoast, [createPoint(2000, 0)])).toEqual([]);
  });

  it('returns no sea that would cover a green', () => {
    expect(buildSea(southwardCoast, [createPoint(-300, 0)])).toEqual([]);
  });
});
