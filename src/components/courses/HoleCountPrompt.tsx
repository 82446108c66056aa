import type { Course } from '@tap-in/course-catalog';
import { useState, type ReactElement } from 'react';

import { ChoiceSheet, ListRow, RowGroup } from '@/components/common';
import { saveCourseChange } from '@/store/courses/courseActions';
import { useListCourseChangesQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';

import { HOLE_COUNT_CHOICES } from './formatCourse';

/** Lets the golfer supply, and later change, a hole count that the catalog lacks. */
export function HoleCountPrompt({ course }: { course: Course }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: changes = [] } = useListCourseChangesQuery(course.id);
  const isCorrected = course.source !== 'custom' && changes.some(({ kind }) => kind === 'course');
  if (course.holeCount !== null && !isCorrected) return null;

  const { name, town, position } = course;
  const selectedChoice = HOLE_COUNT_CHOICES.find(({ value }) => value === course.holeCount);
  return (
    <>
      <RowGroup>
        <ListRow
          title="Holes on this course"
          value={selectedChoice?.label ?? '9 or 18?'}
          onPress={() => setIsChoosing(true)}
        />
      </RowGroup>
      {isChoosing && (
        <ChoiceSheet
          label="Holes on this course"
          choices={HOLE_COUNT_CHOICES}
          value={selectedChoice?.value ?? null}
          onChange={(holeCount) =>
            dispatch(
              saveCourseChange(course.id, { kind: 'course', name, town, position, holeCount }),
            )
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
