import { skipToken } from '@reduxjs/toolkit/query';
import type { CourseListing } from '@tap-in/course-catalog';
import { useDebounce } from 'use-debounce';

import type { QueryState } from '@/components/common';
import { useFindNearbyCoursesQuery, useSearchCoursesQuery } from '@/store/courses/courseQueries';

import { useCoarsePosition, type CoarsePosition } from './useCoarsePosition';

const DEBOUNCE_DELAY_MS = 120;

export const COURSE_SEARCH_LABEL = 'Search courses or towns';

interface CourseSearch extends CoarsePosition {
  hasSearchText: boolean;
  query: QueryState & { data?: CourseListing[] };
}

/** The matches of `searchText`. While it is blank: the nearest courses, or none without a position. */
export function useCourseSearch(searchText: string, limit: number): CourseSearch {
  const { position, failure } = useCoarsePosition();
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_DELAY_MS);
  const hasSearchText = debouncedText !== '';
  const isListingNearby = !hasSearchText && position !== null;
  const nearbyQuery = useFindNearbyCoursesQuery(isListingNearby ? { position, limit } : skipToken);
  const textQuery = useSearchCoursesQuery({ query: debouncedText, near: position, limit });

  const { data, error, isFetching, refetch } = isListingNearby ? nearbyQuery : textQuery;
  // The previous matches stay while the next ones load, but an empty result would read as "no match".
  const isStaleEmptyResult = isFetching && data?.length === 0;
  return {
    position,
    failure,
    hasSearchText,
    query: { data: error || isStaleEmptyResult ? undefined : data, error, refetch },
  };
}
