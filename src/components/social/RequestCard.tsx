import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { UserSummary } from '@/services/api/api';
import { spacing } from '@/theme';

import { GolferRow } from './GolferRow';

interface RequestCardProps {
  golfer: UserSummary;
  /** The controls that answer the request. */
  children: ReactNode;
}

/** A request to follow the golfer or to join their league. */
export function RequestCard({ golfer, children }: RequestCardProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <GolferRow
        golfer={golfer}
        onPress={() => navigation.navigate('GolferProfile', { userId: golfer.id })}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
