import { describe, expect, it } from 'vitest';

import { listHoleCorrections } from './holeCorrections';
import { buildCourse, buildTee } from '../../test';

const FIRST_HOLE = { par: 4, strokeIndex: 1, yards: null };

describe('listHoleCorrections', () => {
  it('is empty for an unchanged card', () => {
    const corrections = listHoleCorrections(buildCourse(), buildTee(), {
      holes: [FIRST_HOLE],
      isForTeeOnly: false,
    });

    expect(corrections).toEqual([]);
  });

  it('assigns par to the course and yards to the tee', () => {
    const holes = [{ ...FIRST_HOLE, par: 5, yards: 480 }];

    const corrections = listHoleCorrections(buildCourse(), buildTee(), {
      holes,
      isForTeeOnly: false,
    });

    expect(corrections).toEqual([
      { teeId: null, holeNumber: 1, par: 5 },
      { teeId: 'men-white', holeNumber: 1, yards: 480 },
    ]);
  });

  it('assigns par to the tee with isForTeeOnly', () => {
    const holes = [{ ...FIRST_HOLE, par: 5 }];

    const corrections = listHoleCorrections(buildCourse(), buildTee(), {
      holes,
      isForTeeOnly: true,
    });

    expect(corrections).toEqual([{ teeId: 'men-white', holeNumber: 1, par: 5 }]);
  });

  it("removes the tee's override when the course's figure changes", () => {
    const tee = buildTee({ holePars: [5] });

    const corrections = listHoleCorrections(buildCourse(), tee, {
      holes: [{ ...FIRST_HOLE, par: 3 }],
      isForTeeOnly: false,
    });

    expect(corrections).toContainEqual({ teeId: 'men-white', holeNumber: 1, par: null });
  });

  it("removes only the tee's override when its figure is cleared", () => {
    const tee = buildTee({ holePars: [5] });

    const corrections = listHoleCorrections(buildCourse(), tee, {
      holes: [{ ...FIRST_HOLE, par: null }],
      isForTeeOnly: false,
    });

    expect(corrections).toEqual([{ teeId: 'men-white', holeNumber: 1, par: null }]);
  });

  it("removes the course's correction when a figure without an override is cleared", () => {
    const holes = [{ ...FIRST_HOLE, par: null }];

    const corrections = listHoleCorrections(buildCourse(), buildTee(), {
      holes,
      isForTeeOnly: true,
    });

    expect(corrections).toEqual([{ teeId: null, holeNumber: 1, par: null }]);
  });
});
