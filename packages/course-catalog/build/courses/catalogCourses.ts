import { isPresent } from '@tap-in/golf-rules';
import { sortBy, zip } from 'es-toolkit';

import { selectFigures } from './courseFigures';
import { assignClubIds, createCourseId } from './identity';
import { encodeCourseGeometry } from '../../format/geometryCodec';
import type { CourseGeometry } from '../../format/types';
import { findConnectedGroups } from '../collections';
import { createTownFinder } from './towns';
import { measureDistance } from '../geometry/measurements';
import { nameClubCourses } from '../names/courseNames';
import { MAX_SIBLING_METERS } from '../routing/routings';
import type { CatalogCourse, CourseSources, MappedHole } from '../types';

/** Courses without a facility are grouped by their card's club name, or by having no card. */
function groupByFacility(courses: CourseSources[]): CourseSources[][] {
  const groups = findConnectedGroups(courses, (course) =>
    courses.filter(
      ({ facility, card, position }) =>
        facility === course.facility &&
        (facility !== null ||
          (card?.clubName === course.card?.clubName &&
            measureDistance(position, course.position) <= MAX_SIBLING_METERS)),
    ),
  );
  // The order from west to east decides the letters of unnamed courses.
  return groups.map((group) => sortBy(group, [({ position }) => position[0]]));
}

/** Gives each distinct course of `state` its id, name, town, club, figures and geometry. */
export function createCatalogCourses(
  state: string,
  distinctCourses: CourseSources[],
  buildGeometry: (holes: MappedHole[]) => CourseGeometry,
): CatalogCourse[] {
  const listTowns = createTownFinder(state);
  const courses = groupByFacility(distinctCourses).flatMap((group) => {
    const [town, ...otherTowns] = listTowns(group);
    return zip(group, nameClubCourses(group, `Course near ${town}`)).map(([course, name]) => ({
      ...course,
      ...selectFigures(course, group.length === 1),
      id: createCourseId(course, group.length === 1),
      name,
      town: `${town}, ${state}`,
      aliases: [course.facility?.name, course.card?.name, ...otherTowns].filter(isPresent),
    }));
  });
  const clubIds = assignClubIds(courses);
  return courses.map(({ facility, card, routing, mappedHoles, ...course }) => ({
    ...course,
    isVerified: card?.isVerified ?? false,
    clubId: clubIds.get(course.id) ?? null,
    encodedGeometry: mappedHoles.some(({ green }) => green)
      ? encodeCourseGeometry(buildGeometry(mappedHoles))
      : null,
  }));
}
