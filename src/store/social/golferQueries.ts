import { api } from '@/services/api/api';

import { getGolferCopyKey } from './copyKeys';
import { clearCopiesOnRefusal } from './lostAccess';

export const golferApi = api.enhanceEndpoints({
  endpoints: {
    searchUsers: { providesTags: ['Profiles'] },
    getUser: { providesTags: ['Profiles'] },
    getProfile: {
      providesTags: ['Profiles'],
      onQueryStarted: ({ id }, lifecycle) =>
        clearCopiesOnRefusal(lifecycle, [getGolferCopyKey(id)]),
    },
  },
});

export const { useSearchUsersQuery, useGetUserQuery, useGetProfileQuery } = golferApi;
