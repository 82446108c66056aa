import { api } from '@/services/api/api';

const golferApi = api.enhanceEndpoints({
  endpoints: {
    searchUsers: { providesTags: ['Profiles'] },
    getUser: { providesTags: ['Profiles'] },
    getProfile: { providesTags: ['Profiles'] },
  },
});

export const { useSearchUsersQuery, useGetUserQuery, useGetProfileQuery } = golferApi;
