import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import { buildInvitationUrl } from '@/navigation/deepLinks';
import type { League } from '@/services/api/api';
import { useJoinLeagueMutation } from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';
import { useLeaveLeague } from './useLeaveLeague';

/** Invite for a member, join for a visitor, and withdraw for a pending request. */
export function LeagueActionButton({ league }: { league: League }): ReactElement {
  const { shareService, crashReporter } = useServices();
  const awaitRequest = useLeagueRequest();
  const leaveLeague = useLeaveLeague(league.id);
  const [joinLeague, { isLoading }] = useJoinLeagueMutation();
  const { id, name, role, inviteCode } = league;

  if (role === 'pending')
    return <Button label="Cancel request" variant="outlined" onPress={leaveLeague} />;
  if (!inviteCode)
    return (
      <Button
        label="Join league"
        isLoading={isLoading}
        onPress={() => awaitRequest(joinLeague({ id }))}
      />
    );

  const invitation = `Join ${name} on Tap-In with the code ${inviteCode}: ${buildInvitationUrl(inviteCode)}`;
  return (
    <Button
      label={`Invite with code ${inviteCode}`}
      icon="share-variant"
      variant="outlined"
      onPress={() => shareService.shareText(invitation).catch(crashReporter.reportError)}
    />
  );
}
