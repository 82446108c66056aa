import { hasLeagueRole } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League } from '@/services/api/api';
import {
  useDeleteLeagueMutation,
  useReplaceInviteCodeMutation,
} from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';
import { useLeaveLeague } from './useLeaveLeague';

export function LeagueMenuButton({ league }: { league: League }): ReactElement {
  const { id, name, isPrivate, role } = league;
  const navigation = useAppNavigation();
  const awaitRequest = useLeagueRequest();
  const leaveLeague = useLeaveLeague(id);
  const [replaceInviteCode] = useReplaceInviteCodeMutation();
  const [deleteLeague] = useDeleteLeagueMutation();

  const confirmations = {
    replaceCode: {
      title: 'Replace the invite code?',
      message: `${league.inviteCode} will stop working. Members stay in the league.`,
      confirmLabel: 'Replace code',
      onConfirm: () => awaitRequest(replaceInviteCode({ id })),
    },
    leave: {
      title: 'Leave this league?',
      message: 'Your scores come off its leaderboards. Your rounds stay yours.',
      confirmLabel: 'Leave league',
      isDestructive: true,
      onConfirm: leaveLeague,
    },
    delete: {
      title: 'Delete this league?',
      message: "It's gone for every member, for good. Nobody's rounds are deleted.",
      confirmLabel: 'Delete league',
      isDestructive: true,
      onConfirm: () => awaitRequest(deleteLeague({ id }), navigation.goBack),
    },
  };
  const [openSheet, setOpenSheet] = useState<'menu' | keyof typeof confirmations | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const actions: SheetAction[] = [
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
      onPress: () => setOpenSheet('replaceCode'),
    },
    role === 'owner'
      ? {
          label: 'Delete league',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => setOpenSheet('delete'),
        }
      : {
          label: 'Leave league',
          icon: 'exit-to-app',
          isDestructive: true,
          onPress: () => setOpenSheet('leave'),
        },
  ];

  return (
    <>
      <IconButton
        icon="cog-outline"
        label="League settings"
        color="onBrand"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet title={name} actions={actions} onClose={closeSheet} />}
      {openSheet !== null && openSheet !== 'menu' && (
        <ConfirmSheet {...confirmations[openSheet]} onClose={closeSheet} />
      )}
    </>
  );
}
