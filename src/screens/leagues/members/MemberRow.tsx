import { canManageMember } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common';
import { GolferRow } from '@/components/social/GolferRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League, LeagueMember } from '@/services/api/api';

import { MemberMenuButton } from './MemberMenuButton';

interface MemberRowProps {
  league: League;
  member: LeagueMember;
}

export function MemberRow({ league, member }: MemberRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { user, role } = member;

  return (
    <GolferRow
      golfer={user}
      trailing={
        <>
          {role === 'owner' && <Badge label="Owner" tone="warning" />}
          {role === 'admin' && <Badge label="Admin" />}
        </>
      }
      actions={
        canManageMember(league.role, role) && (
          // The key closes an open menu when the list recycles the row for another member.
          <MemberMenuButton key={user.id} leagueId={league.id} member={member} />
        )
      }
      onPress={() => navigation.navigate('GolferProfile', { userId: user.id })}
    />
  );
}
