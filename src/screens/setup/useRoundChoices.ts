import type { Course } from '@tap-in/course-catalog';
import {
  findPlayableTee,
  getDefaultTee,
  isNineHoleCourse,
  type HoleSelection,
} from '@tap-in/golf-rules';
import { useState } from 'react';

import { useClubCourses } from '@/components/courses/useClubCourses';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { selectPreferences } from '@/store/account/preferencesSlice';
import type { RoundChoices } from '@/store/courses/startRoundToday';
import { useAppSelector } from '@/store/hooks';

/** What the golfer has changed. It holds ids, so that a correction made meanwhile takes effect. */
interface SetupInput {
  teeId?: string;
  holesPlayed?: HoleSelection;
  secondNineId?: string;
  secondTeeId?: string;
  startingHole?: number;
  countsForHandicap?: boolean;
  /** A course handicap holds only for the number of holes that it was typed for. */
  manualHandicap?: { courseHandicap: number | null; holeCount: number };
}

export interface RoundChoicesState {
  choices: RoundChoices &
    Required<Pick<RoundChoices, 'countsForHandicap' | 'isTrackingPuttsAndFairways'>>;
  /** The club's other nines, which can follow this one. */
  otherNines: Course[];
  updateInput: (changes: SetupInput) => void;
}

export function useRoundChoices(
  course: Course,
  initialTeeId: string | undefined,
): RoundChoicesState {
  const { isTrackingPuttsAndFairways } = useAppSelector(selectPreferences);
  const preferredTeeId = usePreferredTeeId(course);
  const clubCourses = useClubCourses(course);
  const [input, setInput] = useState<SetupInput>({});

  const otherNines = isNineHoleCourse(course) ? clubCourses.filter(isNineHoleCourse) : [];
  const isOnlyNine = isNineHoleCourse(course) && otherNines.length === 0;
  const holesPlayed = input.holesPlayed ?? (isOnlyNine ? 'front' : '18');
  const holeCount = holesPlayed === '18' ? 18 : 9;
  const secondNineId = input.secondNineId ?? otherNines[0]?.id;
  const secondNine =
    holeCount === 18 ? otherNines.find(({ id }) => id === secondNineId) : undefined;
  const tee = getDefaultTee(course, input.teeId ?? initialTeeId ?? preferredTeeId);
  const needsSecondTee =
    secondNine && secondNine.tees.length > 0 && !findPlayableTee(secondNine, tee.id);
  const { manualHandicap } = input;

  return {
    choices: {
      course,
      tee,
      holesPlayed,
      secondNine,
      secondTee: needsSecondTee
        ? getDefaultTee(secondNine, input.secondTeeId ?? tee.id)
        : undefined,
      startingHole: input.startingHole,
      countsForHandicap: input.countsForHandicap ?? true,
      manualCourseHandicap:
        manualHandicap?.holeCount === holeCount ? manualHandicap.courseHandicap : null,
      isTrackingPuttsAndFairways,
    },
    otherNines,
    updateInput: (changes) => setInput((current) => ({ ...current, ...changes })),
  };
}
