import type { Course } from '@tap-in/course-catalog';
import {
  buildLayoutSnapshot,
  isNineHoleCourse,
  listOtherNines,
  splitCourseName,
  type CourseScorecard,
  type HoleSelection,
  type LayoutSelection,
  type RoundLayout,
  type Tee,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChoiceRow, RowGroup, SegmentedControl, type Choice } from '@/components/common';
import { HOLE_SELECTION_LABELS } from '@/utils/formatGolf';

import { AddTeeSheet } from './AddTeeSheet';
import { listTeeChoices } from './formatCourse';
import { HoleCountPrompt } from './HoleCountPrompt';
import { TeePicker } from './TeePicker';
import { useClubCourses } from './useClubCourses';

function listHoleChoices(course: CourseScorecard): Choice<HoleSelection>[] {
  const values: HoleSelection[] = isNineHoleCourse(course) ? ['9', '18'] : ['18', 'front', 'back'];
  return values.map((value) => ({ value, label: HOLE_SELECTION_LABELS[value] }));
}

function listSecondNineChoices(
  firstNine: CourseScorecard,
  otherNines: CourseScorecard[],
): Choice<string>[] {
  return [
    ...otherNines.map(({ id, name }) => ({ value: id, label: splitCourseName(name).shortName })),
    { value: firstNine.id, label: `${splitCourseName(firstNine.name).shortName} again` },
  ];
}

interface LayoutFieldsProps {
  course: Course;
  layout: RoundLayout;
  onChange: (changes: LayoutSelection) => void;
}

/** Selects the tee, the holes and the second nine of a new round or a past score. */
export function LayoutFields({ course, layout, onChange }: LayoutFieldsProps): ReactElement {
  const [isAddingTee, setIsAddingTee] = useState(false);
  const otherNines = listOtherNines(course, useClubCourses(course));
  const { tee, secondNine, secondTee } = layout;
  const { holesPlayed } = buildLayoutSnapshot(layout);
  const selectTee = ({ id }: Tee): void => onChange({ teeId: id, secondTeeId: undefined });

  return (
    <>
      <TeePicker
        course={course}
        value={tee}
        onChange={selectTee}
        onAddTee={() => setIsAddingTee(true)}
      />
      <HoleCountPrompt course={course} />
      <SegmentedControl
        label="Holes"
        choices={listHoleChoices(course)}
        value={holesPlayed}
        onChange={(value) => onChange({ holesPlayed: value })}
      />
      {otherNines.length > 0 && holesPlayed === '18' && (
        <RowGroup>
          <ChoiceRow
            label="Second nine"
            choices={listSecondNineChoices(course, otherNines)}
            value={(secondNine ?? course).id}
            onChange={(secondNineId) => onChange({ secondNineId })}
          />
          {secondNine && secondTee && (
            <ChoiceRow
              label="Second nine's tee"
              choices={listTeeChoices(secondNine, tee.gender)}
              value={secondTee.id}
              onChange={(secondTeeId) => onChange({ secondTeeId })}
            />
          )}
        </RowGroup>
      )}
      {isAddingTee && (
        <AddTeeSheet
          course={course}
          initialGender={tee.gender}
          onAdded={selectTee}
          onClose={() => setIsAddingTee(false)}
        />
      )}
    </>
  );
}
