import type { ReactElement } from 'react';

import { DetailLayout, Row } from '@/components/common';
import { InvitationCards } from '@/components/group/InvitationCards';
import { IndexCard } from '@/components/handicap/IndexCard';
import { PracticeCard } from '@/components/practice/PracticeCard';
import { TrialNotice } from '@/components/premium/TrialNotice';
import { InboxButton } from '@/components/social/InboxButton';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { refreshInvitations } from '@/store/groups/invitationActions';
import { useAppDispatch } from '@/store/hooks';
import { synchronizeAccount } from '@/store/sync/outboxThunks';

import { CourseSearchButton } from './CourseSearchButton';
import { HomeCourseSection } from './HomeCourseSection';
import { NearbySection } from './NearbySection';
import { NextRoundCard } from './NextRoundCard';
import { SavedRounds } from './SavedRounds';

export function PlayScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <DetailLayout
      variant="tab"
      title="Play"
      actions={
        <>
          <SyncIndicator />
          <InboxButton />
        </>
      }
      onRefresh={() => {
        dispatch(refreshInvitations());
        return dispatch(synchronizeAccount());
      }}
    >
      <InvitationCards />
      <NextRoundCard />
      <TrialNotice />
      <SavedRounds />
      <CourseSearchButton />
      <Row gap="md" align="stretch">
        <IndexCard />
        <PracticeCard />
      </Row>
      <HomeCourseSection />
      <NearbySection />
    </DetailLayout>
  );
}
