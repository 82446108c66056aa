import { useState, type ReactElement } from 'react';

import { Button, HeroLayout, SegmentedControl } from '@/components/common';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useTextShare } from '@/hooks/useTextShare';
import type { ScreenProps } from '@/navigation/routes';
import type { League } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { refreshLeagues } from '@/store/leagues/leagueQueries';

import { describeLeague, formatInvitation } from '../leagueText';
import type { LeaderboardKind } from '../standings';
import { useStandings } from '../useStandings';
import { Leaderboard } from './Leaderboard';
import { LeagueMenuButton } from './LeagueMenuButton';
import { LeagueNotices } from './LeagueNotices';
import { Podium } from './Podium';
import { LeagueLoader } from '../LeagueLoader';
import { LEADERBOARD_CHOICES } from './leaderboardKinds';
import { LeaguePreview } from './LeaguePreview';

function LeaguePage({ league }: { league: League }): ReactElement {
  const dispatch = useAppDispatch();
  const shareText = useTextShare();
  const [kind, setKind] = useState<LeaderboardKind>('gross');
  const standings = useStandings(league, kind);
  useRefetchOnReturn(() => dispatch(refreshLeagues()));

  const { name, inviteCode } = league;
  if (!standings || !inviteCode) return <LeaguePreview league={league} />;
  return (
    <HeroLayout
      title={name}
      subtitle={describeLeague(league)}
      actions={<LeagueMenuButton league={league} />}
      hero={<Podium standings={standings.data ?? []} />}
      footer={
        <Button
          label={`Invite with code ${inviteCode}`}
          icon="share-variant"
          variant="outlined"
          onPress={() => shareText(formatInvitation(name, inviteCode))}
        />
      }
      onRefresh={() => dispatch(refreshLeagues())}
    >
      <LeagueNotices league={league} />

      <SegmentedControl
        label="Leaderboard"
        choices={LEADERBOARD_CHOICES}
        value={kind}
        onChange={setKind}
      />
      <Leaderboard league={league} kind={kind} standings={standings} />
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
