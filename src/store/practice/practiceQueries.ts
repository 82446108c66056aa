import type { PracticeSession } from '@tap-in/golf-rules';

import { listPracticeSessions } from '@/services/storage/practiceStorage';

import { createLocalQuery, localApi } from '../localApi';

const practiceQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    listPracticeSessions: build.query<PracticeSession[], void>({
      queryFn: createLocalQuery(({ database }) => database.execute(listPracticeSessions)),
      providesTags: ['Practice'],
    }),
  }),
});

export const { useListPracticeSessionsQuery } = practiceQueries;
