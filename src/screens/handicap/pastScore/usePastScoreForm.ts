import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Course } from '@tap-in/course-catalog';
import {
  buildRoundSetup,
  calculatePastScoreRange,
  getLayoutSelection,
  resolveLayout,
  type LayoutSelection,
  type LocalDate,
  type NewRoundSetup,
  type RoundLayout,
  type RoundRating,
} from '@tap-in/golf-rules';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { useClubCourses } from '@/components/courses/useClubCourses';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { selectAccount } from '@/store/account/accountSlice';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import type { RootState } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { getToday } from '@/utils/formatDates';
import { createNumberField } from '@/utils/numberInput';

interface Draft {
  courseId: string | null;
  selection: LayoutSelection;
  localDate: LocalDate;
  /** A stored setup, or one with a typed rating. It overrides the catalog until the layout changes. */
  snapshot: NewRoundSetup | undefined;
}

export interface PastScoreForm {
  control: Control<{ total: string }, unknown, { total: number }>;
  totalText: string;
  /** `null` while `totalText` is invalid. */
  total: number | null;
  localDate: LocalDate;
  isCourseLoading: boolean;
  course: Course | null;
  layout: RoundLayout | null;
  setup: NewRoundSetup | null;
  isDirty: boolean;
  selectCourse: (courseId: string) => void;
  selectLayout: (changes: LayoutSelection) => void;
  setLocalDate: (localDate: LocalDate) => void;
  setRating: (values: RoundRating) => void;
  clearTotal: () => void;
  submitForm: (onValid: (setup: NewRoundSetup) => Promise<void>) => Promise<void>;
}

function createTotalField(setup: NewRoundSetup | null): z.ZodType<number, string> {
  if (!setup) return z.never('Choose the course first.');
  const range = calculatePastScoreRange(setup);
  return createNumberField({
    range,
    message: `Enter ${range.min} to ${range.max} for ${setup.card.length} holes.`,
  });
}

function selectUsualCourseId(state: RootState): string | null {
  return selectRoundSummaries(state)[0]?.courseId ?? selectAccount(state).homeCourseId;
}

/** The form of a new past score, or of the one with `storedSetup`. */
export function usePastScoreForm(storedSetup?: NewRoundSetup): PastScoreForm {
  const usualCourseId = useAppSelector(selectUsualCourseId);
  const [initialDraft] = useState<Draft>(() => ({
    courseId: storedSetup?.courseId ?? usualCourseId,
    selection: storedSetup ? getLayoutSelection(storedSetup) : {},
    localDate: storedSetup?.localDate ?? getToday(),
    snapshot: storedSetup,
  }));
  const [draft, setDraft] = useState(initialDraft);
  const { courseId, selection, localDate } = draft;

  const { currentData: course = null, isFetching } = useGetCourseQuery(courseId ?? skipToken);
  const preferredTeeId = usePreferredTeeId({ id: courseId ?? '' });
  const clubCourses = useClubCourses(course);
  const layout =
    course && resolveLayout(course, clubCourses, { teeId: preferredTeeId, ...selection });
  // The index on the date played is unknown, and the total is already adjusted.
  const setup =
    draft.snapshot ?? (layout && buildRoundSetup({ ...layout, localDate, handicapIndex: null }));

  const totalField = createTotalField(setup);
  const { control, handleSubmit, reset, clearErrors } = useForm({
    resolver: zodResolver(z.object({ total: totalField })),
    defaultValues: { total: String(storedSetup?.pastScoreTotal ?? '') },
  });
  const totalText = useWatch({ control, name: 'total' });
  const { isDirty: isTotalDirty } = useFormState({ control });

  function changeLayout(changes: Partial<Draft>): void {
    setDraft({ ...draft, ...changes, snapshot: undefined });
    clearErrors();
  }

  return {
    control,
    totalText,
    total: totalField.safeParse(totalText).data ?? null,
    localDate,
    isCourseLoading: isFetching && !course,
    course,
    layout,
    setup,
    isDirty: isTotalDirty || draft !== initialDraft,
    selectCourse: (id) => changeLayout({ courseId: id, selection: {} }),
    selectLayout: (changes) => changeLayout({ selection: { ...selection, ...changes } }),
    setLocalDate: (date) => setDraft({ ...draft, localDate: date }),
    setRating: (values) =>
      setDraft({ ...draft, snapshot: setup ? { ...setup, ...values } : undefined }),
    clearTotal: () => reset(),
    submitForm: (onValid) =>
      handleSubmit(async ({ total }) => {
        if (setup) await onValid({ ...setup, localDate, pastScoreTotal: total });
      })(),
  };
}
