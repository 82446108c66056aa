import type { Course } from '@tap-in/course-catalog';
import { getDefaultTee } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, HeroLayout, SegmentedControl, type Choice } from '@/components/common';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';

import { ClubCourses } from './detail/ClubCourses';
import { CourseFooter } from './detail/CourseFooter';
import { CourseHeading } from './detail/CourseHeading';
import { HolesTab } from './detail/HolesTab';
import { HomeCourseButton } from './detail/HomeCourseButton';
import { RoundsTab } from './detail/RoundsTab';
import { TeesTab } from './detail/TeesTab';
import type { TeeTabProps } from './detail/teeTabProps';

/** The share of the window that the routing map takes under the header. */
const MAP_HEIGHT_RATIO = 0.2;

type TabName = 'tees' | 'holes' | 'rounds';

const TAB_CHOICES: Choice<TabName>[] = [
  { value: 'tees', label: 'Tees' },
  { value: 'holes', label: 'Holes' },
  { value: 'rounds', label: 'Your rounds' },
];

function CourseDetail({ course }: { course: Course }): ReactElement {
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const [tabName, setTabName] = useState<TabName>('tees');
  const [teeId, setTeeId] = useState(usePreferredTeeId(course));
  const tee = getDefaultTee(course, teeId);
  const tabProps: TeeTabProps = { course, tee, onTeeChange: ({ id }) => setTeeId(id) };

  return (
    <HeroLayout
      background="map"
      scrolledTitle={course.name}
      actions={<HomeCourseButton course={course} />}
      artwork={<CourseArtwork courseId={course.id} variant="routing" />}
      hero={<View style={{ height: height * MAP_HEIGHT_RATIO }} />}
      footer={<CourseFooter course={course} teeId={tee.id} />}
    >
      <CourseHeading course={course} tee={tee} />
      <SegmentedControl
        label="Course details"
        choices={TAB_CHOICES}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'tees' && <TeesTab {...tabProps} />}
      {tabName === 'holes' && <HolesTab {...tabProps} />}
      {tabName === 'rounds' && <RoundsTab courseId={course.id} />}
      <ClubCourses course={course} />
      {course.source === 'custom' && (
        <Button
          label="Edit course"
          icon="pencil-outline"
          variant="text"
          onPress={() => navigation.navigate('CourseForm', { courseId: course.id })}
        />
      )}
    </HeroLayout>
  );
}

export function CourseDetailScreen({ route }: ScreenProps<'CourseDetail'>): ReactElement {
  return (
    <CourseLoader courseId={route.params.courseId} title="Course">
      {(course) => <CourseDetail key={course.id} course={course} />}
    </CourseLoader>
  );
}
