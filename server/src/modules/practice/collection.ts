import type { PracticeSession } from '@tap-in/golf-rules';

import { practiceSessions } from '../../db/schema';
import { mergeByVersion } from '../sync/merge';
import type { SyncedCollection } from '../sync/queries';

export const practiceCollection: SyncedCollection<PracticeSession> = {
  table: practiceSessions,

  mergeItem: (incoming, stored, now) => {
    const session = mergeByVersion(incoming, stored, now);
    const isDeleted = incoming.isDeleted || stored?.isDeleted;
    return isDeleted ? { ...session, isDeleted, note: '' } : session;
  },

  upsertRow: (tx, row) =>
    tx
      .insert(practiceSessions)
      .values(row)
      .onConflictDoUpdate({ target: [practiceSessions.userId, practiceSessions.id], set: row }),
};
