import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { Column, QueryStatus, SectionHeader } from '@/components/common';
import { CourseList } from '@/components/courses/CourseList';
import { LocationNotice } from '@/components/courses/LocationNotice';
import { useCoarsePosition } from '@/components/courses/useCoarsePosition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFindNearbyCoursesQuery } from '@/store/courses/courseQueries';

const COURSE_LIMIT = 3;

export function NearbySection(): ReactElement {
  const navigation = useAppNavigation();
  const { position, failure } = useCoarsePosition();
  const query = useFindNearbyCoursesQuery(position ? { position, limit: COURSE_LIMIT } : skipToken);
  const courses = position ? query.data : undefined;

  return (
    <Column gap={courses ? undefined : 'md'}>
      <SectionHeader
        title="Near you"
        action={courses && { label: 'See all', onPress: () => navigation.navigate('CourseSearch') }}
      />
      {failure ? <LocationNotice failure={failure} /> : <QueryStatus query={query} />}
      {courses && (
        <CourseList
          courses={courses}
          origin={position}
          onSelect={({ id }) => navigation.navigate('CourseDetail', { courseId: id })}
        />
      )}
    </Column>
  );
}
