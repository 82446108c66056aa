import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { selectAccount } from '@/store/account/accountSlice';
import { saveHomeCourse } from '@/store/courses/courseActions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export function HomeCourseButton({ course }: { course: Course }): ReactElement {
  const dispatch = useAppDispatch();
  const isHomeCourse = useAppSelector(selectAccount).homeCourseId === course.id;
  return (
    <IconButton
      icon={isHomeCourse ? 'home' : 'home-outline'}
      label={isHomeCourse ? 'Remove as home course' : 'Set as home course'}
      color={isHomeCourse ? 'gold' : undefined}
      isOverlay
      onPress={() => dispatch(saveHomeCourse(isHomeCourse ? null : course.id))}
    />
  );
}
