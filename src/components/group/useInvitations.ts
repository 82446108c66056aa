import { useOfflineCopy, type CachedQuery } from '@/hooks/useOfflineCopy';
import type { GroupInvitation } from '@/services/api/api';
import { useListGroupInvitationsQuery } from '@/store/groups/groupQueries';
import { getMemberOutboxKey } from '@/store/groups/outboxKeys';
import { useAppSelector } from '@/store/hooks';
import { selectPendingEntries } from '@/store/sync/syncSlice';

/** The golfer's open invitations, without those whose answer is still in the outbox. */
export function useInvitations(
  pollIntervalMs = 0,
): CachedQuery<GroupInvitation[]> & { isFetching: boolean } {
  const query = useListGroupInvitationsQuery(undefined, {
    pollingInterval: pollIntervalMs,
    skipPollingIfUnfocused: true,
  });
  const { data, error, refetch } = useOfflineCopy('groupInvitations', query);
  const pendingEntries = useAppSelector(selectPendingEntries);

  function isUnanswered({ groupId }: GroupInvitation): boolean {
    return !pendingEntries.some(({ key }) => key.startsWith(getMemberOutboxKey(groupId)));
  }

  return { data: data?.items.filter(isUnanswered), error, refetch, isFetching: query.isFetching };
}
