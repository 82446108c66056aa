import type { Page } from '@playwright/test';
import { DAY_MS, getCourseEditId } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';

import { callApi, createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { buildCatalogRound, findCatalogCourse } from '../support/catalogRounds';
import { grantLocation, openCourse, PEBBLE_BEACH } from '../support/courses';
import { expect, openScreen, test, waitForCatalog } from '../support/fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

test('Play and search for a new golfer', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await expect(page.getByRole('button', { name: 'Play your first round' })).toBeVisible();
  await captureState(page, 'courses-play-empty');

  await pressButton(page, 'Play your first round');
  await expect(page.getByText('Where are you playing?')).toBeVisible();
  await captureState(page, 'courses-search-location-prompt');

  await grantLocation(page);
  await pressButton(page, /Show courses near me|Location is off/);
  await expect(page.getByRole('button', { name: PEBBLE_BEACH })).toBeVisible();
  await captureState(page, 'courses-search-nearby');

  await page.getByRole('textbox').fill('pinehurst');
  await expect(page.getByRole('button', { name: 'Pinehurst' }).first()).toBeVisible();
  await captureState(page, 'courses-search-results');

  await page.getByRole('textbox').fill('Quillfeather');
  await expect(page.getByText('No courses found')).toBeVisible();
  await captureState(page, 'courses-search-no-match');
});

test('course detail and corrections', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await openCourse(page, PEBBLE_BEACH);
  await expect(page.getByText('Verified card')).toBeVisible();
  await captureState(page, 'courses-detail-tees');

  await pressButton(page, /^White/);
  await captureState(page, 'courses-detail-tee-actions');

  await pressButton(page, 'Correct rating and slope');
  await page.getByRole('textbox', { name: 'Slope' }).fill('190');
  await pressButton(page, 'Save');
  await captureState(page, 'courses-rating-invalid');

  await pressButton(page, 'Close');
  await pressButton(page, 'Set as home course');
  await page.getByRole('radio', { name: 'Your rounds' }).click();
  await captureState(page, 'courses-detail-no-rounds');

  await page.getByRole('radio', { name: 'Holes' }).click();
  await page.getByRole('button', { name: 'Hole 5' }).scrollIntoViewIfNeeded();
  await captureState(page, 'courses-detail-holes');

  await pressButton(page, 'Edit scorecard');
  await page.getByLabel('Par, hole 2', { exact: true }).fill('9');
  await page.getByLabel('Stroke index, hole 3', { exact: true }).fill('1');
  await captureState(page, 'courses-card-editor');
});

test('round setup without an index', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await openCourse(page, PEBBLE_BEACH);
  await pressButton(page, 'Start round');
  await pressButton(page, 'Starting hole');
  await captureState(page, 'courses-setup-starting-hole');

  await page.getByRole('radio', { name: 'Hole 10' }).click();
  await page.getByRole('radio', { name: 'Women' }).click();
  await captureState(page, 'courses-setup-women');

  await pressButton(page, 'Course handicap');
  await page.getByRole('textbox', { name: 'Course handicap' }).fill('22');
  await captureState(page, 'courses-setup-typed-handicap');
});

test('a custom course with a long name', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  const initialName = 'The Honorable Company of Quillfeather Golfers at Whispering Pines';
  await openScreen(page, 'CourseForm', { initialName });
  await page.getByRole('radio', { name: '9 holes' }).click();
  await captureState(page, 'courses-form');

  await pressButton(page, 'Add course');
  await expect(page.getByText('Added by you')).toBeVisible();
  await captureState(page, 'courses-detail-unmapped');

  await pressButton(page, 'Start round');
  await captureState(page, 'courses-setup-unrated');

  await pressButton(page, 'Add a tee');
  await captureState(page, 'courses-add-tee');
});

test('Play for a returning golfer', async ({ openPhone }) => {
  const session = await createSession();
  const { courseId, courseName, card } = (await buildCatalogRound(PEBBLE_BEACH)).setup;
  const setup = { courseId, courseName, card };
  await uploadRounds(
    session,
    [85, 88, 87, 91, 90, 93].map((gross, index) =>
      buildRound({ ...setup, gross, startedAt: Date.now() - (index + 1) * 7 * DAY_MS }),
    ),
  );
  const page = await openPhone(session);
  await waitForCatalog(page);
  await grantLocation(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Tee off' })).toBeVisible();
  await captureState(page, 'courses-play-again');

  await pressButton(page, 'Change setup');
  await captureState(page, 'courses-setup');

  await uploadRounds(session, [
    buildRound({
      ...setup,
      status: 'active',
      startingHole: 7,
      scores: [5, 5, 5, 4, 3, 6],
      startedAt: Date.now(),
    }),
    buildRound({
      ...setup,
      status: 'saved',
      startingHole: 3,
      scores: [4, 6],
      startedAt: Date.now() - 40 * DAY_MS,
    }),
  ]);
  await page.reload();
  await expect(page.getByText('Round in progress')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await captureState(page, 'courses-play-open-rounds');

  await openScreen(page, 'CourseDetail', { courseId });
  await page.getByRole('radio', { name: 'Your rounds' }).click();
  await captureState(page, 'courses-detail-rounds');

  await pressButton(page, 'Start round');
  await pressButton(page, 'Tee off');
  await captureState(page, 'courses-setup-active-round');
});

test('two nines of a club, from different tees', async ({ openPhone }) => {
  const session = await createSession();
  for (const query of ['Torrey Pines North', 'Torrey Pines South']) {
    const { id: courseId, name, town } = await findCatalogCourse(query);
    const change = { kind: 'course', name, town, position: null, holeCount: 9 } as const;
    const id = getCourseEditId(courseId, change);
    await callApi(session, 'PUT', '/course-edits', {
      id,
      courseId,
      change,
      isDeleted: false,
      updatedAt: 1,
    });
  }
  const page = await openPhone(session);
  await openCourse(page, 'Torrey Pines (North)');
  await pressButton(page, 'Start round');
  await pressButton(page, 'Add a tee');
  await page.getByRole('textbox', { name: 'Tee name' }).fill('Members');
  await pressButton(page, 'Add tee');
  await expect(page.getByText('9-hole rating')).toBeVisible();
  await captureState(page, 'courses-rating-nine');

  await pressButton(page, 'Close');
  await expect(page.getByText("Second nine's tee")).toBeVisible();
  await captureState(page, 'courses-setup-two-nines');
});

test('a catalog that is slow to open, then fails', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  const catalogOpening = await page.evaluateHandle(() => {
    const opening = Promise.withResolvers<never>();
    tapInDev.services.databaseService.openCatalogDatabase = () => opening.promise;
    return opening;
  });
  await pressButton(page, 'Search courses or towns');
  await page.getByRole('textbox').fill('pinehurst');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'courses-search-loading');

  await catalogOpening.evaluate(({ reject }) => reject(new Error('no space left on device')));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'courses-search-error');
});
