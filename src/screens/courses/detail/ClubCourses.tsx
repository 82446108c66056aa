import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';

import { Column, SectionHeader } from '@/components/common';
import { CourseList } from '@/components/courses/CourseList';
import { useClubCourses } from '@/components/courses/useClubCourses';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ClubCourses({ course }: { course: Course }): ReactElement | null {
  const navigation = useAppNavigation();
  const clubCourses = useClubCourses(course);
  if (clubCourses.length === 0) return null;

  return (
    <Column>
      <SectionHeader title="Also at this club" />
      <CourseList
        courses={clubCourses}
        onSelect={({ id }) => navigation.push('CourseDetail', { courseId: id })}
      />
    </Column>
  );
}
