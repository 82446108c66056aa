import { api, type UserListing } from '@/services/api/api';
import { zUserPage } from '@/services/api/generated/schemas/zod.gen';

import { clearCopiesOnSuccess } from './lostAccess';
import { definePagedQuery, type Page, type PageCursor } from '../pagedQuery';

/** A block hides each golfer from the other in every list. */
const BLOCK_TAGS = [
  'Blocks',
  'Comments',
  'Follows',
  'Groups',
  'Leagues',
  'Notifications',
  'Posts',
  'Profiles',
] as const;

export const blockApi = api
  .enhanceEndpoints({
    endpoints: {
      blockUser: {
        invalidatesTags: BLOCK_TAGS,
        onQueryStarted: (_args, lifecycle) => clearCopiesOnSuccess(lifecycle),
      },
      unblockUser: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBlockPages: build.infiniteQuery<Page<UserListing>, void, PageCursor>({
        ...definePagedQuery(zUserPage, () => '/blocks'),
        providesTags: ['Blocks'],
      }),
    }),
  });

export const { useListBlockPagesInfiniteQuery, useUnblockUserMutation } = blockApi;
