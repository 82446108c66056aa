import { useState, type ReactElement } from 'react';

import { Button, Card, QueryStatus, Text, Touchable } from '@/components/common';
import { StandingRow } from '@/components/leaderboard/StandingRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CachedQuery } from '@/hooks/useOfflineCopy';
import type { League } from '@/services/api/api';
import { formatShortDate } from '@/utils/formatDates';

import type { LeaderboardKind, LeagueStanding } from '../standings';

const PAGE_ROW_COUNT = 25;

function describeMethod(kind: LeaderboardKind, league: League): string {
  const startDate = formatShortDate(league.createdAt);
  const methods = {
    gross: `Each member's best round to par since the league began on ${startDate}.`,
    net: `Each member's best round to par after their course handicap, since ${startDate}. It takes an established index.`,
    average: "Each member's average gross score over the last 30 days.",
  };
  return `${methods[kind]} A round counts when it's posted, isn't private, and has all 18 holes holed out.`;
}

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
        {describeMethod(kind, league)}
      </Text>
    </>
  );
}
