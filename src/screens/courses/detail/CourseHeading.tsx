import type { Course } from '@tap-in/course-catalog';
import { calculateTotalPar, listCardHoles, type Tee } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Badge, Column, Row, Text } from '@/components/common';
import { formatCourseDetails } from '@/components/courses/formatCourse';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

export function CourseHeading({ course, tee }: { course: Course; tee: Tee }): ReactElement {
  const isHomeCourse = useAppSelector(selectAccount).homeCourseId === course.id;
  const par = calculateTotalPar(listCardHoles(course, tee));

  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="title">
          {course.name}
        </Text>
        <Text color="onSurfaceVariant">
          {joinDetails(formatCourseDetails(course), par !== null && `Par ${par}`)}
        </Text>
      </Column>
      <Row gap="sm" isWrapping aria-live="polite">
        {isHomeCourse && <Badge icon="home" tone="warning" label="Home course" />}
        {course.isVerified && <Badge icon="check-decagram" label="Verified card" />}
        {course.source === 'custom' && <Badge icon="account-edit" label="Added by you" />}
        {course.mappedHoleCount > 0 ? (
          <Badge
            icon="map-outline"
            label={`${formatCount(course.mappedHoleCount, 'hole')} mapped`}
          />
        ) : (
          <Badge icon="map-outline" tone="neutral" label="No hole maps" />
        )}
      </Row>
    </Column>
  );
}
