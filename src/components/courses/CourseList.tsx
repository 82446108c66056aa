import type { CourseListing } from '@tap-in/course-catalog';
import type { GeoPoint } from '@tap-in/golf-rules';
import { Fragment, type ReactElement } from 'react';

import { Column, Divider } from '@/components/common';

import { CourseRow } from './CourseRow';

interface CourseListProps {
  courses: readonly CourseListing[];
  origin?: GeoPoint | null;
  onSelect: (course: CourseListing) => void;
}

/** A short list that is not virtualized. */
export function CourseList({ courses, origin, onSelect }: CourseListProps): ReactElement {
  return (
    <Column>
      {courses.map((course, index) => (
        <Fragment key={course.id}>
          {index > 0 && <Divider />}
          <CourseRow course={course} origin={origin} onPress={() => onSelect(course)} />
        </Fragment>
      ))}
    </Column>
  );
}
