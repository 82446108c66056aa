import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Column, SectionHeader } from '@/components/common';
import { CourseRow } from '@/components/courses/CourseRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account/accountSlice';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import { useAppSelector } from '@/store/hooks';

export function HomeCourseSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { homeCourseId } = useAppSelector(selectAccount);
  const { currentData: course } = useGetCourseQuery(homeCourseId ?? skipToken);
  if (!course) return null;

  return (
    <Column>
      <SectionHeader title="Home course" />
      <CourseRow
        course={course}
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      />
    </Column>
  );
}
