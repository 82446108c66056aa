import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import type { UserListing } from '@/services/api/api';
import { getPostCopyKey } from '@/store/social/copyKeys';
import { useListKudosPagesInfiniteQuery } from '@/store/social/postQueries';

/** The golfers who gave a post kudos, newest first. */
export function useKudosList(roundId: string): PagedList<UserListing> {
  return usePagedList(getPostCopyKey(roundId, 'kudos'), useListKudosPagesInfiniteQuery(roundId));
}
