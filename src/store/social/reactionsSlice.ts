import { createSlice } from '@reduxjs/toolkit';

import { api } from '@/services/api/api';

import { REACTION_OPERATIONS, type Reaction, type ReactionMutation } from './reactions';

const initialState: { delivered: Reaction[] } = { delivered: [] };

/** Records a reaction before its outbox entry is deleted, so that it never leaves the screen. */
export const reactionsSlice = createSlice({
  name: 'reactions',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    for (const operation of REACTION_OPERATIONS) {
      builder.addMatcher(api.endpoints[operation].matchFulfilled, (state, { meta }) => {
        const mutation = { operation, args: meta.arg.originalArgs } as ReactionMutation;
        state.delivered.push({
          ...mutation,
          deliveredAt: meta.fulfilledTimeStamp,
          rejection: null,
        });
      });
    }
  },
});
