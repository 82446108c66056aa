import type { ReactElement } from 'react';

import { MenuButton } from '@/components/common';
import type { LeagueMember } from '@/services/api/api';
import {
  useRemoveLeagueMemberMutation,
  useSetLeagueMemberRoleMutation,
} from '@/store/leagues/leagueQueries';

import { useLeagueRequest } from '../useLeagueRequest';

interface MemberMenuButtonProps {
  leagueId: string;
  member: LeagueMember;
}

export function MemberMenuButton({
  leagueId,
  member: { user, role },
}: MemberMenuButtonProps): ReactElement {
  const awaitRequest = useLeagueRequest();
  const [setMemberRole] = useSetLeagueMemberRoleMutation();
  const [removeMember] = useRemoveLeagueMemberMutation();
  const memberKey = { id: leagueId, userId: user.id };

  return (
    <MenuButton
      label={`Manage ${user.displayName}`}
      title={user.displayName}
      actions={[
        {
          label: 'Make admin',
          description: 'Admins approve, remove and promote members.',
          icon: 'shield-account-outline',
          isHidden: role === 'admin',
          onPress: () => awaitRequest(setMemberRole({ ...memberKey, body: { role: 'admin' } })),
        },
        {
          label: 'Remove as admin',
          icon: 'shield-off-outline',
          isHidden: role !== 'admin',
          onPress: () => awaitRequest(setMemberRole({ ...memberKey, body: { role: 'member' } })),
        },
        {
          label: 'Remove from league',
          icon: 'account-remove-outline',
          isDestructive: true,
          confirmation: {
            title: `Remove ${user.displayName}?`,
            message: 'Their scores come off the leaderboards.',
            confirmLabel: 'Remove',
          },
          onPress: () => awaitRequest(removeMember(memberKey)),
        },
      ]}
    />
  );
}
