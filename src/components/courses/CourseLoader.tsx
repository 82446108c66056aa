import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';

import { Button, DetailLayout, EmptyState } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGetCourseQuery } from '@/store/courses/courseQueries';

interface CourseLoaderProps {
  courseId: string;
  /** The title of the screen until the course has loaded. */
  title: string;
  children: (course: Course) => ReactElement;
}

/** The loading, error and not-found states of a screen about one course. */
export function CourseLoader({ courseId, title, children }: CourseLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { currentData: course, error, refetch } = useGetCourseQuery(courseId);
  if (course) return children(course);

  return (
    <DetailLayout title={title} query={{ data: course, error, refetch }}>
      {course === null && (
        <EmptyState
          icon="map-search-outline"
          title="This course isn't listed"
          message="It was removed, or another golfer added it for themselves."
        >
          <Button label="Search courses" onPress={() => navigation.popTo('CourseSearch')} />
        </EmptyState>
      )}
    </DetailLayout>
  );
}
