import { useState, type ReactElement } from 'react';

import { Button, DetailLayout, EmptyState } from '@/components/common';
import { useInvitations } from '@/components/group/useInvitations';
import type { ScreenProps } from '@/navigation/routes';
import type { GroupInvitation } from '@/services/api/api';
import { useAppSelector } from '@/store/hooks';
import { selectIsRestoring } from '@/store/sync/syncSlice';

import { InvitationDetails } from './InvitationDetails';

export function GroupInvitationScreen({
  navigation,
  route,
}: ScreenProps<'GroupInvitation'>): ReactElement {
  const { data, error, refetch, isFetching } = useInvitations();
  // The new round takes a snapshot of the index, which a new phone has yet to download.
  const isRestoring = useAppSelector(selectIsRestoring);
  // Answering removes the invitation from `data`, but it must stay until the screen has closed.
  const [answeredInvitation, setAnsweredInvitation] = useState<GroupInvitation>();
  const invitation =
    answeredInvitation ?? data?.find(({ groupId }) => groupId === route.params.groupId);

  if (invitation && !isRestoring) {
    return (
      <InvitationDetails
        invitation={invitation}
        onAnswer={() => setAnsweredInvitation(invitation)}
      />
    );
  }
  // A stored list can be older than the invitation, so only a fresh one proves that it is closed.
  if (isRestoring || isFetching || error || !data)
    return <DetailLayout title="Group round" query={{ error, refetch }} />;

  return (
    <DetailLayout title="Group round">
      <EmptyState
        title="This invitation is closed"
        message="It was answered or withdrawn, or the group isn't playing anymore."
      >
        <Button label="Back to Play" onPress={() => navigation.popTo('Tabs', { screen: 'Play' })} />
      </EmptyState>
    </DetailLayout>
  );
}
