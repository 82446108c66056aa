import { hasRating, resolveTee, splitCourseName, type LayoutSnapshot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { RowGroup, SwitchRow } from '@/components/common';
import { updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch } from '@/store/hooks';

import { RatingRow } from './RatingRow';
import { SecondNineRow } from './SecondNineRow';
import { StartingHoleRow } from './StartingHoleRow';
import type { RoundChoicesState } from './useRoundChoices';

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
  const { course, tee, secondNine, countsForHandicap } = choices;

  return (
    <RowGroup>
      {otherNines.length > 0 && snapshot.holesPlayed === '18' && (
        <SecondNineRow
          firstNine={course}
          otherNines={otherNines}
          value={(secondNine ?? course).id}
          onChange={(secondNineId) => updateInput({ secondNineId })}
        />
      )}
      <StartingHoleRow
        card={snapshot.card}
        value={choices.startingHole}
        onChange={(startingHole) => updateInput({ startingHole })}
      />
      {secondNine ? (
        [course, secondNine].map((nine) => (
          <RatingRow
            key={nine.id}
            layout={{ course: nine, tee: resolveTee(nine, tee), holesPlayed: 'front' }}
            subtitle={splitCourseName(nine.name).shortName}
          />
        ))
      ) : (
        <RatingRow layout={choices} />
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
