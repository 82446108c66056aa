import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import { z } from 'zod';

import { hasErrorStatus } from '@/services/api/apiError';

/** Excludes queries, which refetch by themselves, and the outbox, whose mutations are untracked. */
const trackedMutationSchema = z.object({
  type: z.literal('mutation'),
  track: z.literal(true),
  endpointName: z.string(),
});

const initialState: { refusedMutation: { endpointName: string } | null } = {
  refusedMutation: null,
};

/** Records the latest action of the golfer that the server answered with 402. */
export const paywallSlice = createSlice({
  name: 'paywall',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isRejectedWithValue(), (state, { payload, meta }) => {
      const mutation = trackedMutationSchema.safeParse(meta.arg).data;
      if (mutation && hasErrorStatus(payload, 402)) state.refusedMutation = mutation;
    });
  },
  selectors: { selectRefusedMutation: (state) => state.refusedMutation },
});

export const { selectRefusedMutation } = paywallSlice.selectors;
