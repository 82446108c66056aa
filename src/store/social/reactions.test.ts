import { buildComment, buildPost, buildProfile } from '@test/socialBuilders';

import { applyReactionsToPost, applyReactionsToThread, type Reaction } from './reactions';

const post = { ...buildPost({ kudosCount: 2, commentCount: 3 }), requestedAt: 1_000 };
const author = buildProfile();
const queued = { deliveredAt: null, rejection: null };
const rejection = { status: 404, code: 'post_not_found', message: '' };
const giveKudos: Reaction = { ...queued, operation: 'giveKudos', args: { id: post.id } };
const removeKudos: Reaction = { ...queued, operation: 'removeKudos', args: { id: post.id } };
const putComment: Reaction = {
  ...queued,
  operation: 'putComment',
  args: { id: 'new-comment', body: { roundId: post.id, text: 'Well played' } },
};
const deleteComment: Reaction = {
  ...queued,
  operation: 'deleteComment',
  args: { id: 'new-comment' },
};

describe('applyReactionsToPost', () => {
  it('counts queued kudos and comments', () => {
    const result = applyReactionsToPost(post, [giveKudos, putComment]);

    expect(result).toMatchObject({ hasGivenKudos: true, kudosCount: 3, commentCount: 4 });
  });

  it('does not count a reaction twice when the response already includes it', () => {
    const updatedPost = { ...post, hasGivenKudos: true, ownCommentIds: ['new-comment'] };

    const result = applyReactionsToPost(updatedPost, [giveKudos, putComment]);

    expect(result).toMatchObject({ kudosCount: 2, commentCount: 3 });
  });

  it('keeps a reaction that was delivered after the request started', () => {
    const result = applyReactionsToPost(post, [{ ...giveKudos, deliveredAt: 1_001 }]);

    expect(result.kudosCount).toBe(3);
  });

  it('prefers a response that was requested after the delivery', () => {
    const result = applyReactionsToPost(post, [{ ...putComment, deliveredAt: 999 }]);

    expect(result.commentCount).toBe(3);
  });

  it('applies the later of two opposite reactions', () => {
    const result = applyReactionsToPost(post, [giveKudos, putComment, removeKudos, deleteComment]);

    expect(result).toEqual(post);
  });

  it('ignores a rejected reaction', () => {
    const result = applyReactionsToPost(post, [{ ...giveKudos, rejection }]);

    expect(result).toEqual(post);
  });

  it('ignores the reactions to another post', () => {
    const otherPost = { ...buildPost(), requestedAt: 1_000 };

    const result = applyReactionsToPost(otherPost, [giveKudos, putComment]);

    expect(result).toEqual(otherPost);
  });
});

describe('applyReactionsToThread', () => {
  const thread = { roundId: post.id, requestedAt: 1_000, comments: [] };

  it('lists the oldest comment first and a queued comment last', () => {
    const comments = [buildComment({ text: 'Second' }), buildComment({ text: 'First' })];

    const result = applyReactionsToThread({ ...thread, comments }, [putComment], author);

    expect(result.map(({ text }) => text)).toEqual(['First', 'Second', 'Well played']);
  });

  it('lists a comment once when it is both queued and in the response', () => {
    const comments = [buildComment({ id: 'new-comment' })];

    const result = applyReactionsToThread({ ...thread, comments }, [putComment], author);

    expect(result).toEqual(comments);
  });

  it('keeps the text of a rejected comment', () => {
    const result = applyReactionsToThread(thread, [{ ...putComment, rejection }], author);

    expect(result).toMatchObject([{ text: 'Well played', rejection }]);
  });

  it('restores a comment whose deletion was rejected', () => {
    const comments = [buildComment({ id: 'new-comment' })];

    const result = applyReactionsToThread(
      { ...thread, comments },
      [{ ...deleteComment, rejection }],
      author,
    );

    expect(result).toEqual(comments);
  });
});
