import type { Course } from '@tap-in/course-catalog';
import { buildLayoutSnapshot, type Tee } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, SegmentedControl, Text } from '@/components/common';
import { AddTeeSheet } from '@/components/courses/AddTeeSheet';
import { listHoleChoices } from '@/components/courses/formatCourse';
import { HoleCountPrompt } from '@/components/courses/HoleCountPrompt';
import { TeePicker } from '@/components/courses/TeePicker';
import { SetupOutlook } from '@/components/premium/outlook/SetupOutlook';

import { CardNotice } from './CardNotice';
import { CourseHandicapCard } from './CourseHandicapCard';
import { SetupOptions } from './SetupOptions';
import type { RoundChoicesState } from './useRoundChoices';

interface SetupFieldsProps extends RoundChoicesState {
  course: Course;
}

/** The golfer's tee, holes, options and course handicap, for a round alone or in a group. */
export function SetupFields({ course, ...state }: SetupFieldsProps): ReactElement {
  const [isAddingTee, setIsAddingTee] = useState(false);
  const { choices, updateInput } = state;
  const snapshot = buildLayoutSnapshot(choices);
  const selectTee = ({ id }: Tee): void => updateInput({ teeId: id, secondTeeId: undefined });

  return (
    <>
      <TeePicker
        course={course}
        value={choices.tee}
        onChange={selectTee}
        onAddTee={() => setIsAddingTee(true)}
      />
      <CardNotice layout={choices} />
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
      {choices.countsForHandicap && <SetupOutlook snapshot={snapshot} />}
      {isAddingTee && (
        <AddTeeSheet
          course={course}
          initialGender={choices.tee.gender}
          onAdded={selectTee}
          onClose={() => setIsAddingTee(false)}
        />
      )}
    </>
  );
}
