import type { Locator, Page } from '@playwright/test';
import { DAY_MS } from '@tap-in/golf-rules';
import { buildCard, buildRoundSeries, PARS, type RoundOptions } from '@tap-in/golf-rules/test';

import { buildPracticeSession } from '@test/buildPracticeSession';

import { callApi, createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { openScreen, test } from '../support/fixtures';

const NINE = { card: buildCard(PARS.slice(0, 9)) };
const LONG_NAME = 'The Links at Spanish Bay Resort and Country Club';

async function createSessionWithRounds(options: RoundOptions[]) {
  const session = await createSession({ isPremium: true });
  await uploadRounds(session, buildRoundSeries(options, Date.now() - DAY_MS));
  return session;
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

function openStats(page: Page) {
  return page.getByRole('tab', { name: 'Stats' }).click();
}

test('a new golfer adds past scores', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await openStats(page);
  await page.getByRole('heading', { name: 'Index not yet established' }).waitFor();
  await captureState(page, 'stats-empty');
  await openScreen(page, 'Handicap');
  await captureState(page, 'handicap-empty');

  await pressButton(page, 'Add past scores');
  await captureState(page, 'handicap-past-score-start');
  await pressButton(page, 'Find your course');
  await captureState(page, 'handicap-past-score-course');
  await page.getByRole('dialog').getByRole('textbox').fill('pebble beach golf links');
  await pressButton(page, /Pebble Beach Golf Links/);
  await page.getByRole('textbox', { name: 'Adjusted total' }).fill('45');
  await pressButton(page, 'Add score');
  await captureState(page, 'handicap-past-score-error');
  await pressButton(page, 'Date played');
  await captureState(page, 'handicap-past-score-date');
  await pressButton(page, 'Previous month');
  await page.getByRole('radio', { name: /day, \w+ 15/ }).click();
  for (const total of ['91', '84', '88']) {
    await page.getByRole('textbox', { name: 'Adjusted total' }).fill(total);
    await pressButton(page, 'Add score');
    await page.getByText(`Added ${total}`).waitFor();
  }
  await captureState(page, 'handicap-past-score-added');

  await pressButton(page, 'Done');
  await captureState(page, 'handicap-three-scores');
  await pressButton(page, 'Back');
  await captureState(page, 'stats-three-scores');
});

test('a full record', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ username: 'alex' }));
  await openStats(page);
  await page.getByRole('img', { name: 'Index trend' }).waitFor();
  await captureState(page, 'stats-overview');
  await scrollToTop(page.getByRole('heading', { name: 'Score trend' }));
  await captureState(page, 'stats-scores');
  await scrollToTop(page.getByRole('heading', { name: 'Average by par' }));
  await captureState(page, 'stats-putting');
  await pressButton(page, 'Showing');
  await captureState(page, 'stats-range');
  await page.getByRole('radio', { name: 'All rounds' }).click();

  await pressButton(page, /Handicap index.*details/);
  await captureState(page, 'handicap-overview');
  await scrollToTop(page.getByRole('button', { name: /Drops out/ }));
  await captureState(page, 'handicap-record-end');
  await pressButton(page, 'How your index works');
  await captureState(page, 'handicap-explainer');
});

test('nines, capped holes and rounds left out', async ({ openPhone }) => {
  const bogeys = PARS.map((par) => par + 1);
  const page = await openPhone(
    await createSessionWithRounds([
      { scores: [5, 5, 4] },
      { gross: 88, rating: null, slope: null, courseName: LONG_NAME },
      { ...NINE, gross: 43 },
      { ...NINE, gross: 44 },
      {
        handicapIndex: 10,
        scores: [9, { isPickedUp: true }, 8, ...bogeys.slice(3)],
        courseName: LONG_NAME,
      },
      { ...NINE, gross: 41 },
    ]),
  );
  await openStats(page);
  await page.getByRole('progressbar', { name: '2 of 3 scores' }).waitFor();
  await captureState(page, 'stats-progress');
  await scrollToTop(page.getByRole('group', { name: 'Fairways' }));
  await captureState(page, 'stats-strokes-only');
  await pressButton(page, 'See your scoring record');
  await captureState(page, 'handicap-progress');

  for (const [name, state] of [
    [/Spanish Bay.*72\.0/, 'capped'],
    [/Two nines combined/, 'pair'],
    [/Incomplete/, 'incomplete'],
    [/Needs a rating/, 'unrated'],
  ] as const) {
    await pressButton(page, name);
    await page.getByRole('button', { name: 'See the round' }).waitFor();
    await captureState(page, `handicap-round-${state}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, /Needs a rating/);
  await pressButton(page, 'This round needs a rating');
  await captureState(page, 'handicap-rating');
});

test('500 rounds down to a plus handicap', async ({ openPhone }) => {
  const options = Array.from({ length: 500 }, (_, index) => ({
    pastScoreTotal: Math.round(
      90 - index / 28 + 2 * Math.sin(index / 40) + 5 * Math.sin(index ** 2),
    ),
  }));
  const page = await openPhone(await createSessionWithRounds(options));
  await openStats(page);
  await pressButton(page, 'Showing');
  await page.getByRole('radio', { name: 'All rounds' }).click();
  await page.getByRole('heading', { name: '500 rounds' }).waitFor();
  await captureState(page, 'stats-500-rounds');

  await pressButton(page, /Handicap index.*details/);
  const chart = page.getByRole('img', { name: 'Your last 20 differentials' });
  await chart.hover({ position: { x: 40, y: 50 } });
  await page.mouse.down();
  for (const x of [80, 120, 160]) await chart.hover({ position: { x, y: 50 } });
  await captureState(page, 'handicap-plus-touched');
});

test('practice', async ({ openPhone }) => {
  const session = await createSession();
  const emptyPage = await openPhone(session);
  await openScreen(emptyPage, 'Practice');
  await emptyPage.getByText('No sessions yet').waitFor();
  await captureState(emptyPage, 'practice-empty');

  for (const [index, successes] of [9, 12, 11, 14, 13, 17].entries()) {
    const practiceSession = buildPracticeSession({
      successes,
      createdAt: Date.now() - (18 - 3 * index) * DAY_MS,
      note: 'Slower takeaway, eyes over the ball.',
    });
    await callApi(session, 'PUT', `/practice/${practiceSession.id}`, practiceSession);
  }
  const page = await openPhone(session);
  await openScreen(page, 'Practice', { courseName: 'Pebble Beach Golf Links' });
  await page.getByRole('radio', { name: 'Putting' }).click();
  await page.getByRole('radio', { name: 'Gate drill' }).click();
  for (const name of ['Made', 'Made', 'Missed', 'Made']) await pressButton(page, name);
  await captureState(page, 'practice-counting');
  await page.getByRole('textbox', { name: 'Makes' }).fill('12');
  await pressButton(page, 'Save session');
  await captureState(page, 'practice-error');
  await scrollToTop(page.getByRole('heading', { name: 'History' }));
  await captureState(page, 'practice-history');
  await pressButton(page, /17 of 20/);
  await captureState(page, 'practice-session');
  await pressButton(page, 'Edit session');
  await captureState(page, 'practice-edit');
});
