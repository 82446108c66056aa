import type { Course } from '@tap-in/course-catalog';
import { buildLayoutSnapshot, type LayoutSelection } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { LayoutFields } from '@/components/courses/LayoutFields';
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
  const { choices, updateInput } = state;
  const snapshot = buildLayoutSnapshot(choices);

  function selectLayout(changes: LayoutSelection): void {
    updateInput(changes.holesPlayed ? { ...changes, startingHole: undefined } : changes);
  }

  return (
    <>
      <LayoutFields course={course} layout={choices} onChange={selectLayout} />
      <CourseHandicapCard
        snapshot={snapshot}
        manualCourseHandicap={choices.manualCourseHandicap ?? null}
        onManualChange={(courseHandicap) =>
          updateInput({ manualHandicap: { courseHandicap, holeCount: snapshot.card.length } })
        }
      />
      <CardNotice layout={choices} />
      <SetupOptions {...state} snapshot={snapshot} />
      {choices.countsForHandicap && <SetupOutlook snapshot={snapshot} />}
    </>
  );
}
