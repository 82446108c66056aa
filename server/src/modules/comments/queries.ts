import type { Timestamp } from '@tap-in/golf-rules';
import { and, eq } from 'drizzle-orm';

import type { Comment, NewComment } from './schemas';
import { isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { comments, rounds, users } from '../../db/schema';
import { ApiError } from '../../errors';
import { buildPage, createKeyset, type Page, type PageQuery } from '../../pagination';
import { createNotification } from '../notifications/queries';
import { getPostReference } from '../posts/queries';
import { userSummarySelection } from '../users/selections';

const commentSelection = {
  id: comments.id,
  roundId: comments.roundId,
  author: userSummarySelection,
  text: comments.text,
  createdAt: comments.createdAt,
};

/** Newest first. */
export async function listComments(
  db: Database,
  viewerId: string,
  roundId: string,
  pageQuery: PageQuery,
): Promise<Page<Comment>> {
  await getPostReference(db, viewerId, roundId);
  const keyset = createKeyset([comments.createdAt, comments.id], pageQuery);
  const rows = await db
    .select({ ...commentSelection, cursor: keyset.cursor })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.userId))
    .where(and(eq(comments.roundId, roundId), isNotBlocked(viewerId, users.id), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return buildPage(rows, pageQuery.limit);
}

async function getOwnComment(db: Database, userId: string, commentId: string): Promise<Comment> {
  const [comment] = await db
    .select(commentSelection)
    .from(comments)
    .innerJoin(users, eq(users.id, comments.userId))
    .where(and(eq(comments.id, commentId), eq(comments.userId, userId)));
  if (!comment) throw new ApiError(403, 'forbidden', `comment ${commentId} has another author`);
  return comment;
}

/** Idempotent: a repeated `id` returns the stored comment unchanged. */
export function putComment(
  db: Database,
  userId: string,
  comment: NewComment,
  now: Timestamp,
): Promise<Comment> {
  return db.transaction(async (tx) => {
    const post = await getPostReference(tx, userId, comment.roundId, { isLocking: true });
    const { rowCount } = await tx
      .insert(comments)
      .values({ ...comment, userId, createdAt: now })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await createNotification(tx, {
        kind: 'comment',
        recipientId: post.authorId,
        actorId: userId,
        subjectId: comment.roundId,
        subjectName: post.courseName,
        commentId: comment.id,
        createdAt: now,
      });
    }
    return getOwnComment(tx, userId, comment.id);
  });
}

/** Idempotent. */
export async function deleteComment(
  db: Database,
  userId: string,
  commentId: string,
): Promise<void> {
  const [comment] = await db
    .select({ authorId: comments.userId, roundOwnerId: rounds.userId })
    .from(comments)
    .innerJoin(rounds, eq(rounds.id, comments.roundId))
    .where(eq(comments.id, commentId));
  if (!comment) return;

  if (userId !== comment.authorId && userId !== comment.roundOwnerId) {
    throw new ApiError(
      403,
      'forbidden',
      "only its author or the round's owner may delete a comment",
    );
  }
  await db.delete(comments).where(eq(comments.id, commentId));
}
