import { describe, expect, it } from 'vitest';

import { applyCourseChanges } from './courseChanges';
import { listCardHoles } from './holeFigures';
import { findPlayableTee } from './tees';
import type { HoleEdit, TeeEdit } from './types';
import { buildCourse, buildTee } from '../../test';

const HOLE_EDIT: HoleEdit = {
  kind: 'hole',
  teeId: null,
  holeNumber: 1,
  par: null,
  strokeIndex: null,
  yards: null,
};
const TEE_EDIT: TeeEdit = {
  kind: 'tee',
  teeId: 'men-white',
  name: 'White',
  gender: 'men',
  rating: 70.1,
  slope: 121,
  ratedHoleCount: 18,
};
const whiteTee = buildTee({ holeYards: Array(18).fill(300), totalYards: 5400 });

describe('applyCourseChanges', () => {
  it('changes only the corrected figure of a hole', () => {
    const course = applyCourseChanges(buildCourse(), [{ ...HOLE_EDIT, par: 5 }]);

    expect(course.holes[0]).toMatchObject({ par: 5, strokeIndex: 1 });
  });

  it("keeps a tee's par from the other tees", () => {
    const catalogCourse = buildCourse({ tees: [whiteTee, buildTee({ name: 'Red' })] });

    const course = applyCourseChanges(catalogCourse, [{ ...HOLE_EDIT, teeId: 'men-red', par: 5 }]);

    expect(course.tees.map((tee) => listCardHoles(course, tee)[0]!.par)).toEqual([4, 5]);
  });

  it('recalculates the total after a yardage correction', () => {
    const course = applyCourseChanges(buildCourse({ tees: [whiteTee] }), [
      { ...HOLE_EDIT, teeId: 'men-white', yards: 350 },
    ]);

    expect(course.tees[0]!.totalYards).toBe(5450);
  });

  it('keeps the yardage of a tee whose rating is corrected', () => {
    const course = applyCourseChanges(buildCourse({ tees: [whiteTee] }), [TEE_EDIT]);

    expect(course.tees).toEqual([{ ...whiteTee, rating: 70.1, slope: 121 }]);
  });

  it("adds a women's rating with the yardage of the men's tee", () => {
    const change: TeeEdit = { ...TEE_EDIT, teeId: 'women-white', gender: 'women' };

    const course = applyCourseChanges(buildCourse({ tees: [whiteTee] }), [change]);

    expect(findPlayableTee(course, 'women-white')).toMatchObject({
      rating: 70.1,
      totalYards: 5400,
    });
    expect(findPlayableTee(course, 'men-white')).toEqual(whiteTee);
  });

  it('remembers par and yardage on a course without tees or holes', () => {
    const course = applyCourseChanges(buildCourse({ holeCount: null, tees: [] }), [
      { ...HOLE_EDIT, holeNumber: 12, par: 3 },
      { ...HOLE_EDIT, holeNumber: 12, teeId: 'men-standard', yards: 155 },
    ]);

    expect(listCardHoles(course, course.tees[0]!)[11]).toMatchObject({ par: 3, yards: 155 });
  });

  it('sets the position of a green', () => {
    const center = { lat: 36.5, lng: -121.9 };

    const course = applyCourseChanges(buildCourse(), [{ kind: 'green', holeNumber: 2, center }]);

    expect(course.holes[1]!.greenCenter).toEqual(center);
  });

  it('sets the hole count of a catalog course and keeps its name', () => {
    const course = applyCourseChanges(buildCourse({ holeCount: null }), [
      { kind: 'course', name: 'Former name', town: '', position: null, holeCount: 9 },
    ]);

    expect(course).toMatchObject({ name: 'Heron Creek', holeCount: 9 });
    expect(course.holes).toHaveLength(9);
  });
});
