import { useState, type ReactElement } from 'react';

import { ActionSheet, IconButton } from '@/components/common';
import type { UserListing, UserSummary } from '@/services/api/api';
import type { ColorName } from '@/theme';

import { RelationshipSheet, type ConfirmedOperation } from './RelationshipSheet';
import { ReportSheet } from './ReportSheet';

interface GolferMenuButtonProps {
  golfer: UserSummary & Partial<UserListing>;
  color?: ColorName;
}

/** Opens the actions on another golfer: unfollow, remove as a follower, report and block. */
export function GolferMenuButton({
  golfer,
  color = 'onSurfaceVariant',
}: GolferMenuButtonProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const [operation, setOperation] = useState<ConfirmedOperation | null>(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Options for ${golfer.displayName}`}
        color={color}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet
          title={golfer.displayName}
          subtitle={`@${golfer.username}`}
          onClose={() => setOpenSheet(null)}
          actions={[
            {
              label: 'Unfollow',
              icon: 'account-minus-outline',
              isHidden: golfer.followStatus !== 'accepted',
              onPress: () => setOperation('unfollowUser'),
            },
            {
              label: 'Remove follower',
              icon: 'account-remove-outline',
              isHidden: golfer.followerStatus !== 'accepted',
              onPress: () => setOperation('removeFollower'),
            },
            { label: 'Report', icon: 'flag-outline', onPress: () => setOpenSheet('report') },
            {
              label: 'Block',
              icon: 'cancel',
              isDestructive: true,
              onPress: () => setOperation('blockUser'),
            },
          ]}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet
          title={`Report ${golfer.displayName}`}
          subject={{ subjectType: 'user', subjectId: golfer.id }}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {operation && (
        <RelationshipSheet
          golfer={golfer}
          operation={operation}
          onClose={() => setOperation(null)}
        />
      )}
    </>
  );
}
