import { hasLeagueRole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { MenuButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League } from '@/services/api/api';
import {
  useDeleteLeagueMutation,
  useReplaceInviteCodeMutation,
} from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';
import { useLeaveLeague } from './useLeaveLeague';

export function LeagueMenuButton({ league }: { league: League }): ReactElement {
  const { id, name, isPrivate, role, inviteCode } = league;
  const navigation = useAppNavigation();
  const awaitRequest = useLeagueRequest();
  const { leaveLeague } = useLeaveLeague(id);
  const [replaceInviteCode] = useReplaceInviteCodeMutation();
  const [deleteLeague] = useDeleteLeagueMutation();

  return (
    <MenuButton
      label="League settings"
      icon="cog-outline"
      color="onBrand"
      title={name}
      actions={[
        {
          label: 'Members',
          icon: 'account-multiple-outline',
          onPress: () => navigation.navigate('LeagueMembers', { leagueId: id }),
        },
        {
          label: 'Name and privacy',
          icon: 'pencil-outline',
          isHidden: role !== 'owner',
          onPress: () => navigation.navigate('LeagueForm', { league: { id, name, isPrivate } }),
        },
        {
          label: 'Replace invite code',
          icon: 'refresh',
          isHidden: !hasLeagueRole(role, 'admin'),
          confirmation: {
            title: 'Replace the invite code?',
            message: `${inviteCode} will stop working. Members stay in the league.`,
            confirmLabel: 'Replace code',
          },
          onPress: () => awaitRequest(replaceInviteCode({ id })),
        },
        {
          label: 'Leave league',
          icon: 'exit-to-app',
          isDestructive: true,
          isHidden: role === 'owner',
          confirmation: {
            title: 'Leave this league?',
            message: 'Your scores come off its leaderboards. Your rounds stay yours.',
            confirmLabel: 'Leave',
          },
          onPress: leaveLeague,
        },
        {
          label: 'Delete league',
          icon: 'trash-can-outline',
          isDestructive: true,
          isHidden: role !== 'owner',
          confirmation: {
            title: 'Delete this league?',
            message: "It's gone for every member, for good. Nobody's rounds are deleted.",
            confirmLabel: 'Delete',
          },
          onPress: () => awaitRequest(deleteLeague({ id }), navigation.goBack),
        },
      ]}
    />
  );
}
