import { calculateGroupLeaderboard, isGroupFinished, type ScoreBasis } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/common';
import { describeLead } from '@/components/group/groupText';
import type { PlayerList } from '@/components/group/useGroupPlayers';
import { CourseArtwork } from '@/components/map/CourseArtwork';

import { GroupStandingRow } from './GroupStandingRow';

const EXPLANATIONS: Record<ScoreBasis, string> = {
  gross: 'Ranked by score to par over the holes each player has scored.',
  net: 'Ranked by score to par, less the handicap strokes received on the holes each player has scored.',
};

const MISSING_PAR_EXPLANATION =
  'This card is missing a par, so players are ranked by strokes over the holes that everyone has scored.';

interface GroupLeaderboardProps {
  players: PlayerList;
  basis: ScoreBasis;
  courseId: string;
}

export function GroupLeaderboard({
  players,
  basis,
  courseId,
}: GroupLeaderboardProps): ReactElement {
  const leaderboard = calculateGroupLeaderboard(players, basis);
  const isParMissing = leaderboard.some(
    ({ entry }) => entry.total !== null && entry.toPar === null,
  );

  return (
    <>
      <Card variant="brand" style={styles.headline}>
        <CourseArtwork variant="backdrop" courseId={courseId} />
        <Column gap="xs" aria-live="polite" style={styles.headlineText}>
          <Row gap="xs">
            <Icon name="crown" size={18} color="gold" />
            <Text variant="captionStrong" color="onBrandVariant">
              {isGroupFinished(players) ? 'Final' : 'Current'} {basis} standings
            </Text>
          </Row>
          <Text role="heading" variant="title" color="onBrand" numberOfLines={3}>
            {describeLead(leaderboard, players)}
          </Text>
        </Column>
      </Card>
      <Card isFlush>
        <View role="list" aria-label="Leaderboard">
          {leaderboard.map((standing) => (
            <GroupStandingRow
              key={standing.entry.player.slot}
              standing={standing}
              players={players}
              basis={basis}
            />
          ))}
        </View>
      </Card>
      <Text variant="caption" color="onSurfaceVariant">
        {isParMissing ? MISSING_PAR_EXPLANATION : EXPLANATIONS[basis]}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 124, flexGrow: 1, maxHeight: 200, justifyContent: 'flex-end' },
  headlineText: { maxWidth: '62%' },
});
