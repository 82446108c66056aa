import { useState, type ReactElement } from 'react';

import { HeroLayout, SegmentedControl } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import type { League } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshLeagues } from '@/store/leagues/leagueQueries';

import { describeLeague } from '../leagueText';
import type { LeaderboardKind } from '../standings';
import { useStandings } from '../useStandings';
import { Leaderboard } from './Leaderboard';
import { LeagueActionButton } from './LeagueActionButton';
import { LeagueMenuButton } from './LeagueMenuButton';
import { LeagueNotices } from './LeagueNotices';
import { Podium } from './Podium';
import { LeagueLoader } from '../LeagueLoader';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';

const LEADERBOARD_CHOICES = [
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Net' },
  { value: 'average', label: '30-day average' },
] as const;

function LeaguePage({ league }: { league: League }): ReactElement {
  const dispatch = useAppDispatch();
  const [kind, setKind] = useState<LeaderboardKind>('gross');
  const standings = useStandings(league, kind);
  useRefetchOnReturn(() => dispatch(refreshLeagues()));

  return (
    <HeroLayout
      title={league.name}
      subtitle={describeLeague(league)}
      actions={standings && <LeagueMenuButton league={league} />}
      hero={<Podium standings={standings?.data ?? []} />}
      footer={<LeagueActionButton league={league} />}
      onRefresh={() => dispatch(refreshLeagues())}
    >
      <LeagueNotices league={league} />
      {standings && (
        <>
          <SegmentedControl
            label="Leaderboard"
            choices={LEADERBOARD_CHOICES}
            value={kind}
            onChange={setKind}
          />
          <Leaderboard league={league} kind={kind} standings={standings} />
        </>
      )}
    </HeroLayout>
  );
}

export function LeagueScreen({ route }: ScreenProps<'League'>): ReactElement {
  return (
    <LeagueLoader leagueId={route.params.leagueId}>
      {(league) => <LeaguePage league={league} />}
    </LeagueLoader>
  );
}
