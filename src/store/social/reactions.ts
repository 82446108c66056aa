import type { Timestamp } from '@tap-in/golf-rules';

import type { Comment, Post, UserSummary } from '@/services/api/api';
import type { ApiError } from '@/services/api/apiError';
import type { ResponseMeta } from '@/services/api/baseApi';
import type { Mutation } from '@/services/sync/mutation';

// A reaction is applied to each response that was requested before its delivery. Such a response
// may or may not include it, so applying a reaction is idempotent.

export const REACTION_OPERATIONS = [
  'giveKudos',
  'removeKudos',
  'putComment',
  'deleteComment',
] as const;

export type ReactionMutation = Extract<
  Mutation,
  { operation: (typeof REACTION_OPERATIONS)[number] }
>;

/** A change to kudos or comments that was made on this phone. */
export type Reaction = ReactionMutation & {
  /** `null` while it is in the outbox. */
  deliveredAt: Timestamp | null;
  rejection: ApiError | null;
};

export type PostSnapshot = Post & ResponseMeta;

export interface ThreadComment extends Omit<Comment, 'createdAt'> {
  /** `null` while it is in the outbox. */
  createdAt: Timestamp | null;
  rejection?: ApiError | null;
}

interface ThreadSnapshot extends ResponseMeta {
  roundId: string;
  /** Newest first, as the server lists them. */
  comments: readonly Comment[];
}

function listUnconfirmed(reactions: readonly Reaction[], snapshot: ResponseMeta): Reaction[] {
  return reactions.filter(
    ({ deliveredAt }) => deliveredAt === null || deliveredAt >= snapshot.requestedAt,
  );
}

/** `reactions` are in the order in which they were made. */
export function applyReactionsToPost(post: PostSnapshot, reactions: readonly Reaction[]): Post {
  const ownCommentIds = new Set(post.ownCommentIds);
  let { hasGivenKudos } = post;

  for (const { operation, args, rejection } of listUnconfirmed(reactions, post)) {
    if (rejection) continue;
    if (operation === 'giveKudos' && args.id === post.id) hasGivenKudos = true;
    if (operation === 'removeKudos' && args.id === post.id) hasGivenKudos = false;
    if (operation === 'putComment' && args.body.roundId === post.id) ownCommentIds.add(args.id);
    if (operation === 'deleteComment') ownCommentIds.delete(args.id);
  }

  return {
    ...post,
    hasGivenKudos,
    kudosCount: post.kudosCount + Number(hasGivenKudos) - Number(post.hasGivenKudos),
    ownCommentIds: [...ownCommentIds],
    commentCount: post.commentCount + ownCommentIds.size - post.ownCommentIds.length,
  };
}

/** Returns the comments oldest first. A rejected comment stays, so that its text is not lost. */
export function applyReactionsToThread(
  thread: ThreadSnapshot,
  reactions: readonly Reaction[],
  author: UserSummary,
): ThreadComment[] {
  const commentsById = new Map<string, ThreadComment>(
    [...thread.comments].reverse().map((comment) => [comment.id, comment]),
  );

  for (const { operation, args, deliveredAt, rejection } of listUnconfirmed(reactions, thread)) {
    const { id } = args;
    if (operation === 'deleteComment' && !rejection) commentsById.delete(id);
    if (
      operation === 'putComment' &&
      args.body.roundId === thread.roundId &&
      !commentsById.has(id)
    ) {
      commentsById.set(id, { ...args.body, id, author, createdAt: deliveredAt, rejection });
    }
  }
  return [...commentsById.values()];
}
