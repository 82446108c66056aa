import { mergePracticeSessions, type PracticeSession } from '@tap-in/golf-rules';

import { practiceSessions } from '../../db/schema';
import type { SyncedCollection } from '../sync/queries';

export const practiceCollection: SyncedCollection<PracticeSession> = {
  table: practiceSessions,

  mergeItem: (incoming, stored, { clampPart }) => {
    const clamped = clampPart('session', incoming, stored);
    const session = mergePracticeSessions(stored ?? clamped, clamped);
    return session.isDeleted ? { ...session, note: '' } : session;
  },

  upsertRow: (tx, row) =>
    tx
      .insert(practiceSessions)
      .values(row)
      .onConflictDoUpdate({ target: [practiceSessions.userId, practiceSessions.id], set: row }),
};
