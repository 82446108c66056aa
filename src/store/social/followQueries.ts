import { api, type UserListing } from '@/services/api/api';
import { zUserPage } from '@/services/api/generated/schemas/zod.gen';

import { FEED_COPY_KEY, getGolferCopyKey, POST_COPY_PREFIX } from './copyKeys';
import { clearCopiesOnSuccess } from './lostAccess';
import { definePagedQuery, type Page, type PageCursor } from '../pagedQuery';

export interface FollowListArgs {
  userId: string;
  direction: 'followers' | 'following';
}

const RELATIONSHIP_TAGS = ['Follows', 'Profiles', 'Notifications'] as const;

/** Following a golfer decides which of their rounds the feed and public leaderboards include. */
const ACCESS_TAGS = [...RELATIONSHIP_TAGS, 'Posts', 'Leagues'] as const;

export const followApi = api
  .enhanceEndpoints({
    endpoints: {
      followUser: { invalidatesTags: ACCESS_TAGS },
      unfollowUser: {
        invalidatesTags: ACCESS_TAGS,
        onQueryStarted: ({ id }, lifecycle) =>
          clearCopiesOnSuccess(lifecycle, [FEED_COPY_KEY, POST_COPY_PREFIX, getGolferCopyKey(id)]),
      },
      approveFollower: { invalidatesTags: RELATIONSHIP_TAGS },
      removeFollower: { invalidatesTags: RELATIONSHIP_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFollowPages: build.infiniteQuery<Page<UserListing>, FollowListArgs, PageCursor>({
        ...definePagedQuery(
          zUserPage,
          ({ userId, direction }: FollowListArgs) => `/users/${userId}/${direction}`,
        ),
        providesTags: ['Follows'],
      }),
      listFollowRequestPages: build.infiniteQuery<Page<UserListing>, void, PageCursor>({
        ...definePagedQuery(zUserPage, () => '/follow-requests'),
        providesTags: ['Follows'],
      }),
    }),
  });

export const { useListFollowPagesInfiniteQuery, useListFollowRequestPagesInfiniteQuery } =
  followApi;
