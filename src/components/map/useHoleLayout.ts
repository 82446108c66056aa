import { useGetCourseGeometryQuery, useGetCourseQuery } from '@/store/courses/courseQueries';

import { buildHoleLayout, type HoleLayout } from './holeLayout';

/** `undefined` while it loads. A course that can't be read gives an unmapped layout. */
export function useHoleLayout(courseId: string, holeNumber: number): HoleLayout | undefined {
  const { currentData: course, isError: hasCourseError } = useGetCourseQuery(courseId);
  const { currentData: geometry, isError: hasGeometryError } = useGetCourseGeometryQuery(courseId);
  if (course === undefined && !hasCourseError) return undefined;
  if (geometry === undefined && !hasGeometryError) return undefined;

  return buildHoleLayout(
    course ?? { id: courseId, position: null, holes: [] },
    geometry ?? null,
    holeNumber,
  );
}
