import type { ReactElement } from 'react';

import { Button, EmptyState, PagedListLayout, SegmentedControl } from '@/components/common';
import { GolferLinkRow } from '@/components/social/GolferLinkRow';
import { useFollowList } from '@/hooks/useFollowList';
import type { ScreenProps } from '@/navigation/routes';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

import { FollowerActions } from './FollowerActions';
import { useProfile } from './profileQueries';

const DIRECTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowListScreen({ route, navigation }: ScreenProps<'FollowList'>): ReactElement {
  const { userId, direction } = route.params;
  const isOwnList = useAppSelector((state) => selectAccount(state).id === userId);
  const owner = useProfile(userId).data;
  const golfers = useFollowList(route.params);
  const isFollowers = direction === 'followers';

  return (
    <PagedListLayout
      title={isOwnList ? 'Your friends' : owner?.displayName}
      toolbar={
        <SegmentedControl
          label="List"
          choices={DIRECTIONS}
          value={direction}
          onChange={(value) => navigation.setParams({ direction: value })}
        />
      }
      list={golfers}
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => (
        <GolferLinkRow
          golfer={golfer}
          actions={isOwnList && isFollowers ? <FollowerActions golfer={golfer} /> : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="account-multiple-outline"
          title={isFollowers ? 'No followers yet' : 'Not following anyone yet'}
          message="Following a golfer puts their posted rounds in the feed."
        >
          {isOwnList && (
            <Button label="Find golfers" onPress={() => navigation.navigate('GolferSearch')} />
          )}
        </EmptyState>
      }
    />
  );
}
