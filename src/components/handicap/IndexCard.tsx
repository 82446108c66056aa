import { HANDICAP_WINDOW_SIZE, listIndexHistory } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { Card, Row, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';
import { selectIsRestoring } from '@/store/sync/syncSlice';
import { formatHandicapIndex } from '@/utils/formatGolf';

import { formatMissingScoreCount } from './handicapText';

/** The index and its recent trend, as the wider card of a row. */
export function IndexCard(): ReactElement {
  const navigation = useAppNavigation();
  const { handicapIndex, entries } = useAppSelector(selectHandicapRecord);
  const isRestoring = useAppSelector(selectIsRestoring);
  const recentHistory = listIndexHistory(entries.slice(-HANDICAP_WINDOW_SIZE));

  return (
    <Card onPress={() => navigation.navigate('Handicap')} style={styles.card}>
      <Text variant="caption" color="onSurfaceVariant">
        Handicap index
      </Text>
      {handicapIndex === null && !isRestoring ? (
        <Text variant="bodyStrong">
          {'Not yet established\n'}
          <Text variant="caption" color="onSurfaceVariant">
            {formatMissingScoreCount(entries.length)} to go
          </Text>
        </Text>
      ) : (
        <Row gap="sm" justify="space-between">
          <Text variant="figureLarge">{formatHandicapIndex(handicapIndex)}</Text>
          <Sparkline values={recentHistory.map(({ indexAfter }) => indexAfter)} minSpan={1} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 3, justifyContent: 'space-between' },
});
