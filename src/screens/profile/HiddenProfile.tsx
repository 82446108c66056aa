import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common';
import { FollowButton } from '@/components/social/FollowButton';
import type { UserListing } from '@/services/api/api';
import { getFirstName } from '@/utils/formatText';

export function HiddenProfile({ golfer }: { golfer: UserListing }): ReactElement {
  const firstName = getFirstName(golfer.displayName);

  return (
    <EmptyState
      icon="lock-outline"
      title="Rounds are hidden"
      message={
        golfer.followStatus === 'pending'
          ? `Your request is pending. You'll see ${firstName}'s rounds once it's approved.`
          : `This account is private. Ask to follow ${firstName} to see their profile and rounds.`
      }
    >
      <FollowButton golfer={golfer} />
    </EmptyState>
  );
}
