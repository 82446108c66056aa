import type { Post } from '@/services/api/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setOfflineCopy } from '@/store/offlineCopies';
import { getPostCopyKey } from '@/store/social/copyKeys';
import { useGetPostSnapshotQuery } from '@/store/social/postQueries';
import { applyReactionsToPost, type PostSnapshot } from '@/store/social/reactions';
import { selectReactions } from '@/store/social/reactionSelectors';

import { useAppNavigation } from './useAppNavigation';
import { useOfflineCopy, type CachedQuery } from './useOfflineCopy';

/** A post, with the golfer's undelivered kudos and comments applied. */
export function usePost(roundId: string): CachedQuery<Post> {
  const query = useOfflineCopy(getPostCopyKey(roundId), useGetPostSnapshotQuery(roundId));
  const reactions = useAppSelector(selectReactions);
  return { ...query, data: query.data && applyReactionsToPost(query.data, reactions) };
}

/** Opens a listed post. The list's version becomes its offline copy, so it opens without a request. */
export function useOpenPost(): (post: PostSnapshot, section?: 'comments') => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (post, section) => {
    void dispatch(setOfflineCopy(getPostCopyKey(post.id), post));
    navigation.navigate('Post', { roundId: post.id, section });
  };
}
