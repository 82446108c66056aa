import type { ReactElement } from 'react';

import { Avatar, Badge, Card, Column, Icon, IconTile, Row, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { League } from '@/services/api/api';
import { createThemedStyles, spacing } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

import { describeLeague } from './leagueText';
import type { Standing } from './standings';
import { useStandings } from './useStandings';

function StandingLine({ standing }: { standing: Standing }): ReactElement {
  const styles = useStyles();
  const { user, isViewer, isLeader, isUnderPar, positionText, scoreText } = standing;
  return (
    <Row gap="sm">
      <Column align="center" style={styles.position}>
        {isLeader ? (
          <Icon name="crown" size={18} color="onGoldContainer" label="Leader" />
        ) : (
          <Text variant="figureTiny">{positionText}</Text>
        )}
      </Column>
      <Avatar name={user.displayName} size={30} />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {isViewer ? 'You' : user.displayName}
      </Text>
      <Text variant="figureSmall" color={isUnderPar ? 'underPar' : 'onSurface'}>
        {scoreText}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        net
      </Text>
    </Row>
  );
}

/** A league with the top of its net leaderboard and the golfer's own position. */
export function LeagueCard({ league }: { league: League }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const standings = useStandings(league, 'net')?.data ?? [];
  const featuredStandings = standings.filter(
    (standing, index) => standing.scoreText !== null && (index < 2 || standing.isViewer),
  );

  return (
    <Card isFlush onPress={() => navigation.navigate('League', { leagueId: league.id })}>
      <Row gap="md" style={styles.header}>
        <IconTile icon={league.isPrivate ? 'lock' : 'trophy'} tone="onBrand" />
        <Column flex={1}>
          <Text variant="titleSmall" color="onBrand" numberOfLines={2}>
            {league.name}
          </Text>
          <Text variant="caption" color="onBrandVariant">
            {describeLeague(league)}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onBrandVariant" />
      </Row>
      <Column gap="sm" style={styles.body}>
        {featuredStandings.map((standing) => (
          <StandingLine key={standing.user.id} standing={standing} />
        ))}
        {featuredStandings.length === 0 && (
          <Text color="onSurfaceVariant">
            {league.role === 'pending'
              ? 'Waiting for an admin to approve you.'
              : 'Post an 18-hole round to get on the board.'}
          </Text>
        )}
        {league.requestCount > 0 && (
          <Row>
            <Badge
              icon="account-clock-outline"
              tone="warning"
              label={`${formatCount(league.requestCount, 'request')} to join`}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.lg, backgroundColor: colors.brand },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  position: { minWidth: spacing.xl },
  name: { flex: 1 },
}));
