import { useState, type ReactElement } from 'react';

import { Button, Card, QueryStatus, Text, Touchable } from '@/components/common';
import { StandingRow } from '@/components/leaderboard/StandingRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CachedQuery } from '@/hooks/useOfflineCopy';
import type { League } from '@/services/api/api';

import type { LeaderboardKind, LeagueStanding } from '../standings';
import { describeMethod } from './leaderboardKinds';

const PAGE_ROW_COUNT = 25;

interface LeaderboardProps {
  league: League;
  kind: LeaderboardKind;
  standings: CachedQuery<LeagueStanding[]>;
}

export function Leaderboard({ league, kind, standings }: LeaderboardProps): ReactElement {
  const navigation = useAppNavigation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  if (!standings.data) return <QueryStatus query={standings} />;

  const shownStandings = standings.data.filter(
    (standing, index) => index < rowCount || standing.isViewer,
  );

  function openStanding({ roundId, userId }: LeagueStanding): void {
    if (roundId) navigation.navigate('Post', { roundId });
    else navigation.navigate('GolferProfile', { userId });
  }

  return (
    <>
      <QueryStatus query={standings} />
      <Card isFlush>
        {shownStandings.map((standing) => (
          <Touchable key={standing.userId} onPress={() => openStanding(standing)}>
            <StandingRow standing={standing} />
          </Touchable>
        ))}
      </Card>
      {shownStandings.length < standings.data.length && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      <Text variant="caption" color="onSurfaceVariant">
        {describeMethod(kind, league)} A round counts when it&apos;s posted, isn&apos;t private, and
        has all 18 holes holed out.
      </Text>
    </>
  );
}
