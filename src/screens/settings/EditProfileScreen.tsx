import { useEffect, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ProfileFields } from '@/components/account/ProfileFields';
import { useProfileForm } from '@/components/account/useProfileForm';
import {
  Avatar,
  Button,
  Column,
  DetailLayout,
  DiscardGuard,
  ErrorNotice,
  Text,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { email } = useAppSelector(selectAccount);
  const { control, error, isSaved, isSaving, saveProfile } = useProfileForm();
  const { isDirty } = useFormState({ control });
  const [displayName, username] = useWatch({ control, name: ['displayName', 'username'] });

  // Leaves after the render that releases `DiscardGuard`.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <DetailLayout
      title="Edit profile"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Save" isLoading={isSaving} onPress={saveProfile} />
        </>
      }
    >
      <Column align="center" gap="sm">
        <Avatar name={displayName.trim() || username} size={88} />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {email}
          {'\n'}Only you can see your email address.
        </Text>
      </Column>
      <ProfileFields control={control} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </DetailLayout>
  );
}
