import type { CourseIntel, PlayedCourse } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ChoiceSheet, Icon, ListRow } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import {
  useGetCourseGeometryQuery,
  useListGolferCoursesQuery,
} from '@/store/courses/courseQueries';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

import { useHoleColors } from './useHoleColors';

interface IntelCourseCardProps {
  course: PlayedCourse;
  courses: PlayedCourse[];
  intel: CourseIntel;
  onSelect: (courseId: string) => void;
}

/** The choice of course, above its routing with each hole colored by its cost. */
export function IntelCourseCard({
  course,
  courses,
  intel,
  onSelect,
}: IntelCourseCardProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { getHoleColor } = useHoleColors(intel);
  const listings = useListGolferCoursesQuery(courses.map(({ courseId }) => courseId)).data;
  const isMapped = useGetCourseGeometryQuery(course.courseId).currentData !== null;
  const hasChoice = courses.length > 1;

  function getCourseName({ courseId, courseName }: PlayedCourse): string {
    return listings?.find(({ id }) => id === courseId)?.name ?? courseName;
  }

  return (
    <Card isFlush>
      <View style={styles.header}>
        <ListRow
          title={getCourseName(course)}
          subtitle={formatCount(course.roundCount, 'round')}
          trailing={hasChoice && <Icon name="chevron-down" color="primary" label="Change course" />}
          onPress={hasChoice ? () => setIsChoosing(true) : undefined}
        />
      </View>
      {isMapped && (
        <View style={styles.map}>
          <CourseArtwork
            variant="routing"
            courseId={course.courseId}
            insets={{ top: 0, bottom: 0 }}
            markerColors={Object.fromEntries(
              intel.holes.map((hole) => [hole.courseHoleNumber, getHoleColor(hole)]),
            )}
          />
        </View>
      )}
      {isChoosing && (
        <ChoiceSheet
          label="Course"
          choices={courses.map((choice) => ({
            value: choice.courseId,
            label: getCourseName(choice),
            description: formatCount(choice.roundCount, 'round'),
          }))}
          value={course.courseId}
          onChange={onSelect}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  map: { height: 240 },
});
