import { useOfflineCopy, type CachedQuery } from '@/hooks/useOfflineCopy';
import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import type { Post, Profile, UserListing } from '@/services/api/api';
import { getGolferCopyKey } from '@/store/social/copyKeys';
import { useListFollowRequestPagesInfiniteQuery } from '@/store/social/followQueries';
import { useGetProfileQuery } from '@/store/social/golferQueries';
import { useListUserPostPagesInfiniteQuery } from '@/store/social/postQueries';

export function useProfile(userId: string): CachedQuery<Profile> {
  return useOfflineCopy(getGolferCopyKey(userId, 'profile'), useGetProfileQuery({ id: userId }));
}

export function useGolferPosts(userId: string): PagedList<Post> {
  return usePagedList(getGolferCopyKey(userId, 'posts'), useListUserPostPagesInfiniteQuery(userId));
}

export function useFollowRequests(): PagedList<UserListing> {
  return usePagedList('followRequests', useListFollowRequestPagesInfiniteQuery());
}
