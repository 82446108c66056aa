import { skipToken } from '@reduxjs/toolkit/query';
import type { RoundLayout, RoundSetup } from '@tap-in/golf-rules';

import { useGetCourseQuery } from '@/store/courses/courseQueries';

/** The holes that a group plays. Each player adds their own tee. */
export type CourseLayout = Omit<RoundLayout, 'tee'>;

/** The layout behind a card. `null` while it loads, and for a course that this phone doesn't have. */
export function useCourseLayout({
  courseId,
  holesPlayed,
  card,
}: Pick<RoundSetup, 'courseId' | 'holesPlayed' | 'card'>): CourseLayout | null {
  const course = useGetCourseQuery(courseId).currentData;
  const secondNine = useGetCourseQuery(card.at(-1)?.courseId ?? skipToken).currentData;
  return course && secondNine ? { course, secondNine, holesPlayed } : null;
}
