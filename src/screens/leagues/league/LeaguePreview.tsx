import type { ReactElement } from 'react';

import { Button, IconTile, ListRow, Notice, RowGroup, SectionHeader } from '@/components/common';
import { HeadlineLayout } from '@/components/social/HeadlineLayout';
import type { League } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshLeagues, useJoinLeagueMutation } from '@/store/leagues/leagueQueries';

import { describeLeague } from '../leagueText';
import { SharingNotice } from '../SharingNotice';
import { useLeagueRequest } from '../useLeagueRequest';
import { describeMethod, LEADERBOARD_CHOICES } from './leaderboardKinds';
import { useLeaveLeague } from './useLeaveLeague';

/** The page of a league for a golfer who isn't a member, or whose request is pending. */
export function LeaguePreview({ league }: { league: League }): ReactElement {
  const dispatch = useAppDispatch();
  const awaitRequest = useLeagueRequest();
  const [joinLeague, { isLoading }] = useJoinLeagueMutation();
  const { leaveLeague, isLeaving } = useLeaveLeague(league.id);
  const isPending = league.role === 'pending';

  return (
    <HeadlineLayout
      title={league.name}
      subtitle={describeLeague(league)}
      onRefresh={() => dispatch(refreshLeagues())}
      footer={
        isPending ? (
          <Button
            label="Cancel request"
            variant="outlined"
            isLoading={isLeaving}
            onPress={leaveLeague}
          />
        ) : (
          <Button
            label="Join league"
            isLoading={isLoading}
            onPress={() => awaitRequest(joinLeague({ id: league.id }))}
          />
        )
      }
    >
      {isPending && (
        <Notice
          icon="account-clock-outline"
          tone="warning"
          title="Request sent"
          message="You'll get a notification when an admin approves it."
        />
      )}
      <SectionHeader title="Members compete on" />
      <RowGroup>
        {LEADERBOARD_CHOICES.map(({ value, label, tileIcon }) => (
          <ListRow
            key={value}
            leading={<IconTile icon={tileIcon} />}
            title={label}
            subtitle={describeMethod(value, league)}
          />
        ))}
      </RowGroup>
      <SharingNotice isPrivate={league.isPrivate} />
    </HeadlineLayout>
  );
}
