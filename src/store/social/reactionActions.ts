import type { Post } from '@/services/api/api';

import type { AppThunk } from '../createStore';
import { queueMutation } from '../sync/outboxThunks';

type ReactionAction = AppThunk<Promise<boolean>>;

function describePost({ summary }: Post): string {
  return `the round at ${summary.courseName}`;
}

export function setKudos(post: Post, hasGivenKudos: boolean): ReactionAction {
  return queueMutation({
    key: `kudos:${post.id}`,
    mutation: { operation: hasGivenKudos ? 'giveKudos' : 'removeKudos', args: { id: post.id } },
    description: `Your kudos for ${describePost(post)}`,
  });
}

/** Repeating the call with the same `id` adds no comment, and retries a rejected one. */
export function addComment(post: Post, { id, text }: { id: string; text: string }): ReactionAction {
  return queueMutation({
    key: `comment:${id}`,
    mutation: { operation: 'putComment', args: { id, body: { roundId: post.id, text } } },
    description: `Your comment on ${describePost(post)}`,
  });
}

/** Replaces the comment's own outbox entry, if it is still there. */
export function deleteComment(post: Post, id: string): ReactionAction {
  return queueMutation({
    key: `comment:${id}`,
    mutation: { operation: 'deleteComment', args: { id } },
    description: `Your removal of a comment on ${describePost(post)}`,
  });
}
