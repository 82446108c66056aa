import {
  createPastScore,
  createRound,
  findCompleteNine,
  finishRound,
  getCardHole,
  isPresent,
  postRound,
  truncateToCompleteNine,
  updateHolePar,
  updateHoleScore,
  updateProgress,
  updateRoundTee,
  updateSetup,
  updateSharing,
  type HoleChanges,
  type NewRoundSetup,
  type Round,
  type RoundLayout,
  type RoundStatus,
  type Visibility,
} from '@tap-in/golf-rules';

import { getCourse } from '@/services/catalog/golferCourses';

import { updatePreferences } from '../account/preferencesSlice';
import { correctHoles } from '../courses/courseActions';
import type { AppThunk } from '../createStore';
import { selectDefaultVisibility, selectOpenRounds, selectRound } from './roundSelectors';
import { addRound, editRound } from './roundThunks';

type RoundAction = AppThunk<Promise<boolean>>;

function setRoundStatus(roundId: string, status: RoundStatus): RoundAction {
  return editRound(roundId, (round, now) => updateProgress(round, { status }, now));
}

export function saveRoundForLater(roundId: string): RoundAction {
  return setRoundStatus(roundId, 'saved');
}

export function deleteRound(roundId: string): RoundAction {
  return setRoundStatus(roundId, 'deleted');
}

function saveOtherActiveRounds(roundId: string): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const otherRounds = selectOpenRounds(getState()).filter(
      ({ id, progress }) => id !== roundId && progress.status === 'active',
    );
    return Promise.all(otherRounds.map(({ id }) => dispatch(saveRoundForLater(id))));
  };
}

/** Saves any other active round for later. Repeating the call with the same `roundId` adds no round. */
export function startRound(roundId: string, setup: NewRoundSetup): RoundAction {
  return async (dispatch, getState) => {
    if (selectRound(getState(), roundId)) return true;
    await dispatch(saveOtherActiveRounds(roundId));
    const visibility = selectDefaultVisibility(getState());
    return dispatch(addRound(createRound({ id: roundId, setup, visibility, now: Date.now() })));
  };
}

/** Saves any other active round for later. */
export function resumeRound(roundId: string): RoundAction {
  return async (dispatch) => {
    await dispatch(saveOtherActiveRounds(roundId));
    return dispatch(setRoundStatus(roundId, 'active'));
  };
}

export function updateHole(roundId: string, holeNumber: number, changes: HoleChanges): RoundAction {
  return editRound(roundId, (round, now) => updateHoleScore(round, holeNumber, changes, now));
}

export function setCurrentHole(roundId: string, currentHole: number): RoundAction {
  return editRound(roundId, (round, now) => updateProgress(round, { currentHole }, now));
}

/** Also corrects the course, so that the next round there has this par. */
export function setHolePar({ id, setup }: Round, holeNumber: number, par: number): RoundAction {
  return async (dispatch, _getState, context) => {
    const edit = editRound(id, (round, now) => updateHolePar(round, holeNumber, par, now));
    if (!(await dispatch(edit))) return false;

    const { courseId, courseHoleNumber } = getCardHole(setup.card, holeNumber);
    const course = await getCourse(context, courseId);
    const tee = course?.tees.find((candidate) => candidate.id === setup.teeId);
    // The course holds the men's pars, and a tee's override would hide a correction of them.
    const isTeeSpecific =
      setup.gender === 'women' || isPresent(tee?.holePars[courseHoleNumber - 1]);
    const teeId = isTeeSpecific ? setup.teeId : null;
    return dispatch(correctHoles(courseId, [{ teeId, holeNumber: courseHoleNumber, par }]));
  };
}

/** Repeating the call with the same `roundId` adds no score. */
export function addPastScore(roundId: string, setup: NewRoundSetup): RoundAction {
  return addRound(createPastScore(roundId, setup, Date.now()));
}

export function updateRoundSetup(roundId: string, changes: Partial<NewRoundSetup>): RoundAction {
  return editRound(roundId, (round, now) => updateSetup(round, changes, now));
}

export function setRoundTee(roundId: string, layout: RoundLayout): RoundAction {
  return editRound(roundId, (round, now) => updateRoundTee(round, layout, now));
}

/** Also becomes the default of the next round. */
export function setPuttAndFairwayTracking(
  roundId: string,
  isTrackingPuttsAndFairways: boolean,
): RoundAction {
  return (dispatch) => {
    dispatch(updatePreferences({ isTrackingPuttsAndFairways }));
    return dispatch(updateRoundSetup(roundId, { isTrackingPuttsAndFairways }));
  };
}

/** Blank holes stay blank, which makes the round incomplete. */
export function finishRoundAsScored(roundId: string): RoundAction {
  return editRound(roundId, finishRound);
}

/** Finishes an 18-hole round as the nine that is complete. */
export function finishRoundAsNine(shownRound: Round): RoundAction {
  return async (dispatch, _getState, context) => {
    const courseId = findCompleteNine(shownRound)?.holes[0]?.courseId;
    const hasTwoCourses = shownRound.setup.card.some((hole) => hole.courseId !== courseId);
    const course = courseId && hasTwoCourses ? await getCourse(context, courseId) : null;
    return dispatch(
      editRound(shownRound.id, (round, now) =>
        finishRound(truncateToCompleteNine(round, course, now), now),
      ),
    );
  };
}

export function setRoundNote(roundId: string, note: string): RoundAction {
  return editRound(roundId, (round, now) => updateSharing(round, { note }, now));
}

/** Also becomes the default of the next round. */
export function setRoundVisibility(roundId: string, visibility: Visibility): RoundAction {
  return (dispatch) => {
    dispatch(updatePreferences({ lastVisibility: visibility }));
    return dispatch(editRound(roundId, (round, now) => updateSharing(round, { visibility }, now)));
  };
}

export function postRoundToFeed(roundId: string): RoundAction {
  return editRound(roundId, postRound);
}
