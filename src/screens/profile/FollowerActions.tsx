import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common';
import { FollowButton } from '@/components/social/FollowButton';
import { GolferMenuButton } from '@/components/social/GolferMenuButton';
import type { UserListing } from '@/services/api/api';
import { spacing } from '@/theme';

/** Follow back, and the menu that removes or blocks the follower. */
export function FollowerActions({ golfer }: { golfer: UserListing }): ReactElement {
  return (
    <Row style={styles.actions}>
      {golfer.followStatus !== 'accepted' && <FollowButton golfer={golfer} isCompact />}
      <GolferMenuButton golfer={golfer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
});
