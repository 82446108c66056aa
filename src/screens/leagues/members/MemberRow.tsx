import type { LeagueRole } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import {
  ActionSheet,
  Button,
  ConfirmSheet,
  IconButton,
  type SheetAction,
} from '@/components/common';
import { GolferRow } from '@/components/social/GolferRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { LeagueMember } from '@/services/api/api';
import {
  useRemoveLeagueMemberMutation,
  useSetLeagueMemberRoleMutation,
} from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';

const ROLE_LABELS: Partial<Record<LeagueRole, string>> = { owner: 'Owner', admin: 'Admin' };

interface MemberProps {
  leagueId: string;
  member: LeagueMember;
}

function MemberControls({ leagueId, member: { user, role } }: MemberProps): ReactElement {
  const awaitRequest = useLeagueRequest();
  const [setMemberRole, { isLoading }] = useSetLeagueMemberRoleMutation();
  const [removeLeagueMember] = useRemoveLeagueMemberMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removeMember = (): void =>
    awaitRequest(removeLeagueMember({ id: leagueId, userId: user.id }));
  const changeRole = (newRole: 'member' | 'admin'): void =>
    awaitRequest(setMemberRole({ id: leagueId, userId: user.id, body: { role: newRole } }));

  if (role === 'pending') {
    return (
      <>
        <IconButton
          icon="close"
          label={`Decline ${user.displayName}`}
          color="onSurfaceVariant"
          onPress={removeMember}
        />
        <Button
          label="Approve"
          spokenLabel={`Approve ${user.displayName}`}
          variant="tonal"
          isCompact
          isLoading={isLoading}
          onPress={() => changeRole('member')}
        />
      </>
    );
  }

  const actions: SheetAction[] = [
    role === 'admin'
      ? {
          label: 'Remove as admin',
          icon: 'shield-off-outline',
          onPress: () => changeRole('member'),
        }
      : {
          label: 'Make admin',
          description: 'Admins approve, remove and promote members.',
          icon: 'shield-account-outline',
          onPress: () => changeRole('admin'),
        },
    {
      label: 'Remove from league',
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () => setOpenSheet('remove'),
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`Manage ${user.displayName}`}
        color="onSurfaceVariant"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <ActionSheet title={user.displayName} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title={`Remove ${user.displayName}?`}
          message="Their scores come off the leaderboards."
          confirmLabel="Remove"
          isDestructive
          onConfirm={removeMember}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function MemberRow({
  isManageable,
  ...memberProps
}: MemberProps & { isManageable: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { user, role } = memberProps.member;
  return (
    <GolferRow
      golfer={user}
      detail={ROLE_LABELS[role]}
      onPress={() => navigation.navigate('GolferProfile', { userId: user.id })}
      actions={isManageable && <MemberControls key={user.id} {...memberProps} />}
    />
  );
}
