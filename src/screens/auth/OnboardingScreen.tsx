import { useState, type ReactElement } from 'react';

import { HomeCourseRow } from '@/components/account/HomeCourseRow';
import { PrivateAccountRow } from '@/components/account/PrivateAccountRow';
import { ProfileFields } from '@/components/account/ProfileFields';
import { useProfileForm } from '@/components/account/useProfileForm';
import { Button, ErrorNotice, RowGroup } from '@/components/common';
import { HeadlineLayout } from '@/components/social/HeadlineLayout';
import { useSession } from '@/hooks/useSession';

export function OnboardingScreen(): ReactElement {
  const { signOut } = useSession();
  const [homeCourseId, setHomeCourseId] = useState<string | null>(null);
  const [isPrivate, setIsPrivate] = useState(false);
  const form = useProfileForm({ homeCourseId, isPrivate });

  return (
    <HeadlineLayout
      onBack={signOut}
      title="You're up"
      subtitle="Pick a username to tee off."
      courseId={homeCourseId}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button label="Start playing" isLoading={form.isSaving} onPress={form.saveProfile} />
        </>
      }
    >
      <ProfileFields control={form.control} />
      <RowGroup>
        <HomeCourseRow courseId={homeCourseId} onChange={setHomeCourseId} />
        <PrivateAccountRow isPrivate={isPrivate} onChange={setIsPrivate} />
      </RowGroup>
    </HeadlineLayout>
  );
}
