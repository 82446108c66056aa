import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, PagedListLayout } from '@/components/common';
import { FollowRequestButtons } from '@/components/social/FollowRequestButtons';
import { GolferRow } from '@/components/social/GolferRow';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { useFollowRequests } from './profileQueries';

export function FollowRequestsScreen({ navigation }: ScreenProps<'FollowRequests'>): ReactElement {
  const requests = useFollowRequests();

  return (
    <PagedListLayout
      title="Follow requests"
      subtitle="Followers see your profile and posted rounds"
      list={requests}
      shape="cards"
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => (
        <Card style={styles.request}>
          <GolferRow
            golfer={golfer}
            onPress={() => navigation.navigate('GolferProfile', { userId: golfer.id })}
          />
          <FollowRequestButtons key={golfer.id} golfer={golfer} />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title="No requests waiting"
          message="When a golfer asks to follow you, you decide here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  request: { gap: spacing.xs, paddingTop: spacing.xs },
});
