import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HomeCourseRow } from '@/components/account/HomeCourseRow';
import { PrivateAccountRow } from '@/components/account/PrivateAccountRow';
import { ProfileFields } from '@/components/account/ProfileFields';
import { useProfileForm } from '@/components/account/useProfileForm';
import { Button, Column, HeroLayout, Notice, RowGroup, Text } from '@/components/common';
import { useSession } from '@/hooks/useSession';
import { spacing } from '@/theme';

export function OnboardingScreen(): ReactElement {
  const { signOut } = useSession();
  const [homeCourseId, setHomeCourseId] = useState<string | null>(null);
  const [isPrivate, setIsPrivate] = useState(false);
  const form = useProfileForm({ homeCourseId, isPrivate });

  return (
    <HeroLayout
      onBack={signOut}
      hero={
        <Column gap="xs" style={styles.hero}>
          <Text role="heading" variant="titleLarge" color="onBrand">
            Who&apos;s on the tee?
          </Text>
          <Text variant="bodyLarge" color="onBrandVariant">
            Pick a username. The rest can wait.
          </Text>
        </Column>
      }
      footer={
        <>
          {form.failure && (
            <Notice icon="alert-circle-outline" tone="error" message={form.failure} />
          )}
          <Button label="Start playing" isLoading={form.isSaving} onPress={form.saveProfile} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <RowGroup>
        <HomeCourseRow courseId={homeCourseId} onChange={setHomeCourseId} />
        <PrivateAccountRow isPrivate={isPrivate} onChange={setIsPrivate} />
      </RowGroup>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: spacing.xs },
});
