import {
  hasRating,
  resolveTee,
  splitCourseName,
  type CourseCard,
  type LayoutSnapshot,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { RowGroup, SwitchRow, type Choice } from '@/components/common';
import { listTeeChoices } from '@/components/courses/formatCourse';
import { updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch } from '@/store/hooks';

import { ChoiceRow } from './ChoiceRow';
import { NineRatingRow, RatingRow } from './RatingRow';
import { StartingHoleRow } from './StartingHoleRow';
import type { RoundChoicesState } from './useRoundChoices';

function listSecondNineChoices(firstNine: CourseCard, otherNines: CourseCard[]): Choice<string>[] {
  return [
    ...otherNines.map(({ id, name }) => ({ value: id, label: splitCourseName(name).shortName })),
    { value: firstNine.id, label: `${splitCourseName(firstNine.name).shortName} again` },
  ];
}

interface SetupOptionsProps extends RoundChoicesState {
  snapshot: LayoutSnapshot;
}

export function SetupOptions({
  choices,
  otherNines,
  updateInput,
  snapshot,
}: SetupOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { course, tee, secondNine, secondTee, countsForHandicap } = choices;

  return (
    <RowGroup>
      {otherNines.length > 0 && snapshot.holesPlayed === '18' && (
        <ChoiceRow
          label="Second nine"
          choices={listSecondNineChoices(course, otherNines)}
          value={(secondNine ?? course).id}
          onChange={(secondNineId) => updateInput({ secondNineId })}
        />
      )}
      {secondNine && secondTee && (
        <ChoiceRow
          label="Second nine's tee"
          choices={listTeeChoices(secondNine, tee.gender)}
          value={secondTee.id}
          onChange={(secondTeeId) => updateInput({ secondTeeId })}
        />
      )}
      <StartingHoleRow
        card={snapshot.card}
        value={choices.startingHole}
        onChange={(startingHole) => updateInput({ startingHole })}
      />
      {!secondNine && <RatingRow layout={choices} />}
      {secondNine && <NineRatingRow course={course} tee={tee} />}
      {secondNine && (
        <NineRatingRow course={secondNine} tee={secondTee ?? resolveTee(secondNine, tee)} />
      )}
      <SwitchRow
        title="Track putts and fairways"
        isOn={choices.isTrackingPuttsAndFairways}
        onChange={(isTrackingPuttsAndFairways) =>
          dispatch(updatePreferences({ isTrackingPuttsAndFairways }))
        }
      />
      <SwitchRow
        title="Counts for handicap"
        subtitle={
          countsForHandicap && !hasRating(snapshot)
            ? 'Once it has a rating and slope, now or after the round.'
            : undefined
        }
        isOn={countsForHandicap}
        onChange={(isOn) => updateInput({ countsForHandicap: isOn })}
      />
    </RowGroup>
  );
}
