import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { UserListing } from '@/services/api/api';

import { FollowButton } from './FollowButton';
import { GolferRow } from './GolferRow';

interface GolferLinkRowProps {
  golfer: UserListing;
  /** Replaces the follow button. */
  actions?: ReactNode;
}

/** A `GolferRow` that opens the golfer's profile. */
export function GolferLinkRow({ golfer, actions }: GolferLinkRowProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    // The key resets the state of the actions when a list recycles the row.
    <GolferRow
      key={golfer.id}
      golfer={golfer}
      detail={golfer.isPrivate ? 'Private' : undefined}
      trailing={null}
      actions={actions === undefined ? <FollowButton golfer={golfer} isCompact /> : actions}
      onPress={() => navigation.push('GolferProfile', { userId: golfer.id })}
    />
  );
}
