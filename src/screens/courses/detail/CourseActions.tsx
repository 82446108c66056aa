import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account/accountSlice';
import { saveHomeCourse } from '@/store/courses/courseActions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function CourseActions({ course }: { course: Course }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isHomeCourse = useAppSelector(selectAccount).homeCourseId === course.id;

  return (
    <>
      {course.source === 'custom' && (
        <IconButton
          icon="pencil-outline"
          label="Edit course"
          isOverlay
          onPress={() => navigation.navigate('CourseForm', { courseId: course.id })}
        />
      )}
      <IconButton
        icon={isHomeCourse ? 'home' : 'home-outline'}
        label={isHomeCourse ? 'Remove as home course' : 'Set as home course'}
        color={isHomeCourse ? 'gold' : undefined}
        isOverlay
        onPress={() => dispatch(saveHomeCourse(isHomeCourse ? null : course.id))}
      />
    </>
  );
}
