import { skipToken } from '@reduxjs/toolkit/query';
import {
  getLayoutSelection,
  resolveLayout,
  type RoundLayout,
  type RoundSetup,
} from '@tap-in/golf-rules';

import { useGetCourseQuery } from '@/store/courses/courseQueries';

/**
 * The layout behind `setup`, applied to the course as it is today. `undefined` while the course
 * loads, and `null` when it is no longer listed.
 */
export function useRoundLayout(setup: RoundSetup | undefined): RoundLayout | null | undefined {
  const courseQuery = useGetCourseQuery(setup?.card.at(0)?.courseId ?? skipToken);
  const secondNineQuery = useGetCourseQuery(setup?.card.at(-1)?.courseId ?? skipToken);
  const course = courseQuery.currentData;
  const secondNine = secondNineQuery.currentData;

  if (courseQuery.isError || secondNineQuery.isError) return null;
  if (!setup || course === undefined || secondNine === undefined) return undefined;
  if (!course || !secondNine) return null;

  return resolveLayout(course, [secondNine], getLayoutSelection(setup));
}
