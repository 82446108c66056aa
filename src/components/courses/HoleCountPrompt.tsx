import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';

import { ChoiceRow, RowGroup } from '@/components/common';
import { saveCourseChange } from '@/store/courses/courseActions';
import { useListCourseChangesQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';

import { HOLE_COUNT_CHOICES } from './formatCourse';

/** Lets the golfer supply, and later change, a hole count that the catalog lacks. */
export function HoleCountPrompt({ course }: { course: Course }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { data: changes = [] } = useListCourseChangesQuery(course.id);
  const correction = changes.find((change) => change.kind === 'course');
  if (course.source === 'custom' || (course.holeCount !== null && !correction)) return null;

  const { name, town, position } = course;
  return (
    <RowGroup>
      <ChoiceRow
        label="Holes on this course"
        placeholder="9 or 18?"
        choices={HOLE_COUNT_CHOICES}
        value={correction?.holeCount ?? null}
        onChange={(holeCount) =>
          dispatch(saveCourseChange(course.id, { kind: 'course', name, town, position, holeCount }))
        }
      />
    </RowGroup>
  );
}
