import { api, type Comment, type Post, type UserListing } from '@/services/api/api';
import { hasErrorStatus } from '@/services/api/apiError';
import {
  zCommentPage,
  zPost,
  zPostPage,
  zUserPage,
} from '@/services/api/generated/schemas/zod.gen';

import { getPostCopyKey } from './copyKeys';
import { clearCopiesOfRemovedPosts, clearCopiesOnRefusal, POST_LISTS_TAG } from './lostAccess';
import type { PostSnapshot } from './reactions';
import { addResponseMeta, definePagedQuery, type Page, type PageCursor } from '../pagedQuery';

/** A delivered reaction refetches the open post only. After a 404 the lists are stale too. */
function getReactionTags(_result: unknown, error: unknown): ('Comments' | 'Posts')[] {
  if (hasErrorStatus(error, 404)) return ['Comments', 'Posts'];
  return error ? [] : ['Comments'];
}

export const postApi = api
  .enhanceEndpoints({
    endpoints: {
      giveKudos: { invalidatesTags: getReactionTags },
      removeKudos: { invalidatesTags: getReactionTags },
      putComment: { invalidatesTags: getReactionTags },
      deleteComment: { invalidatesTags: getReactionTags },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFeedPages: build.infiniteQuery<Page<Post>, void, PageCursor>({
        ...definePagedQuery(zPostPage, () => '/feed'),
        providesTags: [POST_LISTS_TAG],
        onQueryStarted: (_args, lifecycle) => clearCopiesOfRemovedPosts(lifecycle),
      }),
      listUserPostPages: build.infiniteQuery<Page<Post>, string, PageCursor>({
        ...definePagedQuery(zPostPage, (userId: string) => `/users/${userId}/posts`),
        providesTags: [POST_LISTS_TAG],
      }),
      getPostSnapshot: build.query<PostSnapshot, string>({
        query: (roundId) => ({ url: `/posts/${roundId}` }),
        rawResponseSchema: zPost,
        transformResponse: addResponseMeta<Post>,
        providesTags: ['Posts', 'Comments'],
        onQueryStarted: (roundId, lifecycle) =>
          clearCopiesOnRefusal(lifecycle, [getPostCopyKey(roundId)]),
      }),
      listCommentPages: build.infiniteQuery<Page<Comment>, string, PageCursor>({
        ...definePagedQuery(zCommentPage, (roundId: string) => `/posts/${roundId}/comments`),
        providesTags: ['Comments'],
      }),
      listKudosPages: build.infiniteQuery<Page<UserListing>, string, PageCursor>({
        ...definePagedQuery(zUserPage, (roundId: string) => `/posts/${roundId}/kudos`),
        providesTags: ['Comments', 'Follows'],
      }),
    }),
  });

export const {
  useGetPostSnapshotQuery,
  useListCommentPagesInfiniteQuery,
  useListFeedPagesInfiniteQuery,
  useListKudosPagesInfiniteQuery,
  useListUserPostPagesInfiniteQuery,
} = postApi;
