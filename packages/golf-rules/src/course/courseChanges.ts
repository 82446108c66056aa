import { isPresent, sumIfAllPresent } from '../arithmetic';
import { getPlayableHoleCount } from './holeFigures';
import { findPlayableTee, resolveTee } from './tees';
import type { CourseScorecard, CourseChange, CourseHole, HoleEdit, Tee } from './types';

export type HoleFigureName = 'par' | 'strokeIndex' | 'yards';

export function getCourseEditId(courseId: string, change: CourseChange): string {
  switch (change.kind) {
    case 'course':
      return `${courseId}/course`;
    case 'tee':
      return `${courseId}/tee/${change.teeId}`;
    case 'hole':
      return `${courseId}/hole/${change.holeNumber}/${change.teeId ?? 'all'}`;
    case 'green':
      return `${courseId}/green/${change.holeNumber}`;
  }
}

export function findHoleEdit(
  changes: readonly CourseChange[],
  { teeId, holeNumber }: Pick<HoleEdit, 'teeId' | 'holeNumber'>,
): HoleEdit | undefined {
  return changes
    .filter((change) => change.kind === 'hole')
    .find((change) => change.teeId === teeId && change.holeNumber === holeNumber);
}

function applyHoleChanges(course: CourseScorecard, changes: readonly CourseChange[]): CourseHole[] {
  const greenEdits = changes.filter((change) => change.kind === 'green');
  return Array.from({ length: getPlayableHoleCount(course) }, (_, index) => {
    const number = index + 1;
    const hole = course.holes.find((candidate) => candidate.number === number);
    const holeEdit = findHoleEdit(changes, { teeId: null, holeNumber: number });
    const greenEdit = greenEdits.find(({ holeNumber }) => holeNumber === number);
    return {
      number,
      par: holeEdit?.par ?? hole?.par ?? null,
      strokeIndex: holeEdit?.strokeIndex ?? hole?.strokeIndex ?? null,
      mappedYards: hole?.mappedYards ?? null,
      greenCenter: greenEdit?.center ?? hole?.greenCenter ?? null,
    };
  });
}

/** The listed tees, followed by those that only `changes` refer to. */
function applyTeeChanges(course: CourseScorecard, changes: readonly CourseChange[]): Tee[] {
  const teesById = new Map(course.tees.map((tee) => [tee.id, tee]));
  for (const { kind, teeId: id, ...fields } of changes.filter((change) => change.kind === 'tee')) {
    teesById.set(id, { ...resolveTee(course, { id, ...fields }), ...fields });
  }
  const courseWithAddedTees = { ...course, tees: [...teesById.values()] };
  for (const { teeId } of changes.filter((change) => change.kind === 'hole')) {
    const tee =
      teeId && (findPlayableTee(courseWithAddedTees, teeId) ?? findPlayableTee(course, teeId));
    if (tee) teesById.set(tee.id, tee);
  }
  return [...teesById.values()];
}

function applyTeeHoleChanges(tee: Tee, holes: CourseHole[], changes: readonly CourseChange[]): Tee {
  const edits = holes.map(({ number }) =>
    findHoleEdit(changes, { teeId: tee.id, holeNumber: number }),
  );
  if (!edits.some(isPresent)) return tee;

  const mergeFigures = (name: HoleFigureName, figures: (number | null)[]): (number | null)[] =>
    edits.map((edit, index) => edit?.[name] ?? figures[index] ?? null);
  const holeYards = mergeFigures('yards', tee.holeYards);
  return {
    ...tee,
    holeYards,
    totalYards: sumIfAllPresent(holeYards) ?? tee.totalYards,
    holePars: mergeFigures('par', tee.holePars),
    holeStrokeIndexes: mergeFigures('strokeIndex', tee.holeStrokeIndexes),
  };
}

/** `course` with the golfer's corrections. The result has an entry in `holes` for every playable hole. */
export function applyCourseChanges<Course extends CourseScorecard>(
  course: Course,
  changes: readonly CourseChange[],
): Course {
  const holeCount =
    changes.find((change) => change.kind === 'course')?.holeCount ?? course.holeCount;
  const holes = applyHoleChanges({ ...course, holeCount }, changes);
  const tees = applyTeeChanges(course, changes).map((tee) =>
    applyTeeHoleChanges(tee, holes, changes),
  );
  return { ...course, holeCount, holes, tees };
}
