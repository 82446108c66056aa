import { useIsFocused } from '@react-navigation/native';
import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, DetailLayout, EmptyState, LoadingSkeleton } from '@/components/common';
import { useOwnedGroup } from '@/components/group/useGroupPlayers';
import { useGroupPolling } from '@/components/group/useGroupPolling';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { hasErrorStatus } from '@/services/api/apiError';

import { useGroupExit } from './useGroupExit';

export interface GroupRoundProps {
  round: Round;
  groupId: string;
}

interface MembershipGuardProps {
  round: Round;
  /** `null` for a round without a group. */
  children: ReactElement | null;
}

function MembershipGuard({ round, children }: MembershipGuardProps): ReactElement {
  const { error } = useGroupPolling(round.setup.groupId);
  const ownedGroup = useOwnedGroup(round);
  const isRemoved = ownedGroup === null && hasErrorStatus(error, 404);
  const exitGroup = useGroupExit(round);
  // A screen whose golfer leaves the group is already closing, and must not flash this message.
  const isFocused = useIsFocused();
  if (ownedGroup === undefined) {
    return (
      <DetailLayout title="Group card">
        <LoadingSkeleton shape="cards" />
      </DetailLayout>
    );
  }
  if (children && !isRemoved) return children;

  return (
    <DetailLayout title="Group card">
      {isFocused && (
        <EmptyState
          title="You're no longer in this group"
          message="Your round and all of its scores are still yours."
        >
          <Button label="Back to my round" onPress={exitGroup} />
        </EmptyState>
      )}
    </DetailLayout>
  );
}

interface GroupRoundLoaderProps {
  roundId: string;
  children: (props: GroupRoundProps) => ReactElement;
}

/** Renders a screen about the group of `roundId`, and polls that group. */
export function GroupRoundLoader({ roundId, children }: GroupRoundLoaderProps): ReactElement {
  return (
    <RoundLoader roundId={roundId}>
      {(round) => (
        <MembershipGuard round={round}>
          {round.setup.groupId ? children({ round, groupId: round.setup.groupId }) : null}
        </MembershipGuard>
      )}
    </RoundLoader>
  );
}
