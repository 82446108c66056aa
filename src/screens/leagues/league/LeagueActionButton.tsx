import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { useTextShare } from '@/hooks/useTextShare';
import type { League } from '@/services/api/api';
import { useJoinLeagueMutation } from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';
import { useLeaveLeague } from './useLeaveLeague';
import { formatInvitation } from '../leagueText';

/** Invite for a member, join for a visitor, and withdraw for a pending request. */
export function LeagueActionButton({ league }: { league: League }): ReactElement {
  const shareText = useTextShare();
  const awaitRequest = useLeagueRequest();
  const { leaveLeague, isLeaving } = useLeaveLeague(league.id);
  const [joinLeague, { isLoading }] = useJoinLeagueMutation();
  const { id, name, role, inviteCode } = league;

  if (role === 'pending') {
    return (
      <Button
        label="Cancel request"
        variant="outlined"
        isLoading={isLeaving}
        onPress={leaveLeague}
      />
    );
  }
  if (!inviteCode) {
    return (
      <Button
        label="Join league"
        isLoading={isLoading}
        onPress={() => awaitRequest(joinLeague({ id }))}
      />
    );
  }
  return (
    <Button
      label={`Invite with code ${inviteCode}`}
      icon="share-variant"
      variant="outlined"
      onPress={() => shareText(formatInvitation(name, inviteCode))}
    />
  );
}
