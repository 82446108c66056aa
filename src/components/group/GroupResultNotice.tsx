import { calculateGroupLeaderboard, findGroupLead, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { describeLead } from './groupText';
import { useGroupPlayers } from './useGroupPlayers';
import { useGroupPolling } from './useGroupPolling';

/** The result of the group that `round` belongs to. It opens the group card. */
export function GroupResultNotice({ round }: { round: Round }): ReactElement {
  const navigation = useAppNavigation();
  const players = useGroupPlayers(round);
  useGroupPolling(round.setup.groupId);
  const grossResult = describeLead(calculateGroupLeaderboard(players, 'gross'), players);
  const netLeaderboard = calculateGroupLeaderboard(players, 'net');

  return (
    <Notice
      icon="crown"
      tone="warning"
      title="Group leaderboard"
      message={
        findGroupLead(netLeaderboard)
          ? `Gross: ${grossResult}\nNet: ${describeLead(netLeaderboard, players)}`
          : grossResult
      }
      onPress={() => navigation.navigate('GroupCard', { roundId: round.id })}
    />
  );
}
