import type { Round } from '@tap-in/golf-rules';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { leaveGroup } from '@/store/groups/invitationActions';
import { useAppDispatch } from '@/store/hooks';
import { isRoundOpen } from '@/store/rounds/roundsSlice';

/** Returns the function that takes `round` out of its group and goes back to the round. */
export function useGroupExit(round: Round): () => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return () => {
    navigation.popTo(isRoundOpen(round) ? 'HolePlay' : 'RoundSummary', { roundId: round.id });
    if (round.setup.groupId) void dispatch(leaveGroup(round.setup.groupId, round.id));
  };
}
