import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Divider, Icon, Row, Text } from '@/components/common';
import { StandingRow } from '@/components/leaderboard/StandingRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { CachedQuery } from '@/hooks/useOfflineCopy';
import type { League } from '@/services/api/api';
import { spacing } from '@/theme';

import { LeagueBanner } from './LeagueBanner';
import { describeRequests } from './leagueText';
import { useStandings } from './useStandings';

const FEATURED_POSITION_COUNT = 2;

function describeEmptyLeaderboard(standings: CachedQuery<unknown> | null): string {
  if (!standings) return 'Waiting for an admin to approve you.';
  if (standings.data) return 'Post an 18-hole round to get on the board.';
  return standings.error ? "The leaderboard didn't load." : 'Loading the leaderboard…';
}

/** A league with the top of its gross leaderboard and the golfer's own position. */
export function LeagueCard({ league }: { league: League }): ReactElement {
  const navigation = useAppNavigation();
  const standings = useStandings(league, 'gross');
  const featuredStandings = (standings?.data ?? []).filter(
    ({ position, isViewer }, index) =>
      position !== null && (index < FEATURED_POSITION_COUNT || isViewer),
  );

  return (
    <Card isFlush onPress={() => navigation.navigate('League', { leagueId: league.id })}>
      <LeagueBanner
        league={league}
        trailing={<Icon name="chevron-right" color="onBrandVariant" />}
      />
      {featuredStandings.map((standing) => (
        <StandingRow key={standing.userId} standing={standing} />
      ))}
      {featuredStandings.length === 0 && (
        <Text color="onSurfaceVariant" style={styles.section}>
          {describeEmptyLeaderboard(standings)}
        </Text>
      )}
      {league.requestCount > 0 && (
        <>
          <Divider />
          <Row style={styles.section}>
            <Badge
              icon="account-clock-outline"
              tone="warning"
              label={describeRequests(league.requestCount)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
