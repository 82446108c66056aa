import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import {
  Button,
  EmptyState,
  IconTile,
  ListLayout,
  ListRow,
  SearchField,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { useSearchLeaguesQuery } from '@/store/leagues/leagueQueries';

import { describeLeague } from '../leagueText';

const DEBOUNCE_DELAY_MS = 250;

export function LeagueSearchScreen({ navigation }: ScreenProps<'LeagueSearch'>): ReactElement {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  const { data, error, refetch } = useSearchLeaguesQuery({ query });
  const leagues = error ? undefined : data?.items;

  return (
    <ListLayout
      title="Public leagues"
      toolbar={<SearchField label="League or club name" value={text} onChangeText={setText} />}
      query={{ data: leagues, error, refetch }}
      items={leagues}
      getKey={(league) => league.id}
      renderItem={(league) => (
        <ListRow
          leading={<IconTile icon="trophy" />}
          title={league.name}
          subtitle={describeLeague(league)}
          value={league.role === 'none' ? undefined : 'Joined'}
          onPress={() => navigation.navigate('League', { leagueId: league.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="trophy-outline"
          title={query ? 'No public league by that name' : 'No public leagues yet'}
          message="A private league needs its code. Or start one of your own."
        >
          <Button
            label="Create a league"
            variant="outlined"
            onPress={() => navigation.replace('LeagueForm')}
          />
        </EmptyState>
      }
    />
  );
}
