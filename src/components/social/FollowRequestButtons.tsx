import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/common';
import type { UserSummary } from '@/services/api/api';
import { useAppSelector } from '@/store/hooks';
import { selectIsRelationQueued } from '@/store/social/relationshipActions';

import { QueuedBadge } from './QueuedBadge';
import { useRelationshipChange } from './useRelationshipChange';

const ANSWERS = [
  { label: 'Decline', operation: 'removeFollower', variant: 'outlined' },
  { label: 'Approve', operation: 'approveFollower', variant: 'tonal' },
] as const;

export function FollowRequestButtons({ golfer }: { golfer: UserSummary }): ReactElement {
  const isQueued = useAppSelector((state) => selectIsRelationQueued(state, 'follower', golfer.id));
  const { runningOperation, runOperation } = useRelationshipChange(golfer);
  if (isQueued) return <QueuedBadge />;

  return (
    <Row gap="sm">
      {ANSWERS.map(({ label, operation, variant }) => (
        <Button
          key={operation}
          label={label}
          spokenLabel={`${label} ${golfer.displayName}`}
          variant={variant}
          isCompact
          isLoading={runningOperation === operation}
          onPress={() => runOperation(operation)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
