import { describe, expect, it } from 'vitest';

import { calculateTeeYards } from './holeFigures';
import { buildCourse, buildTee } from '../../test';

const holes = buildCourse().holes.map((hole) => ({ ...hole, mappedYards: 350 }));

describe('calculateTeeYards', () => {
  it('adds the mapped lengths when no tee has a yardage', () => {
    expect(calculateTeeYards(buildCourse({ holes }), buildTee())).toBe(6300);
  });

  it('is unknown for a tee without yardage when another tee has one', () => {
    const course = buildCourse({ holes, tees: [buildTee({ holeYards: Array(18).fill(340) })] });

    expect(calculateTeeYards(course, buildTee({ name: 'Junior' }))).toBeNull();
  });
});
