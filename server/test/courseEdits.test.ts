import { beforeEach, expect, it } from 'vitest';

import { buildCourseEdit } from './builders';
import { startTestServer, type TestUser } from './testServer';

const { createTestUser } = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

it.each([
  { kind: 'course', name: 'Heron Creek', town: '', position: null, holeCount: 9 },
  {
    kind: 'tee',
    teeId: 'women-red',
    name: 'Red',
    gender: 'women',
    rating: 71.7,
    slope: 125,
    ratedHoleCount: 18,
  },
  { kind: 'hole', teeId: 'women-red', holeNumber: 27, par: 5, strokeIndex: 11, yards: 410 },
  { kind: 'green', holeNumber: 3, center: { lat: 36.57, lng: -121.95 } },
] as const)('syncs a $kind edit', async (change) => {
  const edit = buildCourseEdit({ change });

  await user.put('/course-edits', edit);

  expect((await user.get('/course-edits/changes')).body.items).toEqual([edit]);
});

it('accepts free text of 400 characters as an id', async () => {
  const edit = buildCourseEdit({ id: '風/%? '.repeat(80) });

  const response = await user.put('/course-edits', edit);

  expect(response.body).toEqual(edit);
});

it('keeps the edits of two users separate when their ids are equal', async () => {
  const otherUser = await createTestUser();
  await user.put('/course-edits', buildCourseEdit());

  await otherUser.put('/course-edits', buildCourseEdit({ isDeleted: true, updatedAt: 2000 }));

  expect((await user.get('/course-edits/changes')).body.items).toEqual([buildCourseEdit()]);
});

it('restores a reverted correction with a later edit', async () => {
  await user.put('/course-edits', buildCourseEdit({ isDeleted: true, updatedAt: 2000 }));

  const response = await user.put('/course-edits', buildCourseEdit({ updatedAt: 3000 }));

  expect(response.body.isDeleted).toBe(false);
});
