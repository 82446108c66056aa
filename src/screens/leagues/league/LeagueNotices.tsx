import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League } from '@/services/api/api';
import { useJoinLeagueMutation } from '@/store/leagues/leagueQueries';

import { describeRequests } from '../leagueText';
import { useLeagueRequest } from '../useLeagueRequest';

/** What in the league waits for a member's answer. */
export function LeagueNotices({ league }: { league: League }): ReactElement {
  const navigation = useAppNavigation();
  const awaitRequest = useLeagueRequest();
  const [joinLeague, { isLoading }] = useJoinLeagueMutation();

  return (
    <>
      {league.requestCount > 0 && (
        <Notice
          icon="account-clock-outline"
          tone="warning"
          message={describeRequests(league.requestCount)}
          onPress={() => navigation.navigate('LeagueMembers', { leagueId: league.id })}
        />
      )}
      {league.isPrivate && !league.isSharingFollowerScores && (
        <>
          <Notice
            icon="lock-outline"
            title="This league is private now"
            message="If you agree, members also see the scores that you share only with followers, without the course, date or card."
          />
          <Button
            label="Show those scores"
            variant="tonal"
            isCompact
            isLoading={isLoading}
            onPress={() => awaitRequest(joinLeague({ id: league.id }))}
          />
        </>
      )}
    </>
  );
}
