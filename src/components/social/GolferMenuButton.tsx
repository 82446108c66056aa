import { type ReactElement } from 'react';

import { MenuButton } from '@/components/common';
import type { UserListing, UserSummary } from '@/services/api/api';
import type { ColorName } from '@/theme';

import { RelationshipSheet } from './RelationshipSheet';
import { ReportSheet } from './ReportSheet';

interface GolferMenuButtonProps {
  golfer: UserSummary & Partial<UserListing>;
  color?: ColorName;
}

/** Opens the actions on another golfer: unfollow, remove as a follower, report and block. */
export function GolferMenuButton({ golfer, color }: GolferMenuButtonProps): ReactElement {
  return (
    <MenuButton
      label={`Options for ${golfer.displayName}`}
      color={color}
      title={golfer.displayName}
      subtitle={`@${golfer.username}`}
      actions={[
        {
          label: 'Unfollow',
          icon: 'account-minus-outline',
          isHidden: golfer.followStatus !== 'accepted',
          renderSheet: (onClose) => (
            <RelationshipSheet golfer={golfer} operation="unfollowUser" onClose={onClose} />
          ),
        },
        {
          label: 'Remove follower',
          icon: 'account-remove-outline',
          isHidden: golfer.followerStatus !== 'accepted',
          renderSheet: (onClose) => (
            <RelationshipSheet golfer={golfer} operation="removeFollower" onClose={onClose} />
          ),
        },
        {
          label: 'Report',
          icon: 'flag-outline',
          renderSheet: (onClose) => (
            <ReportSheet
              title={`Report ${golfer.displayName}`}
              subject={{ subjectType: 'user', subjectId: golfer.id }}
              onClose={onClose}
            />
          ),
        },
        {
          label: 'Block',
          icon: 'cancel',
          isDestructive: true,
          renderSheet: (onClose) => (
            <RelationshipSheet golfer={golfer} operation="blockUser" onClose={onClose} />
          ),
        },
      ]}
    />
  );
}
