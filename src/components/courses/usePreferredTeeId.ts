import type { CourseScorecard } from '@tap-in/golf-rules';

import { useAppSelector } from '@/store/hooks';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';

/** The tee that the golfer last played at `course`, else the one of their last round anywhere. */
export function usePreferredTeeId(course: Pick<CourseScorecard, 'id'>): string | undefined {
  return useAppSelector((state) => {
    const summaries = selectRoundSummaries(state);
    return (summaries.find(({ courseId }) => courseId === course.id) ?? summaries[0])?.teeId;
  });
}
