import { createSelector } from '@reduxjs/toolkit';
import type { CourseListing } from '@tap-in/course-catalog';
import { isPresent } from '@tap-in/golf-rules';

import { selectAccount } from '@/store/account/accountSlice';
import { useListGolferCoursesQuery } from '@/store/courses/courseQueries';
import { useAppSelector } from '@/store/hooks';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';

const PLAYED_COURSE_LIMIT = 20;

const selectGolferCourseIds = createSelector(
  selectAccount,
  selectRoundSummaries,
  ({ homeCourseId }, summaries) => {
    const courseIds = [homeCourseId, ...summaries.map(({ courseId }) => courseId)];
    return [...new Set(courseIds.filter(isPresent))].slice(0, PLAYED_COURSE_LIMIT);
  },
);

/** The home course, the courses last played and the custom courses. `undefined` while they load. */
export function useGolferCourses(): CourseListing[] | undefined {
  return useListGolferCoursesQuery(useAppSelector(selectGolferCourseIds)).data;
}
