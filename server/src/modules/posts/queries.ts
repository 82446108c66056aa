import type { Round, Timestamp } from '@tap-in/golf-rules';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Post } from './schemas';
import { canViewRound, isFollowing, isNotBlocked } from '../../access';
import type { Database } from '../../db/client';
import { comments, kudos, rounds, users, type User } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { buildPage, createKeyset, type Page, type PageQuery } from '../../pagination';
import { getOwnRound, isRoundUnlocked } from '../rounds/queries';
import { getVisibleUser } from '../users/queries';
import { userSummarySelection } from '../users/selections';

interface PostReference {
  authorId: string;
  courseName: string;
}

function canViewPost(viewerId: string): SQL | undefined {
  return and(isNotNull(rounds.postedAt), canViewRound(viewerId));
}

/** An allowlist: shots, hole notes and the group never reach another user. */
function pickSharedFields({
  setup,
  sharing,
  holes,
}: Round): Pick<Post, 'note' | 'setup' | 'holes'> {
  const { card, rating, slope, handicapIndex, manualCourseHandicap } = setup;
  return {
    note: sharing.note,
    setup: { card, rating, slope, handicapIndex, manualCourseHandicap },
    holes: holes
      .filter((hole) => card.some((cardHole) => cardHole.number === hole.holeNumber))
      .map(({ holeNumber, strokes, isPickedUp, putts, fairway }) => ({
        holeNumber,
        strokes,
        isPickedUp,
        putts,
        fairway,
      })),
  };
}

async function listPosts(
  db: Database,
  viewerId: string,
  filter: SQL | undefined,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const keyset = createKeyset([rounds.postedAt, rounds.id], pageQuery);
  // The page is chosen first, so that documents, authors and counts are read only for its rows.
  const pageIds = db
    .select({ id: rounds.id })
    .from(rounds)
    .where(and(filter, canViewPost(viewerId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  const isRoundKudos = eq(kudos.roundId, rounds.id);
  const isRoundComment = eq(comments.roundId, rounds.id);
  const ownCommentIds = db
    .select({ id: comments.id })
    .from(comments)
    .where(and(isRoundComment, eq(comments.userId, viewerId)));
  const rows = await db
    .select({
      id: rounds.id,
      author: userSummarySelection,
      postedAt: sql`${rounds.postedAt}`.mapWith(Number),
      summary: rounds.summary,
      document: rounds.document,
      kudosCount: db.$count(kudos, and(isRoundKudos, isNotBlocked(viewerId, kudos.userId))),
      hasGivenKudos: sql<boolean>`${db.$count(kudos, and(isRoundKudos, eq(kudos.userId, viewerId)))} > 0`,
      commentCount: db.$count(
        comments,
        and(isRoundComment, isNotBlocked(viewerId, comments.userId)),
      ),
      ownCommentIds: sql<string[]>`array${ownCommentIds}`,
      cursor: keyset.cursor,
    })
    .from(rounds)
    .innerJoin(users, eq(users.id, rounds.userId))
    .where(inArray(rounds.id, pageIds))
    .orderBy(...keyset.order);
  const posts = rows.map(({ document, ...row }) => ({ ...row, ...pickSharedFields(document) }));
  return buildPage(posts, pageQuery.limit);
}

export function listFeed(
  db: Database,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  return listPosts(db, viewerId, isFollowing(viewerId, rounds.userId), pageQuery);
}

export async function listUserPosts(
  db: Database,
  viewer: User,
  authorId: string,
  pageQuery: PageQuery,
  now: Timestamp,
): Promise<Page<Post>> {
  await getVisibleUser(db, viewer.id, authorId);
  const filter = and(eq(rounds.userId, authorId), isRoundUnlocked(viewer, now));
  return listPosts(db, viewer.id, filter, pageQuery);
}

export async function getPost(
  db: Database,
  viewer: User,
  roundId: string,
  now: Timestamp,
): Promise<Post> {
  const [post] = (await listPosts(db, viewer.id, eq(rounds.id, roundId), { limit: 1 })).items;
  if (!post) throw new NotFoundError('post', roundId);
  // Throws 402 past the free archive, which applies to the author's own posts too.
  if (post.author.id === viewer.id) await getOwnRound(db, viewer, roundId, now);
  return post;
}

/** The access check of kudos and comments. Throws 404 unless the viewer may see the post. */
export async function getPostReference(
  db: Database,
  viewerId: string,
  roundId: string,
): Promise<PostReference> {
  const [post] = await db
    .select({
      authorId: rounds.userId,
      courseName: sql<string>`${rounds.summary} ->> 'courseName'`,
    })
    .from(rounds)
    .where(and(eq(rounds.id, roundId), canViewPost(viewerId)));
  if (!post) throw new NotFoundError('post', roundId);
  return post;
}
