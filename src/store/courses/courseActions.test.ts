import type { CustomCourseEdit } from '@tap-in/golf-rules';

import { HERON_CREEK_ID } from '@test/courses';
import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, restoreNetwork } from '@test/server/mockServer';

import {
  correctHoles,
  deleteCustomCourse,
  revertCourseChanges,
  saveCourseChange,
  saveHomeCourse,
} from './courseActions';
import { courseQueries } from './courseQueries';
import { selectAccount } from '../account/accountSlice';
import { synchronizeAccount } from '../sync/outboxThunks';

const { getCourse, searchCourses, findNearbyCourses } = courseQueries.endpoints;

const CUSTOM_COURSE = {
  kind: 'course',
  name: 'Peña Meadows',
  town: 'Elko, NV',
  position: { lat: 40.8, lng: -115.8 },
  holeCount: 9,
} satisfies CustomCourseEdit;

describe('course corrections', () => {
  it("keeps a hole's other corrections when one figure changes", async () => {
    const { store } = await openTestAccount();
    await store.dispatch(
      correctHoles(HERON_CREEK_ID, [{ teeId: null, holeNumber: 1, strokeIndex: 18 }]),
    );

    await store.dispatch(correctHoles(HERON_CREEK_ID, [{ teeId: null, holeNumber: 1, par: 6 }]));

    const course = await store.dispatch(getCourse.initiate(HERON_CREEK_ID)).unwrap();
    expect(course!.holes[0]).toMatchObject({ par: 6, strokeIndex: 18 });
  });

  it('reaches a second phone', async () => {
    const firstPhone = await openTestAccount();
    const secondPhone = await openTestAccount({ user: firstPhone.user });
    await firstPhone.store.dispatch(
      correctHoles(HERON_CREEK_ID, [{ teeId: null, holeNumber: 1, par: 6 }]),
    );

    await firstPhone.store.dispatch(synchronizeAccount());
    await secondPhone.store.dispatch(synchronizeAccount());

    const course = await secondPhone.store.dispatch(getCourse.initiate(HERON_CREEK_ID)).unwrap();
    expect(course!.holes[0]!.par).toBe(6);
  });

  it("restores the catalog's figure when reverted", async () => {
    const { store } = await openTestAccount();
    await store.dispatch(correctHoles(HERON_CREEK_ID, [{ teeId: null, holeNumber: 1, par: 6 }]));

    await store.dispatch(revertCourseChanges(HERON_CREEK_ID, ({ kind }) => kind === 'hole'));

    const course = await store.dispatch(getCourse.initiate(HERON_CREEK_ID)).unwrap();
    expect(course!.holes[0]!.par).toBe(4);
  });
});

describe('a custom course', () => {
  it('is found regardless of case, accents and word order', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(saveCourseChange('custom', CUSTOM_COURSE));

    const courses = await store
      .dispatch(searchCourses.initiate({ query: 'MEADOWS pena', limit: 5 }))
      .unwrap();

    expect(courses).toMatchObject([{ id: 'custom', source: 'custom', holeCount: 9 }]);
  });

  it('is sorted by distance among the catalog courses', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(
      saveCourseChange('custom', { ...CUSTOM_COURSE, position: { lat: 39.2, lng: -123.7 } }),
    );

    const options = { position: { lat: 39.03, lng: -123.69 }, limit: 2 };
    const courses = await store.dispatch(findNearbyCourses.initiate(options)).unwrap();

    expect(courses.map(({ id }) => id)).toEqual([HERON_CREEK_ID, 'custom']);
  });

  it('stops being the home course when deleted', async () => {
    const { store } = await openTestAccount();
    await store.dispatch(saveCourseChange('custom', CUSTOM_COURSE));
    await store.dispatch(saveHomeCourse('custom'));

    await store.dispatch(deleteCustomCourse('custom'));

    expect(selectAccount(store.getState()).homeCourseId).toBeNull();
    expect(await store.dispatch(getCourse.initiate('custom')).unwrap()).toBeNull();
  });
});

describe('saveHomeCourse', () => {
  it('applies offline and reaches the server on reconnect', async () => {
    const { store, user } = await openTestAccount();
    disconnectNetwork();

    await store.dispatch(saveHomeCourse(HERON_CREEK_ID));
    await store.dispatch(synchronizeAccount());
    const offlineAccount = selectAccount(store.getState());
    restoreNetwork();
    await store.dispatch(synchronizeAccount());

    expect(offlineAccount.homeCourseId).toBe(HERON_CREEK_ID);
    expect(user.account.homeCourseId).toBe(HERON_CREEK_ID);
  });
});
