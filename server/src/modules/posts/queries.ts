import type { Round, Timestamp } from '@tap-in/golf-rules';
import { and, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Post } from './schemas';
import { canViewRound, isFollowing, isNotBlocked, type ViewerId } from '../../access';
import type { Database } from '../../db/client';
import { comments, kudos, rounds, users, type User } from '../../db/schema';
import { defineStatement, type Query } from '../../db/statements';
import { NotFoundError } from '../../errors';
import { buildPage, createKeyset, PAGE_SIZE, type Page, type PageQuery } from '../../pagination';
import { getOwnRound, isRoundUnlocked } from '../rounds/queries';
import { getVisibleUser } from '../users/queries';
import { userSummarySelection } from '../users/selections';

interface PostReference {
  authorId: string;
  courseName: string;
}

type SharedFields = Pick<Post, 'note' | 'setup' | 'holes'>;

type PostRow = Omit<Post, keyof SharedFields> & { document: Round; cursor: string };

function canViewPost(viewerId: ViewerId): SQL | undefined {
  return and(isNotNull(rounds.postedAt), canViewRound(viewerId));
}

/** An allowlist: shots, hole notes and the group never reach another user. */
function pickSharedFields({ setup, sharing, holes }: Round): SharedFields {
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

function selectPosts(
  db: Database,
  viewerId: ViewerId,
  filter: SQL | undefined,
  pageQuery: PageQuery,
): Query<PostRow[]> {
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
  return db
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
}

function convertToPost({ document, ...row }: PostRow): Post & { cursor: string } {
  return { ...row, ...pickSharedFields(document) };
}

function selectFeed(db: Database, viewerId: ViewerId, pageQuery: PageQuery): Query<PostRow[]> {
  return selectPosts(db, viewerId, isFollowing(viewerId, rounds.userId), pageQuery);
}

const selectFirstFeedPage = defineStatement('select_first_feed_page', (db) =>
  selectFeed(db, sql.placeholder('viewerId'), { limit: PAGE_SIZE.default }),
);

export async function listFeed(
  db: Database,
  viewerId: string,
  pageQuery: PageQuery,
): Promise<Page<Post>> {
  const isFirstPage = !pageQuery.cursor && pageQuery.limit === PAGE_SIZE.default;
  const rows = isFirstPage
    ? await selectFirstFeedPage(db, { viewerId })
    : await selectFeed(db, viewerId, pageQuery);
  return buildPage(rows.map(convertToPost), pageQuery.limit);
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
  const rows = await selectPosts(db, viewer.id, filter, pageQuery);
  return buildPage(rows.map(convertToPost), pageQuery.limit);
}

export async function getPost(
  db: Database,
  viewer: User,
  roundId: string,
  now: Timestamp,
): Promise<Post> {
  const [row] = await selectPosts(db, viewer.id, eq(rounds.id, roundId), { limit: 1 });
  if (!row) throw new NotFoundError('post', roundId);
  // Throws 402 past the free archive, which applies to the author's own posts too.
  if (row.author.id === viewer.id) await getOwnRound(db, viewer, roundId, now);
  return convertToPost(row);
}

/**
 * The access check of kudos and comments. Throws 404 unless the viewer may see the post. A write
 * passes `isLocking`, so that the round's deletion can't miss its reaction.
 */
export async function getPostReference(
  db: Database,
  viewerId: string,
  roundId: string,
  { isLocking = false } = {},
): Promise<PostReference> {
  const query = db
    .select({
      authorId: rounds.userId,
      courseName: sql<string>`${rounds.summary} ->> 'courseName'`,
    })
    .from(rounds)
    .where(and(eq(rounds.id, roundId), canViewPost(viewerId)));
  const [post] = await (isLocking ? query.for('share') : query);
  if (!post) throw new NotFoundError('post', roundId);
  return post;
}
