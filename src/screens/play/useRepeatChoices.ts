import { skipToken } from '@reduxjs/toolkit/query';
import { getLayoutSelection, resolveLayout, type RoundSetup } from '@tap-in/golf-rules';

import { useGetCourseQuery } from '@/store/courses/courseQueries';
import type { RoundChoices } from '@/store/courses/startRoundToday';

/**
 * The choices behind `setup`, applied to the course as it is today. `undefined` while the course
 * loads, and `null` when it is no longer listed.
 */
export function useRepeatChoices(setup: RoundSetup | undefined): RoundChoices | null | undefined {
  const courseQuery = useGetCourseQuery(setup?.card.at(0)?.courseId ?? skipToken);
  const secondNineQuery = useGetCourseQuery(setup?.card.at(-1)?.courseId ?? skipToken);
  const course = courseQuery.currentData;
  const secondNine = secondNineQuery.currentData;

  if (courseQuery.isError || secondNineQuery.isError) return null;
  if (!setup || course === undefined || secondNine === undefined) return undefined;
  if (!course || !secondNine) return null;

  return {
    ...resolveLayout(course, [secondNine], getLayoutSelection(setup)),
    startingHole: setup.startingHole,
    countsForHandicap: setup.countsForHandicap,
    manualCourseHandicap: setup.manualCourseHandicap,
    isTrackingPuttsAndFairways: setup.isTrackingPuttsAndFairways,
  };
}
