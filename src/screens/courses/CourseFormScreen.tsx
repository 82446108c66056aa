import { zodResolver } from '@hookform/resolvers/zod';
import type { Course } from '@tap-in/course-catalog';
import { LIMITS } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import {
  Button,
  DetailLayout,
  DiscardGuard,
  FormTextField,
  RowGroup,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/components/common';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { HOLE_COUNT_CHOICES } from '@/components/courses/formatCourse';
import { LocationNotice } from '@/components/courses/LocationNotice';
import { useCoarsePosition } from '@/components/courses/useCoarsePosition';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import type { ScreenProps } from '@/navigation/routes';
import { deleteCustomCourse, saveCourseChange } from '@/store/courses/courseActions';
import { useAppDispatch } from '@/store/hooks';

import { DeleteCourseButton } from './editor/DeleteCourseButton';

const courseSchema = z.object({
  // Search matches letters and digits only, so a name needs one to be found again.
  name: z
    .string()
    .trim()
    .regex(/[\p{L}\p{N}]/u, 'Enter the name of the course.'),
  town: z.string().trim(),
});

const NAME_FIELD_PROPS = {
  autoCapitalize: 'words',
  maxLength: LIMITS.courseNameLength.max,
} as const;

interface CourseFormProps {
  /** The custom course to edit. Without it the form adds one. */
  course?: Course;
  initialName?: string;
}

function CourseForm({ course, initialName = '' }: CourseFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const location = useCoarsePosition();
  const { isSaved, scheduleExit } = useExitAfterSave();
  const [courseId] = useState(() => course?.id ?? randomUUID());
  const [holeCount, setHoleCount] = useState<9 | 18>(course?.holeCount === 9 ? 9 : 18);
  const [isAtCourse, setIsAtCourse] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(courseSchema),
    defaultValues: { name: course?.name ?? initialName, town: course?.town ?? '' },
  });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit(async (names) => {
    const position = (isAtCourse ? location.position : null) ?? course?.position ?? null;
    if (
      await dispatch(saveCourseChange(courseId, { kind: 'course', ...names, position, holeCount }))
    ) {
      scheduleExit(
        course ? navigation.goBack : () => navigation.replace('CourseDetail', { courseId }),
      );
    }
  });

  function handleAtCourseChange(isOn: boolean): void {
    setIsAtCourse(isOn);
    if (isOn && location.failure?.reason === 'undetermined') location.failure.recover();
  }

  function exitAndDeleteCourse(): void {
    navigation.popToTop();
    void dispatch(deleteCustomCourse(courseId));
  }

  return (
    <DetailLayout
      title={course ? 'Edit course' : 'Add a course'}
      footer={<Button label={course ? 'Save course' : 'Add course'} onPress={submitForm} />}
    >
      <Text color="onSurfaceVariant">
        Only you see this course. Add its tees and scorecard afterward, or enter par as you play.
      </Text>
      <FormTextField control={control} name="name" label="Course name" {...NAME_FIELD_PROPS} />
      <FormTextField control={control} name="town" label="Town (optional)" {...NAME_FIELD_PROPS} />
      <SegmentedControl
        label="Holes"
        choices={HOLE_COUNT_CHOICES}
        value={holeCount}
        onChange={setHoleCount}
      />
      <RowGroup>
        <SwitchRow
          title="I'm at the course now"
          subtitle="Saves its location, so it shows up near you."
          isOn={isAtCourse}
          onChange={handleAtCourseChange}
        />
      </RowGroup>
      {isAtCourse && location.failure && <LocationNotice failure={location.failure} />}
      {course && (
        <DeleteCourseButton course={course} onConfirm={() => scheduleExit(exitAndDeleteCourse)} />
      )}
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </DetailLayout>
  );
}

export function CourseFormScreen({ route }: ScreenProps<'CourseForm'>): ReactElement {
  const { courseId, initialName } = route.params;
  if (courseId === undefined) return <CourseForm initialName={initialName} />;
  return (
    <CourseLoader courseId={courseId} title="Edit course">
      {(course) => <CourseForm course={course} />}
    </CourseLoader>
  );
}
