import type { ReactElement } from 'react';

import { EmptyState, PagedListLayout } from '@/components/common';
import { FollowRequestButtons } from '@/components/social/FollowRequestButtons';
import { RequestCard } from '@/components/social/RequestCard';

import { useFollowRequests } from './profileQueries';

export function FollowRequestsScreen(): ReactElement {
  const requests = useFollowRequests();

  return (
    <PagedListLayout
      title="Follow requests"
      subtitle="Followers see your profile and posted rounds"
      list={requests}
      shape="cards"
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => (
        <RequestCard golfer={golfer}>
          <FollowRequestButtons key={golfer.id} golfer={golfer} />
        </RequestCard>
      )}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title="No requests waiting"
          message="When a golfer asks to follow you, you decide here."
        />
      }
    />
  );
}
