import { hasRating, resolveTee, type LayoutSnapshot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { RowGroup, SwitchRow } from '@/components/common';
import { updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch } from '@/store/hooks';

import { NineRatingRow, RatingRow } from './RatingRow';
import { StartingHoleRow } from './StartingHoleRow';
import type { RoundChoicesState } from './useRoundChoices';

interface SetupOptionsProps extends RoundChoicesState {
  snapshot: LayoutSnapshot;
}

export function SetupOptions({ choices, updateInput, snapshot }: SetupOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { course, tee, secondNine, secondTee, countsForHandicap } = choices;

  return (
    <RowGroup>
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
