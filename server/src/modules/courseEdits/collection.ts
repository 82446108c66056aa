import { selectNewer, type CourseEdit } from '@tap-in/golf-rules';

import { courseEdits } from '../../db/schema';
import type { SyncedCollection } from '../sync/queries';

export const courseEditCollection: SyncedCollection<CourseEdit> = {
  table: courseEdits,

  mergeItem: (incoming, stored, { clampPart }) => {
    const clamped = clampPart('edit', incoming, stored);
    return selectNewer(stored ?? clamped, clamped);
  },

  upsertRow: (tx, row) =>
    tx
      .insert(courseEdits)
      .values(row)
      .onConflictDoUpdate({ target: [courseEdits.userId, courseEdits.id], set: row }),
};
