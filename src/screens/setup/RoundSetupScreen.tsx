import type { Course } from '@tap-in/course-catalog';
import { buildLayoutSnapshot, type Tee } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Column, DetailLayout, SegmentedControl, Text } from '@/components/common';
import { AddTeeSheet } from '@/components/courses/AddTeeSheet';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { listHoleChoices } from '@/components/courses/formatCourse';
import { HoleCountPrompt } from '@/components/courses/HoleCountPrompt';
import { TeePicker } from '@/components/courses/TeePicker';
import { useRoundStart } from '@/components/courses/useRoundStart';
import type { ScreenProps } from '@/navigation/routes';

import { CardNotice } from './CardNotice';
import { CourseHandicapCard } from './CourseHandicapCard';
import { SetupOptions } from './SetupOptions';
import { useRoundChoices } from './useRoundChoices';

function RoundSetup({ course, teeId }: { course: Course; teeId?: string }): ReactElement {
  const state = useRoundChoices(course, teeId);
  const { requestStart, promptSheet } = useRoundStart();
  const [isAddingTee, setIsAddingTee] = useState(false);
  const { choices, updateInput } = state;
  const snapshot = buildLayoutSnapshot(choices);
  const selectTee = ({ id }: Tee): void => updateInput({ teeId: id });

  return (
    <DetailLayout
      title="Round setup"
      subtitle={snapshot.courseName}
      footer={<Button label="Tee off" onPress={() => requestStart(choices)} />}
    >
      <TeePicker
        course={course}
        value={choices.tee}
        onChange={selectTee}
        onAddTee={() => setIsAddingTee(true)}
      />
      <CardNotice course={course} tee={choices.tee} card={snapshot.card} />
      <Column gap="sm">
        <Text variant="bodyStrong">Holes</Text>
        <HoleCountPrompt course={course} />
        <SegmentedControl
          label="Holes"
          choices={listHoleChoices(course)}
          value={snapshot.holesPlayed}
          onChange={(holesPlayed) => updateInput({ holesPlayed, startingHole: undefined })}
        />
      </Column>
      <SetupOptions {...state} snapshot={snapshot} />
      <CourseHandicapCard
        snapshot={snapshot}
        manualCourseHandicap={choices.manualCourseHandicap ?? null}
        onManualChange={(courseHandicap) =>
          updateInput({ manualHandicap: { courseHandicap, holeCount: snapshot.card.length } })
        }
      />
      {isAddingTee && (
        <AddTeeSheet
          course={course}
          initialGender={choices.tee.gender}
          onAdded={selectTee}
          onClose={() => setIsAddingTee(false)}
        />
      )}
      {promptSheet}
    </DetailLayout>
  );
}

export function RoundSetupScreen({ route }: ScreenProps<'RoundSetup'>): ReactElement {
  const { courseId, teeId } = route.params;
  return (
    <CourseLoader courseId={courseId} title="Round setup">
      {(course) => <RoundSetup key={course.id} course={course} teeId={teeId} />}
    </CourseLoader>
  );
}
