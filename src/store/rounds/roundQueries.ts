import type { Round } from '@tap-in/golf-rules';

import { listFinishedRounds, type FinishedRoundFilter } from '@/services/storage/roundStorage';

import { createLocalQuery, localApi } from '../localApi';

const roundQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    /** Whole rounds, newest first. Prefer `selectRoundSummaries` where holes aren't needed. */
    listFinishedRounds: build.query<Round[], FinishedRoundFilter>({
      queryFn: createLocalQuery(({ database }, filter) =>
        database.execute((orm) => listFinishedRounds(orm, filter)),
      ),
      providesTags: ['FinishedRounds'],
    }),
  }),
});

export const { useListFinishedRoundsQuery } = roundQueries;
