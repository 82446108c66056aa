import { isNineHoleCourse, type RoundLayout } from './roundSetup';
import { createTeeId, findPlayableTee, getDefaultTee, type TeeIdentity } from './tees';
import type { CourseScorecard } from './types';
import type { NewRoundSetup } from '../round/roundEdits';
import type { HoleSelection, NineName } from '../round/types';

/** A `RoundLayout` by ids, so that it follows corrections of the course. Each field has a default. */
export interface LayoutSelection {
  teeId?: string;
  holesPlayed?: HoleSelection;
  secondNineId?: string;
  secondTeeId?: string;
}

/** The nines among `clubCourses` that can follow `course`. An 18-hole course has none. */
export function listOtherNines(
  course: CourseScorecard,
  clubCourses: readonly CourseScorecard[],
): CourseScorecard[] {
  if (!isNineHoleCourse(course)) return [];
  return clubCourses.filter((other) => other.id !== course.id && isNineHoleCourse(other));
}

/** The default is 18 holes, except on a club's only nine. */
export function resolveLayout(
  course: CourseScorecard,
  clubCourses: readonly CourseScorecard[],
  selection: LayoutSelection,
): RoundLayout {
  const otherNines = listOtherNines(course, clubCourses);
  const isOnlyNine = isNineHoleCourse(course) && otherNines.length === 0;
  const { holesPlayed = isOnlyNine ? '9' : '18', secondNineId = otherNines[0]?.id } = selection;
  const tee = getDefaultTee(course, selection.teeId);
  const secondNine = otherNines.find(({ id }) => id === secondNineId);
  if (holesPlayed !== '18' || !secondNine) return { course, tee, holesPlayed };

  const needsSecondTee = secondNine.tees.length > 0 && !findPlayableTee(secondNine, tee.id);
  const secondTee = needsSecondTee
    ? getDefaultTee(secondNine, selection.secondTeeId ?? tee.id)
    : undefined;
  return { course, tee, holesPlayed, secondNine, secondTee };
}

/** The tee of one nine of a round. `teeName` is "White / Silver" when the two nines differ. */
export function getNineTee(
  { teeId, teeName, gender }: NewRoundSetup,
  nineName: NineName,
): TeeIdentity {
  const [firstName = teeName, secondName] = teeName.split(' / ');
  return nineName === 'back' && secondName
    ? { id: createTeeId(gender, secondName), name: secondName, gender }
    : { id: teeId, name: firstName, gender };
}

/** The selection that `setup` was built from. */
export function getLayoutSelection(setup: NewRoundSetup): LayoutSelection {
  return {
    teeId: setup.teeId,
    holesPlayed: setup.holesPlayed,
    secondNineId: setup.card[9]?.courseId,
    secondTeeId: getNineTee(setup, 'back').id,
  };
}
