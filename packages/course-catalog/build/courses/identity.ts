import { createHash } from 'node:crypto';

import { findConnectedGroups } from '../collections';
import { indexByPosition } from '../geometry/spatialIndex';
import { areNamesEquivalent, listDistinctiveWords } from '../names/nameMatching';
import { parseCourseName } from '../names/nameParsing';
import type { CourseSources } from '../types';

const MAX_CLUB_SPAN_METERS = 6000;

interface NamedCourse extends CourseSources {
  id: string;
  name: string;
}

/**
 * Derives the id from the most durable source record. The card comes first, so that a course keeps
 * its id when map data is fetched later. Position only separates one facility's unnamed courses.
 */
export function createCourseId(
  { card, facility, routing, position }: CourseSources,
  isOnlyCourse: boolean,
): string {
  const location = `${position.map((degrees) => degrees.toFixed(3)).join()}/${routing?.numberOffset}/${routing?.holeCount}/${routing?.label}`;
  const key = card?.id ?? (facility && isOnlyCourse ? facility.id : location);
  return `c_${createHash('sha256').update(key).digest('hex').slice(0, 10)}`;
}

function listClubNames({ facility, card }: NamedCourse): string[] {
  return [facility && parseCourseName(facility.name), card].flatMap((name) => name?.clubName ?? []);
}

/** True for "TPC Scottsdale Champions Course" and "Merion (East)", but not "Salem Golf Course". */
function namesCourseOfClub({ name, card }: NamedCourse): boolean {
  return (
    Boolean(card?.designation ?? parseCourseName(name).designation) ||
    /(?<!Golf) Course$/.test(name)
  );
}

function getNameStem({ name }: NamedCourse): string {
  return listDistinctiveWords(name).slice(0, 2).join(' ');
}

function shareClub(course: NamedCourse, other: NamedCourse): boolean {
  if (course.facility !== null && course.facility === other.facility) return true;
  if (![course, other].some(namesCourseOfClub)) return false;
  return (
    ([course, other].every(namesCourseOfClub) && getNameStem(course) === getNameStem(other)) ||
    listClubNames(course).some((name) =>
      listClubNames(other).some((otherName) => areNamesEquivalent(name, otherName)),
    )
  );
}

/** Returns, by course id, the club id of every course that shares a facility or a club name with another. */
export function assignClubIds(courses: NamedCourse[]): Map<string, string> {
  const searchCourses = indexByPosition(courses);
  const clubs = findConnectedGroups(courses, (course) =>
    searchCourses(course.position, MAX_CLUB_SPAN_METERS).filter((other) =>
      shareClub(course, other),
    ),
  );
  return new Map(
    clubs
      .filter((club) => club.length > 1)
      .flatMap((club) => {
        const [firstId = ''] = club.map(({ id }) => id).sort();
        return club.map((course) => [course.id, firstId.replace('c_', 'club_')]);
      }),
  );
}
