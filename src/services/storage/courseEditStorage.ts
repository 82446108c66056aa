import type { CourseEdit } from '@tap-in/golf-rules';
import { eq, inArray, sql } from 'drizzle-orm';

import type { Orm } from './database';
import { courseEdits } from './schema';

export async function readCourseEdits(orm: Orm, ids: string[]): Promise<CourseEdit[]> {
  const rows = await orm.select().from(courseEdits).where(inArray(courseEdits.id, ids));
  return rows.map(({ document }) => document);
}

/** The edits in force for `courseId`, or for every course without it. */
export async function listCourseEdits(orm: Orm, courseId?: string): Promise<CourseEdit[]> {
  const rows = await orm
    .select()
    .from(courseEdits)
    .where(courseId === undefined ? undefined : eq(courseEdits.courseId, courseId));
  return rows.map(({ document }) => document).filter((edit) => !edit.isDeleted);
}

export async function writeCourseEdits(orm: Orm, edits: CourseEdit[]): Promise<void> {
  await orm
    .insert(courseEdits)
    .values(edits.map((document) => ({ id: document.id, courseId: document.courseId, document })))
    .onConflictDoUpdate({ target: courseEdits.id, set: { document: sql`excluded.document` } });
}
