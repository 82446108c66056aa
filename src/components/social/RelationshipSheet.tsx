import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common';
import type { UserSummary } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { changeRelationship } from '@/store/social/relationshipActions';

const CONFIRMATIONS = {
  unfollowUser: {
    verb: 'Unfollow',
    message: "Their rounds leave your feed. If their account is private, you'd have to ask again.",
  },
  removeFollower: {
    verb: 'Remove',
    message: "They'll stop following you, and your rounds leave their feed. We won't tell them.",
  },
  blockUser: {
    verb: 'Block',
    message:
      "You'll stop following each other, and won't see each other's rounds or comments. We won't tell them. You can unblock in Settings.",
  },
};

interface RelationshipSheetProps {
  golfer: UserSummary;
  operation: keyof typeof CONFIRMATIONS;
  onClose: () => void;
}

/** Confirms an operation that ends a relationship, and runs it. */
export function RelationshipSheet({
  golfer,
  operation,
  onClose,
}: RelationshipSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { verb, message } = CONFIRMATIONS[operation];

  return (
    <ConfirmSheet
      title={`${verb} ${golfer.displayName}?`}
      message={message}
      confirmLabel={verb}
      isDestructive
      onConfirm={() => dispatch(changeRelationship(operation, golfer))}
      onClose={onClose}
    />
  );
}
