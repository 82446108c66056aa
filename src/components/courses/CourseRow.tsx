import type { CourseListing } from '@tap-in/course-catalog';
import type { GeoPoint } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/common';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/formatText';

import { formatCourseDetails, formatDistanceMiles } from './formatCourse';

interface CourseRowProps {
  course: CourseListing;
  /** The golfer's position. With it the row shows the distance to the course. */
  origin?: GeoPoint | null;
  onPress: () => void;
}

export function CourseRow({ course, origin, onPress }: CourseRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <CourseThumbnail courseId={course.id} />
      <Column flex={1}>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {course.name}
          </Text>
          {course.isVerified && (
            <Icon name="check-decagram" size={17} color="primary" label="Verified" />
          )}
        </Row>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {joinDetails(formatCourseDetails(course), course.source === 'custom' && 'Added by you')}
        </Text>
      </Column>
      {origin && course.position ? (
        <Text variant="caption" color="onSurfaceVariant">
          {formatDistanceMiles(origin, course.position)}
        </Text>
      ) : (
        <Icon name="chevron-right" color="onSurfaceVariant" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  name: { flexShrink: 1 },
});
