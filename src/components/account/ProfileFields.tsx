import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField, Icon } from '@/components/common';

import type { ProfileControl } from './useProfileForm';
import { useUsernameFeedback } from './useUsernameFeedback';

export function ProfileFields({ control }: { control: ProfileControl }): ReactElement {
  const { hint, error, isAvailable } = useUsernameFeedback(useWatch({ control, name: 'username' }));
  return (
    <>
      <FormTextField
        control={control}
        name="username"
        label="Username"
        icon="at"
        hint={hint}
        error={error}
        trailing={isAvailable && <Icon name="check-circle" color="primary" />}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        icon="account-outline"
        placeholder="Optional"
        hint="Shown on scorecards and leaderboards."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
    </>
  );
}
