import type { ReactElement } from 'react';

import { RowGroup, SectionHeader, SegmentedControl, SwitchRow } from '@/components/common';
import { selectPreferences, updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const THEME_CHOICES = [
  { value: 'system', label: 'Match phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SCORING_SWITCHES = [
  {
    name: 'isTrackingPuttsAndFairways',
    icon: 'golf',
    title: 'Track putts and fairways',
    subtitle: 'For new rounds. Turn off to enter only your score.',
  },
  {
    name: 'isAskingFirstPuttDistance',
    icon: 'ruler',
    title: 'Ask first-putt distance',
    subtitle: 'One more tap a hole, to see your putting by distance.',
  },
  {
    name: 'isKeepingScreenAwake',
    icon: 'white-balance-sunny',
    title: 'Keep the screen on',
    subtitle: 'During a round. Uses more battery.',
  },
] as const;

export function PreferenceSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);

  return (
    <>
      <SectionHeader title="Scoring" />
      <RowGroup>
        {SCORING_SWITCHES.map(({ name, ...rowProps }) => (
          <SwitchRow
            key={name}
            {...rowProps}
            isOn={preferences[name]}
            onChange={(isOn) => dispatch(updatePreferences({ [name]: isOn }))}
          />
        ))}
      </RowGroup>
      <SectionHeader title="Theme" />
      <SegmentedControl
        label="Theme"
        choices={THEME_CHOICES}
        value={preferences.colorScheme}
        onChange={(colorScheme) => dispatch(updatePreferences({ colorScheme }))}
      />
    </>
  );
}
