import type { ReactElement } from 'react';

import { Button, EmptyState, Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League } from '@/services/api/api';
import { useJoinLeagueMutation } from '@/store/leagues/leagueQueries';

import { describeRequests, PRIVATE_LEAGUE_DISCLOSURE } from '../leagueText';
import { useLeagueRequest } from '../useLeagueRequest';

/** Why the golfer sees no leaderboard, or what in the league waits for their answer. */
export function LeagueNotices({ league }: { league: League }): ReactElement {
  const navigation = useAppNavigation();
  const awaitRequest = useLeagueRequest();
  const [joinLeague, { isLoading }] = useJoinLeagueMutation();

  if (league.role === 'none') {
    return (
      <EmptyState
        icon="podium"
        title="Join to see the leaderboards"
        message="Members compete on gross, net and their 30-day average."
      />
    );
  }
  if (league.role === 'pending') {
    return (
      <EmptyState
        icon="account-clock-outline"
        title="Request sent"
        message="You'll hear in your inbox when an admin approves it."
      />
    );
  }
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
            message={`Nothing more of yours shows until you agree to this: ${PRIVATE_LEAGUE_DISCLOSURE}`}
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
