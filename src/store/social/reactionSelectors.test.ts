import { buildRound } from '@tap-in/golf-rules/test';

import { openTestAccount } from '@test/openTestAccount';

import { selectReactions } from './reactionSelectors';
import { addRound } from '../rounds/roundThunks';

describe('selectReactions', () => {
  it('keeps its reference when a round enters the outbox', async () => {
    const { store } = await openTestAccount();
    const reactions = selectReactions(store.getState());

    await store.dispatch(addRound(buildRound({ status: 'active' })));

    expect(selectReactions(store.getState())).toBe(reactions);
  });
});
