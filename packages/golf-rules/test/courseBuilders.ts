import { createBlankTee, createTeeId, type CourseScorecard, type Tee } from '../src';
import { PARS } from './builders';

/** The men's White tee, rated 72.0/130 for 18 holes. */
export function buildTee({ name = 'White', gender = 'men', ...fields }: Partial<Tee> = {}): Tee {
  const identity = { id: createTeeId(gender, name), name, gender };
  return { ...createBlankTee(identity), rating: 72, slope: 130, ...fields };
}

interface CourseOptions extends Partial<CourseScorecard> {
  /** The default stroke index of a hole is its number. */
  strokeIndexes?: number[];
}

/** Par 36 for each nine, with one tee. */
export function buildCourse({
  holeCount = 18,
  strokeIndexes,
  ...fields
}: CourseOptions = {}): CourseScorecard {
  const holes = PARS.slice(0, holeCount ?? 0).map((par, index) => ({
    number: index + 1,
    par,
    strokeIndex: strokeIndexes?.[index] ?? index + 1,
    mappedYards: null,
    greenCenter: null,
  }));
  return {
    id: 'test-course',
    name: 'Heron Creek',
    holeCount,
    tees: [buildTee()],
    holes,
    ...fields,
  };
}
