import type { Timestamp } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';

import type { NewReport } from './schemas';
import type { Database } from '../../db/client';
import { comments, reports, users } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { assertOtherUser } from '../users/queries';

/**
 * Idempotent. It has no access check, because an offender must not escape a report by blocking the
 * reporter, and it returns nothing about the subject.
 */
export async function putReport(
  db: Database,
  reporterId: string,
  { subjectType, subjectId, ...report }: NewReport,
  now: Timestamp,
): Promise<void> {
  const [subject] =
    subjectType === 'user'
      ? await db.select({ reportedUserId: users.id }).from(users).where(eq(users.id, subjectId))
      : await db
          .select({
            reportedUserId: comments.userId,
            commentId: comments.id,
            commentText: comments.text,
          })
          .from(comments)
          .where(eq(comments.id, subjectId));
  if (!subject) throw new NotFoundError(subjectType, subjectId);
  assertOtherUser(reporterId, subject.reportedUserId);

  await db
    .insert(reports)
    .values({ ...report, ...subject, reporterId, createdAt: now })
    .onConflictDoNothing();
}
