import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Mutation } from '@/services/sync/mutation';

import { REACTION_OPERATIONS, type Reaction, type ReactionMutation } from './reactions';
import type { RootState } from '../createStore';

function isReactionMutation(mutation: Mutation): mutation is ReactionMutation {
  return REACTION_OPERATIONS.some((operation) => operation === mutation.operation);
}

/** The reactions delivered since the app started, then those in the outbox. */
export const selectReactions = createSelector(
  (state: RootState) => state.reactions.delivered,
  (state: RootState) => state.sync.outbox,
  (delivered, outbox): Reaction[] => [
    ...delivered,
    ...outbox.flatMap(({ mutation, rejection }) =>
      isReactionMutation(mutation) ? [{ ...mutation, deliveredAt: null, rejection }] : [],
    ),
  ],
  // Every score changes the outbox, and must not render the posts of the mounted Feed tab.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
