import { api, type Post } from '@/services/api/api';
import { hasErrorStatus } from '@/services/api/apiError';

import { FEED_COPY_KEY, getGolferCopyKey, getPostCopyKey } from './copyKeys';
import type { AppDispatch } from '../createStore';
import { clearOfflineCopies, readOfflineCopy } from '../offlineCopies';
import type { Page } from '../pagedQuery';

// `useOfflineCopy` deletes the copy of a refused request. These handlers delete the related copies.

export const POST_LISTS_TAG = { type: 'Posts', id: 'lists' } as const;

/** The part of the second argument of `onQueryStarted` that this module uses. */
interface RequestLifecycle<Data = unknown> {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: Data }>;
}

interface Feed {
  pages: Page<Post>[];
}

/** For a mutation that ends the golfer's access to data. Its caller reports a failure. */
export function clearCopiesOnSuccess(
  { dispatch, queryFulfilled }: RequestLifecycle,
  keyPrefixes?: string[],
): Promise<void> {
  return queryFulfilled.then(
    () => dispatch(clearOfflineCopies(keyPrefixes)),
    () => undefined,
  );
}

/** For the query of a post or a profile. It also refetches the lists that may include the subject. */
export async function clearCopiesOnRefusal(
  { dispatch, queryFulfilled }: RequestLifecycle,
  keyPrefixes: string[],
): Promise<void> {
  await queryFulfilled.catch(async ({ error }: { error: unknown }) => {
    if (!hasErrorStatus(error, 403, 404)) return;
    await dispatch(clearOfflineCopies(keyPrefixes));
    dispatch(api.util.invalidateTags([POST_LISTS_TAG]));
  });
}

function listPosts(feed: Feed): Post[] {
  return feed.pages.flatMap((page) => page.items);
}

/** The server announces no removal, block or deletion. The post's absence from the feed implies it. */
export async function clearCopiesOfRemovedPosts({
  dispatch,
  queryFulfilled,
}: RequestLifecycle<Feed>): Promise<void> {
  const [storedFeed, response] = await Promise.all([
    dispatch(readOfflineCopy<Feed>(FEED_COPY_KEY)),
    queryFulfilled.catch(() => null),
  ]);
  if (!storedFeed || !response) return;

  const listedIds = new Set(listPosts(response.data).map((post) => post.id));
  const keyPrefixes = listPosts(storedFeed)
    .filter((post) => !listedIds.has(post.id))
    .flatMap((post) => [getPostCopyKey(post.id), getGolferCopyKey(post.author.id)]);
  if (keyPrefixes.length > 0) await dispatch(clearOfflineCopies(keyPrefixes));
}
