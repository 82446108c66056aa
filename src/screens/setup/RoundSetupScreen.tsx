import type { Course } from '@tap-in/course-catalog';
import { buildLayoutSnapshot, type LayoutSelection } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, DetailLayout, TapGuard } from '@/components/common';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { useRoundStart } from '@/components/courses/useRoundStart';
import type { ScreenProps } from '@/navigation/routes';

import { SetupFields } from './SetupFields';
import { useRoundChoices } from './useRoundChoices';

function RoundSetup({
  course,
  selection,
}: {
  course: Course;
  selection: LayoutSelection;
}): ReactElement {
  const state = useRoundChoices(course, selection);
  const { requestStart, promptSheet } = useRoundStart();
  const { choices } = state;

  return (
    <DetailLayout
      title="Round setup"
      subtitle={buildLayoutSnapshot(choices).courseName}
      footer={
        // Start round is in the same position on the previous screen.
        <TapGuard>
          <Button label="Tee off" onPress={() => requestStart(choices)} />
        </TapGuard>
      }
    >
      <SetupFields course={course} {...state} />
      {promptSheet}
    </DetailLayout>
  );
}

export function RoundSetupScreen({ route }: ScreenProps<'RoundSetup'>): ReactElement {
  const { courseId, ...selection } = route.params;
  return (
    <CourseLoader courseId={courseId} title="Round setup">
      {(course) => <RoundSetup key={course.id} course={course} selection={selection} />}
    </CourseLoader>
  );
}
