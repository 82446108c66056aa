import { skipToken } from '@reduxjs/toolkit/query';
import type { Course, CourseListing } from '@tap-in/course-catalog';

import { useListClubCoursesQuery } from '@/store/courses/courseQueries';

/** The other courses and nines of the club that `course` belongs to. */
export function useClubCourses(course: CourseListing | null | undefined): Course[] {
  const { currentData = [] } = useListClubCoursesQuery(course?.clubId ?? skipToken);
  return currentData.filter(({ id }) => id !== course?.id);
}
