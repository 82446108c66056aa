import { canManageMember, type LeagueRole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { EmptyState, ListLayout } from '@/components/common';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import type { ScreenProps } from '@/navigation/routes';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { getLeagueCopyKey, useListLeagueMembersQuery } from '@/store/leagues/leagueQueries';

import { MemberRow } from './MemberRow';

const ROLE_ORDER: LeagueRole[] = ['pending', 'owner', 'admin', 'member'];

export function LeagueMembersScreen({ route }: ScreenProps<'LeagueMembers'>): ReactElement {
  const { leagueId } = route.params;
  const viewerId = useAppSelector((state) => selectAccount(state).id);
  const query = useOfflineCopy(
    getLeagueCopyKey(leagueId, 'members'),
    useListLeagueMembersQuery({ id: leagueId }),
  );
  const members = query.data?.items;
  const viewerRole = members?.find(({ user }) => user.id === viewerId)?.role ?? 'none';

  return (
    <ListLayout
      title="Members"
      query={query}
      onRefresh={query.refetch}
      items={
        members && ROLE_ORDER.flatMap((role) => members.filter((member) => member.role === role))
      }
      getKey={({ user }) => user.id}
      renderItem={(member) => (
        <MemberRow
          leagueId={leagueId}
          member={member}
          isManageable={canManageMember(viewerRole, member.role)}
        />
      )}
      emptyState={
        <EmptyState
          icon="account-multiple-outline"
          title="No members yet"
          message="Share the invite code to bring golfers in."
        />
      }
    />
  );
}
