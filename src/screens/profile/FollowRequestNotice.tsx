import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PagedList } from '@/hooks/usePagedList';
import type { UserListing } from '@/services/api/api';
import { formatCount } from '@/utils/formatNumbers';

export function FollowRequestNotice({
  requests,
}: {
  requests: PagedList<UserListing>;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const golfers = requests.data ?? [];
  const [newestGolfer] = golfers;
  if (!newestGolfer) return null;

  return (
    <Notice
      icon="account-clock-outline"
      title={
        requests.hasMore
          ? `${golfers.length}+ follow requests`
          : formatCount(golfers.length, 'follow request')
      }
      message={`${golfers.length === 1 ? 'From' : 'The latest is from'} ${newestGolfer.displayName}`}
      onPress={() => navigation.navigate('FollowRequests')}
    />
  );
}
