import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';
import { HOLE_SELECTION_LABELS } from '@/utils/formatGolf';
import { getFirstName, joinDetails } from '@/utils/formatText';

import { useInvitations } from './useInvitations';

/** An invited golfer is usually on the first tee, waiting for the invitation to appear. */
const POLL_INTERVAL_MS = 10_000;

/** A card for each open invitation to a group round. */
export function InvitationCards(): ReactElement[] {
  const navigation = useAppNavigation();
  const { data: invitations = [] } = useInvitations(useIsFocused() ? POLL_INTERVAL_MS : 0);

  return invitations.map(({ groupId, owner, courseName, holesPlayed }) => (
    <Card key={groupId} variant="tinted" style={styles.card}>
      <ListRow
        leading={<Avatar name={owner.displayName} size={44} />}
        title={`${getFirstName(owner.displayName)} invited you to play`}
        subtitle={joinDetails(courseName, HOLE_SELECTION_LABELS[holesPlayed])}
        onPress={() => navigation.navigate('GroupInvitation', { groupId })}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
