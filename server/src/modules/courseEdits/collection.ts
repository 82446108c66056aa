import type { CourseEdit } from '@tap-in/golf-rules';

import { courseEdits } from '../../db/schema';
import { mergeByVersion } from '../sync/merge';
import type { SyncedCollection } from '../sync/queries';

export const courseEditCollection: SyncedCollection<CourseEdit> = {
  table: courseEdits,
  mergeItem: mergeByVersion,
  upsertRow: (tx, row) =>
    tx
      .insert(courseEdits)
      .values(row)
      .onConflictDoUpdate({ target: [courseEdits.userId, courseEdits.id], set: row }),
};
