/**
 * The strokes received on each hole, in the order of `strokeIndexes`. Holes are ranked by stroke
 * index, ties by position, so the result always adds up to `courseHandicap`. A plus handicap
 * (negative) gives strokes back from the easiest hole.
 */
export function allocateStrokes(
  courseHandicap: number,
  strokeIndexes: readonly number[],
): number[] {
  const strokesOnEveryHole = Math.floor(courseHandicap / strokeIndexes.length);
  const extraStrokeCount = courseHandicap - strokesOnEveryHole * strokeIndexes.length;
  const positionsWithExtraStroke = strokeIndexes
    .map((strokeIndex, position) => ({ strokeIndex, position }))
    .sort((a, b) => a.strokeIndex - b.strokeIndex || a.position - b.position)
    .slice(0, extraStrokeCount)
    .map(({ position }) => position);

  return strokeIndexes.map(
    (_, position) => strokesOnEveryHole + (positionsWithExtraStroke.includes(position) ? 1 : 0),
  );
}
