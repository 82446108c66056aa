import type { UserListing } from '@/services/api/api';
import { getGolferCopyKey } from '@/store/social/copyKeys';
import { useListFollowPagesInfiniteQuery, type FollowListArgs } from '@/store/social/followQueries';

import { usePagedList, type PagedList } from './usePagedList';

/** The accepted follows of a golfer in one direction, newest first. */
export function useFollowList({ userId, direction }: FollowListArgs): PagedList<UserListing> {
  return usePagedList(
    getGolferCopyKey(userId, direction),
    useListFollowPagesInfiniteQuery({ userId, direction }),
  );
}
