import { calculateEditTimestamp, type PracticeSession } from '@tap-in/golf-rules';

import { readPracticeSessions } from '@/services/storage/practiceStorage';
import { saveLocalChange } from '@/services/sync/changes';
import { practiceCollection } from '@/services/sync/collections';
import { getLocalDate } from '@/utils/formatDates';

import type { AppThunk } from '../createStore';
import { localApi } from '../localApi';
import { writeAndSync } from '../sync/outboxThunks';

/** The part of a session that the golfer enters. */
export type PracticeEntry = Pick<
  PracticeSession,
  'type' | 'drill' | 'attempts' | 'successes' | 'puttDistanceFt' | 'note'
>;

/** Resolves to whether the change was saved. */
type PracticeAction = AppThunk<Promise<boolean>>;

/** Applies `changes` to the stored version of `session`, which a sync may have replaced. */
export function savePracticeSession(
  session: PracticeSession,
  changes: Partial<PracticeSession> = {},
): PracticeAction {
  return async (dispatch) => {
    const isSaved = await dispatch(
      writeAndSync(async (orm) => {
        const [storedSession] = await readPracticeSessions(orm, [session.id]);
        await saveLocalChange(orm, practiceCollection, {
          ...(storedSession ?? session),
          ...changes,
          updatedAt: calculateEditTimestamp(storedSession, Date.now()),
        });
      }),
    );
    if (isSaved) dispatch(localApi.util.invalidateTags(['Practice']));
    return isSaved;
  };
}

/** Repeating the call with the same `id` adds no session. */
export function addPracticeSession(
  entry: PracticeEntry & Pick<PracticeSession, 'id' | 'courseName'>,
): PracticeAction {
  const now = Date.now();
  return savePracticeSession({
    ...entry,
    localDate: getLocalDate(now),
    createdAt: now,
    isDeleted: false,
    updatedAt: now,
  });
}

export function deletePracticeSession(session: PracticeSession): PracticeAction {
  return savePracticeSession(session, { isDeleted: true });
}
