import { getCourseEditId, type CourseChange } from '@tap-in/golf-rules';
import { buildCard, buildRound, type RoundOptions } from '@tap-in/golf-rules/test';
import { waitFor } from '@testing-library/react-native';

import type { TestUser } from './server/users';

/** The sample course: par 72, with the men's White tee rated 72.0/130. Catalog ids are stable across builds. */
export const HERON_CREEK_ID = 'c_1a9325bdc1';
export const TORREY_PINES_NORTH_ID = 'c_c7263f620d';
export const TORREY_PINES_SOUTH_ID = 'c_84675f09e4';

/** A custom nine. On a catalog course it sets only the hole count. */
export const NINE_HOLE_COURSE = {
  kind: 'course',
  name: 'Elko Meadows',
  town: '',
  position: null,
  holeCount: 9,
} as const;

export function buildHeronCreekRound(options: RoundOptions = {}) {
  const card = buildCard().map((hole) => ({ ...hole, courseId: HERON_CREEK_ID }));
  return buildRound({
    courseId: HERON_CREEK_ID,
    courseName: 'Heron Creek Golf Club',
    card,
    ...options,
  });
}

/** Differentials of 15.0, 12.0 and 18.0, which give an index of 10.0. */
export function buildRoundsForIndexTen() {
  return [87, 84, 90].map((gross) => buildHeronCreekRound({ gross, slope: 113 }));
}

/** Stores `change` on the mock server, as another phone of `user` would. */
export function seedCourseChange(user: TestUser, courseId: string, change: CourseChange) {
  const id = getCourseEditId(courseId, change);
  user.courseEdits.saveItem({ id, courseId, change, isDeleted: false, updatedAt: 1 });
}

/** Waits until the server holds `roundCount` rounds of `user`, and returns the last one to arrive. */
export async function waitForNewRound(user: TestUser, roundCount = 1) {
  await waitFor(() => expect(user.rounds.listItems()).toHaveLength(roundCount));
  return user.rounds.listItems().at(-1)!;
}
