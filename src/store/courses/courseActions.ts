import {
  calculateEditTimestamp,
  findHoleEdit,
  getCourseEditId,
  type CourseChange,
  type HoleCorrection,
  type Tee,
} from '@tap-in/golf-rules';

import { listCourseEdits, readCourseEdits } from '@/services/storage/courseEditStorage';
import { saveLocalChange } from '@/services/sync/changes';
import { courseEditCollection } from '@/services/sync/collections';

import { selectAccount, setHomeCourseId } from '../account/accountSlice';
import type { AppThunk } from '../createStore';
import { localApi } from '../localApi';
import { queueMutation, writeAndSync } from '../sync/outboxThunks';

/** Resolves to whether the change was saved. */
type CourseAction = AppThunk<Promise<boolean>>;

/** Writes the result of `selectChanges`, which receives the changes in force, in one transaction. */
function writeCourseChanges(
  courseId: string,
  selectChanges: (storedChanges: CourseChange[]) => CourseChange[],
  { isDeleted } = { isDeleted: false },
): CourseAction {
  return async (dispatch) => {
    const isSaved = await dispatch(
      writeAndSync(async (orm) => {
        const storedEdits = await listCourseEdits(orm, courseId);
        for (const change of selectChanges(storedEdits.map((edit) => edit.change))) {
          const id = getCourseEditId(courseId, change);
          const [previousEdit] = await readCourseEdits(orm, [id]);
          const updatedAt = calculateEditTimestamp(previousEdit, Date.now());
          await saveLocalChange(orm, courseEditCollection, {
            id,
            courseId,
            change,
            isDeleted,
            updatedAt,
          });
        }
      }),
    );
    if (isSaved) dispatch(localApi.util.invalidateTags(['CourseEdits']));
    return isSaved;
  };
}

/** Replaces the stored change that has the same subject. For one figure of a hole, use `correctHoles`. */
export function saveCourseChange(courseId: string, change: CourseChange): CourseAction {
  return writeCourseChanges(courseId, () => [change]);
}

/** Adds `tee` to the course, or replaces its rating and slope. */
export function saveTee(courseId: string, tee: Tee): CourseAction {
  const { id: teeId, name, gender, rating, slope, ratedHoleCount } = tee;
  return saveCourseChange(courseId, {
    kind: 'tee',
    teeId,
    name,
    gender,
    rating,
    slope,
    ratedHoleCount,
  });
}

/** For example `correctHoles(courseId, [{ teeId: null, holeNumber: 3, par: 4 }])`. */
export function correctHoles(courseId: string, corrections: HoleCorrection[]): CourseAction {
  return writeCourseChanges(courseId, (storedChanges) =>
    corrections.map((correction) => ({
      kind: 'hole',
      par: null,
      strokeIndex: null,
      yards: null,
      ...findHoleEdit(storedChanges, correction),
      ...correction,
    })),
  );
}

export function revertCourseChanges(
  courseId: string,
  isReverted: (change: CourseChange) => boolean,
): CourseAction {
  return writeCourseChanges(courseId, (changes) => changes.filter(isReverted), { isDeleted: true });
}

/** Takes effect at once and reaches the server through the outbox, so it works offline. */
export function saveHomeCourse(homeCourseId: string | null): CourseAction {
  return async (dispatch) => {
    const isSaved = await dispatch(
      queueMutation({
        key: 'account/homeCourse',
        mutation: { operation: 'updateAccount', args: { body: { homeCourseId } } },
        description: 'Your home course',
      }),
    );
    if (isSaved) dispatch(setHomeCourseId(homeCourseId));
    return isSaved;
  };
}

export function deleteCustomCourse(courseId: string): CourseAction {
  return async (dispatch, getState) => {
    if (selectAccount(getState()).homeCourseId === courseId) await dispatch(saveHomeCourse(null));
    return dispatch(revertCourseChanges(courseId, () => true));
  };
}
