import type { ReactElement } from 'react';

import { DetailLayout, ListRow, RowGroup, SectionHeader } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';

import { AccountSettings } from './AccountSettings';
import { PreferenceSettings } from './PreferenceSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return (
    <DetailLayout title="Settings">
      <ProfileCard />
      <AccountSettings />
      <PreferenceSettings />
      <SectionHeader title="Your data" />
      <RowGroup>
        <ListRow
          icon="tray-arrow-up"
          title="Export your data"
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          titleColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <SectionHeader title="Tap-In" />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title="About and licenses"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="file-document-outline"
          title="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
      </RowGroup>
      <SignOutButton />
    </DetailLayout>
  );
}
