import { orderBy } from 'es-toolkit';

import { CLUB_RADIUS_METERS } from '../cards/duplicateCards';
import { measureDistance } from '../geometry/measurements';
import { removeNearbyDuplicates } from '../geometry/spatialIndex';
import { areNamesEquivalent, haveSameClubType } from '../names/nameMatching';
import type { CatalogCourse } from '../types';

/** The centers of two separate clubs are further apart than this. */
const MIN_CLUB_SEPARATION_METERS = 380;

function repeatsCourse(course: CatalogCourse, other: CatalogCourse): boolean {
  if (course.isVerified || course.encodedGeometry !== null) return false;
  if (course.name === other.name) return true;
  if (course.clubId !== null) return false;
  return (
    measureDistance(course.position, other.position) <= MIN_CLUB_SEPARATION_METERS ||
    (areNamesEquivalent(course.name, other.name) && haveSameClubType(course.name, other.name))
  );
}

/** Removes the unmapped courses that repeat another, as on both sides of a state line. */
export function removeDuplicateCourses(courses: CatalogCourse[]): CatalogCourse[] {
  const rankedCourses = orderBy(
    courses,
    [
      (course) => course.encodedGeometry !== null,
      'isVerified',
      (course) => course.tees.length,
      (course) => course.holes.length,
    ],
    ['desc'],
  );
  return removeNearbyDuplicates(rankedCourses, CLUB_RADIUS_METERS, repeatsCourse);
}
