import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Sheet, SwitchRow } from '@/components/common';
import { selectPreferences, updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setPuttAndFairwayTracking } from '@/store/rounds/roundActions';

interface ScoringOptionsSheetProps {
  round: Round;
  onClose: () => void;
}

export function ScoringOptionsSheet({ round, onClose }: ScoringOptionsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  const { isTrackingPuttsAndFairways } = round.setup;

  return (
    <Sheet title="Scoring options" onClose={onClose}>
      <Column>
        <SwitchRow
          title="Track putts and fairways"
          subtitle="Turn off to score a hole with one tap."
          isOn={isTrackingPuttsAndFairways}
          onChange={(isOn) => void dispatch(setPuttAndFairwayTracking(round.id, isOn))}
        />
        <SwitchRow
          title="Ask first-putt distance"
          subtitle="One more tap a hole."
          isOn={isTrackingPuttsAndFairways && preferences.isAskingFirstPuttDistance}
          isDisabled={!isTrackingPuttsAndFairways}
          onChange={(isOn) => dispatch(updatePreferences({ isAskingFirstPuttDistance: isOn }))}
        />
        <SwitchRow
          title="Keep the screen on"
          subtitle="Uses more battery."
          isOn={preferences.isKeepingScreenAwake}
          onChange={(isOn) => dispatch(updatePreferences({ isKeepingScreenAwake: isOn }))}
        />
      </Column>
    </Sheet>
  );
}
