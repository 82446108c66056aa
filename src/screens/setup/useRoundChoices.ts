import type { Course } from '@tap-in/course-catalog';
import { resolveLayout, type LayoutSelection } from '@tap-in/golf-rules';
import { useState } from 'react';

import { useClubCourses } from '@/components/courses/useClubCourses';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { selectPreferences } from '@/store/account/preferencesSlice';
import type { RoundChoices } from '@/store/courses/startRoundToday';
import { useAppSelector } from '@/store/hooks';

/** What the golfer has changed. */
interface SetupInput extends LayoutSelection {
  startingHole?: number;
  countsForHandicap?: boolean;
  /** A course handicap holds only for the number of holes that it was typed for. */
  manualHandicap?: { courseHandicap: number | null; holeCount: number };
}

export interface RoundChoicesState {
  choices: RoundChoices &
    Required<Pick<RoundChoices, 'countsForHandicap' | 'isTrackingPuttsAndFairways'>>;
  updateInput: (changes: SetupInput) => void;
}

export function useRoundChoices(
  course: Course,
  initialSelection: LayoutSelection,
): RoundChoicesState {
  const { isTrackingPuttsAndFairways } = useAppSelector(selectPreferences);
  const preferredTeeId = usePreferredTeeId(course);
  const clubCourses = useClubCourses(course);
  const [input, setInput] = useState<SetupInput>(initialSelection);

  const { teeId = preferredTeeId, startingHole, countsForHandicap = true, manualHandicap } = input;
  const layout = resolveLayout(course, clubCourses, { ...input, teeId });
  const holeCount = layout.holesPlayed === '18' ? 18 : 9;

  return {
    choices: {
      ...layout,
      startingHole,
      countsForHandicap,
      manualCourseHandicap:
        manualHandicap?.holeCount === holeCount ? manualHandicap.courseHandicap : null,
      isTrackingPuttsAndFairways,
    },
    updateInput: (changes) => setInput((current) => ({ ...current, ...changes })),
  };
}
