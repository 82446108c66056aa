import { isPresent } from '@tap-in/golf-rules';
import { groupBy, sortBy, zip } from 'es-toolkit';

import { encodeCourseGeometry } from '../../format/geometryCodec';
import type { CourseGeometry } from '../../format/types';
import { nameClubCourses } from '../names/courseNames';
import type { CatalogCourse, CourseSources, MappedHole } from '../types';
import { selectFigures } from './courseFigures';
import { assignClubIds, createCourseId } from './identity';
import { createTownFinder } from './towns';

function groupByFacility(courses: CourseSources[]): CourseSources[][] {
  // The order from west to east decides the letters of unnamed courses.
  const orderedCourses = sortBy(courses, [({ position }) => position[0]]);
  return Object.values(
    groupBy(
      orderedCourses,
      ({ facility, card, position }) =>
        facility?.id ?? (card ? `${card.clubName}/${card.city}` : position.join()),
    ),
  );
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
