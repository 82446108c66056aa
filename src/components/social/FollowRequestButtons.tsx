import type { ReactElement } from 'react';

import type { UserSummary } from '@/services/api/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changeRelationship, selectIsRelationQueued } from '@/store/social/relationshipActions';

import { AnswerButtons } from './AnswerButtons';
import { QueuedBadge } from './QueuedBadge';

export function FollowRequestButtons({ golfer }: { golfer: UserSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const isQueued = useAppSelector((state) => selectIsRelationQueued(state, 'follower', golfer.id));

  if (isQueued) return <QueuedBadge />;
  return (
    <AnswerButtons
      golfer={golfer}
      onAnswer={(isApproved) =>
        dispatch(changeRelationship(isApproved ? 'approveFollower' : 'removeFollower', golfer))
      }
    />
  );
}
