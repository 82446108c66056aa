import { formatCount } from '@/utils/formatNumbers';

/** "a stroke on the 14 hardest holes". For a plus handicap, the strokes given back on the easiest. */
export function describeStrokes(courseHandicap: number, holeCount: number): string {
  if (courseHandicap === 0) return 'no strokes';

  const strokeCount = Math.abs(courseHandicap);
  const strokesPerHole = Math.floor(strokeCount / holeCount);
  const extraHoleCount = strokeCount % holeCount;
  const difficulty = courseHandicap < 0 ? 'easiest' : 'hardest';
  const extraHoles =
    extraHoleCount === 1 ? `the ${difficulty} hole` : `the ${extraHoleCount} ${difficulty} holes`;
  if (strokesPerHole === 0) return `a stroke on ${extraHoles}`;

  const baseStrokes = `${formatCount(strokesPerHole, 'stroke')} a hole`;
  return extraHoleCount === 0
    ? baseStrokes
    : `${baseStrokes}, and ${strokesPerHole + 1} on ${extraHoles}`;
}
