import { useState, type ReactElement } from 'react';

import { Button } from '@/components/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { UserListing } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeRelationship, selectIsRelationQueued } from '@/store/social/relationshipActions';

import { QueuedBadge } from './QueuedBadge';
import { RelationshipSheet } from './RelationshipSheet';

interface FollowButtonProps {
  golfer: UserListing;
  /** The short form, for a row. */
  isCompact?: boolean;
}

function getFollowLabel({ golfer, isCompact }: FollowButtonProps): string {
  if (isCompact) return 'Follow';
  if (golfer.isPrivate) return 'Request to follow';
  return golfer.followerStatus === 'accepted' ? 'Follow back' : 'Follow';
}

/** Follows, cancels a request or unfollows, by the current status. Absent for the golfer's own account. */
export function FollowButton({ golfer, isCompact }: FollowButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOwnAccount = useAppSelector((state) => selectAccount(state).id === golfer.id);
  const isQueued = useAppSelector((state) => selectIsRelationQueued(state, 'followee', golfer.id));
  const { isPending, runAction } = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isOwnAccount) return null;
  if (isQueued) return <QueuedBadge />;

  const followLabel = getFollowLabel({ golfer, isCompact });
  const propsByStatus = {
    none: {
      label: followLabel,
      spokenLabel: `${followLabel} ${golfer.displayName}`,
      variant: isCompact ? 'tonal' : 'filled',
      onPress: () => runAction(() => dispatch(changeRelationship('followUser', golfer))),
    },
    pending: {
      label: isCompact ? 'Requested' : 'Cancel request',
      spokenLabel: `Cancel request to ${golfer.displayName}`,
      onPress: () => runAction(() => dispatch(changeRelationship('unfollowUser', golfer))),
    },
    accepted: {
      label: 'Following',
      spokenLabel: `Following ${golfer.displayName}`,
      icon: isCompact ? undefined : 'check',
      onPress: () => setIsConfirming(true),
    },
  } as const;

  return (
    <>
      <Button
        variant="outlined"
        isCompact={isCompact}
        isLoading={isPending}
        {...propsByStatus[golfer.followStatus]}
      />
      {isConfirming && (
        <RelationshipSheet
          golfer={golfer}
          operation="unfollowUser"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
