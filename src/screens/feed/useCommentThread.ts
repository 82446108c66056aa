import { usePagedList, type PagedList } from '@/hooks/usePagedList';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { getPostCopyKey } from '@/store/social/copyKeys';
import { useListCommentPagesInfiniteQuery } from '@/store/social/postQueries';
import { applyReactionsToThread, type ThreadComment } from '@/store/social/reactions';
import { selectReactions } from '@/store/social/reactionSelectors';

export interface CommentThread extends Omit<PagedList<unknown>, 'data'> {
  /** Oldest first. Until `isLoaded` these are only the comments written on this phone. */
  comments: ThreadComment[];
  isLoaded: boolean;
}

export function useCommentThread(roundId: string): CommentThread {
  const { id, username, displayName } = useAppSelector(selectAccount);
  const reactions = useAppSelector(selectReactions);
  const { data, ...list } = usePagedList(
    getPostCopyKey(roundId, 'comments'),
    useListCommentPagesInfiniteQuery(roundId),
  );

  const snapshot = { roundId, comments: data ?? [], requestedAt: list.requestedAt };
  const author = { id, username: username ?? '', displayName };
  return {
    ...list,
    comments: applyReactionsToThread(snapshot, reactions, author),
    isLoaded: data !== undefined,
  };
}
