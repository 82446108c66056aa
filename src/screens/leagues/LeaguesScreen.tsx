import type { ReactElement } from 'react';

import { Button, EmptyState, IconButton, ListLayout, ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useAppDispatch } from '@/store/hooks';
import {
  LEAGUES_COPY_KEY,
  refreshLeagues,
  useListLeaguesQuery,
} from '@/store/leagues/leagueQueries';

import { LeagueCard } from './LeagueCard';

export function LeaguesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const leagues = useOfflineCopy(LEAGUES_COPY_KEY, useListLeaguesQuery());
  const openLeagueForm = (): void => navigation.navigate('LeagueForm');
  useRefetchOnReturn(() => dispatch(refreshLeagues()));

  return (
    <ListLayout
      variant="tab"
      title="Leagues"
      actions={<IconButton icon="plus" label="New league" onPress={openLeagueForm} />}
      query={leagues}
      onRefresh={() => dispatch(refreshLeagues())}
      items={leagues.data?.items}
      shape="cards"
      getKey={(league) => league.id}
      renderItem={(league) => <LeagueCard league={league} />}
      emptyState={
        <EmptyState
          title="Play for something"
          message="Start a league for your club or your regular group, and see who leads on gross, net and average."
        >
          <Button label="Create a league" onPress={openLeagueForm} />
        </EmptyState>
      }
      listFooter={
        leagues.data && (
          <RowGroup>
            <ListRow
              icon="ticket-confirmation-outline"
              title="Join with a code"
              onPress={() => navigation.navigate('JoinLeague')}
            />
            <ListRow
              icon="magnify"
              title="Find a public league"
              onPress={() => navigation.navigate('LeagueSearch')}
            />
          </RowGroup>
        )
      }
    />
  );
}
