import { isThisWeek } from 'date-fns/isThisWeek';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useListPracticeSessionsQuery } from '@/store/practice/practiceQueries';
import { spacing } from '@/theme';

/** The way to Practice, as the narrower card of a row. */
export function PracticeCard(): ReactElement {
  const navigation = useAppNavigation();
  const { data: sessions = [] } = useListPracticeSessionsQuery();
  const weekSessionCount = sessions.filter(({ createdAt }) => isThisWeek(createdAt)).length;

  return (
    <Card onPress={() => navigation.navigate('Practice')} style={styles.card}>
      <Icon name="bullseye-arrow" size={24} color="primary" />
      <Column>
        <Text variant="bodyStrong">Practice</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {weekSessionCount > 0 ? `${weekSessionCount} this week` : 'Log a drill'}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 2, gap: spacing.xs, justifyContent: 'space-between' },
});
