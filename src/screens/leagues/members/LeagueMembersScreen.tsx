import type { LeagueRole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ListLayout, SectionHeader } from '@/components/common';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import type { ScreenProps } from '@/navigation/routes';
import type { League, LeagueMember } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import {
  getLeagueCopyKey,
  refreshLeagues,
  useListLeagueMembersQuery,
} from '@/store/leagues/leagueQueries';
import { formatCount } from '@/utils/formatNumbers';

import { LeagueLoader } from '../LeagueLoader';
import { InviteCard } from './InviteCard';
import { JoinRequests } from './JoinRequests';
import { MemberRow } from './MemberRow';

/** The members who have one of `roles`, in the order of `roles`. */
function filterByRoles(members: LeagueMember[], roles: LeagueRole[]): LeagueMember[] {
  return roles.flatMap((role) => members.filter((member) => member.role === role));
}

function LeagueMembers({ league }: { league: League }): ReactElement {
  const dispatch = useAppDispatch();
  const { id, name, inviteCode } = league;
  const query = useOfflineCopy(getLeagueCopyKey(id, 'members'), useListLeagueMembersQuery({ id }));
  const members = query.data && filterByRoles(query.data.items, ['owner', 'admin', 'member']);
  const requests = filterByRoles(query.data?.items ?? [], ['pending']);

  return (
    <ListLayout
      title="Members"
      subtitle={name}
      query={query}
      onRefresh={() => dispatch(refreshLeagues())}
      items={members}
      getKey={({ user }) => user.id}
      renderItem={(member) => <MemberRow league={league} member={member} />}
    >
      {inviteCode && <InviteCard leagueName={name} inviteCode={inviteCode} />}
      {requests.length > 0 && <JoinRequests leagueId={id} requests={requests} />}
      {members && <SectionHeader title={formatCount(members.length, 'member')} />}
    </ListLayout>
  );
}

export function LeagueMembersScreen({ route }: ScreenProps<'LeagueMembers'>): ReactElement {
  return (
    <LeagueLoader leagueId={route.params.leagueId}>
      {(league) => <LeagueMembers league={league} />}
    </LeagueLoader>
  );
}
