import { useState, type ReactElement } from 'react';

import { DetailLayout, HeroLayout, SegmentedControl } from '@/components/common';
import { UnavailableScreen } from '@/components/social/UnavailableScreen';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import type { ScreenProps } from '@/navigation/routes';
import type { League } from '@/services/api/api';
import { hasErrorStatus } from '@/services/api/apiError';
import { useAppDispatch } from '@/store/hooks';
import { getLeagueCopyKey, refreshLeagues, useGetLeagueQuery } from '@/store/leagues/leagueQueries';

import { describeLeague } from '../leagueText';
import type { LeaderboardKind } from '../standings';
import { useStandings } from '../useStandings';
import { Leaderboard } from './Leaderboard';
import { LeagueActionButton } from './LeagueActionButton';
import { LeagueMenuButton } from './LeagueMenuButton';
import { LeagueNotices } from './LeagueNotices';
import { Podium } from './Podium';

const LEADERBOARD_CHOICES = [
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Net' },
  { value: 'average', label: '30-day average' },
] as const;

function LeaguePage({ league }: { league: League }): ReactElement {
  const dispatch = useAppDispatch();
  const [kind, setKind] = useState<LeaderboardKind>('gross');
  const standings = useStandings(league, kind);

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
  const { leagueId } = route.params;
  const league = useOfflineCopy(getLeagueCopyKey(leagueId), useGetLeagueQuery({ id: leagueId }));

  if (hasErrorStatus(league.error, 404)) {
    return (
      <UnavailableScreen
        title="This league isn't available"
        message="It was deleted, or you're no longer a member."
      />
    );
  }
  return league.data ? (
    <LeaguePage league={league.data} />
  ) : (
    <DetailLayout title="League" query={league} />
  );
}
