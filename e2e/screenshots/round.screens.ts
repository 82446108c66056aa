import type { Page } from '@playwright/test';
import { DAY_MS, type FairwayResult, type HoleChanges, type Round } from '@tap-in/golf-rules';
import { buildCard, buildRound } from '@tap-in/golf-rules/test';

import { createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { buildCatalogRound, findCatalogCourse } from '../support/catalogRounds';
import { expect, openScreen, setOffline, test, waitForCatalog } from '../support/fixtures';

const COURSE_NAME = 'Pebble Beach Golf Links';
const LONG_COURSE_NAME = 'The Honourable Company of Whispering Pines Golf and Country Club';

const STROKES = [5, 5, 4, 4, 4, 6, 2, 5, 6, 5, 4, 4, 5, 7, 4, 5, 3, 6];
const PUTTS = [2, 2, 2, 1, 2, 2, 1, 2, 2, 2, 1, 2, 2, 3, 2, 2, 1, 2];
const FAIRWAYS: FairwayResult[] = ['hit', 'hit', 'left', 'hit', 'right'];
const SCORES: HoleChanges[] = STROKES.map((strokes, index) => ({
  strokes,
  putts: PUTTS[index],
  fairway: FAIRWAYS[index % FAIRWAYS.length],
  note: index === 6 ? 'Punch 8-iron into the wind. Never washing this glove.' : '',
}));

async function createSessionWithRounds(rounds: Round[]) {
  const session = await createSession();
  await uploadRounds(session, rounds);
  return session;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('hole play', async ({ openPhone }) => {
  const round = await buildCatalogRound(COURSE_NAME, {
    status: 'active',
    startedAt: Date.now(),
    handicapIndex: 12.1,
    currentHole: 8,
    scores: SCORES.slice(0, 7),
  });
  const green = (await findCatalogCourse(COURSE_NAME)).holes[7]?.greenCenter;
  const page = await openPhone(await createSessionWithRounds([round]));
  if (green) {
    await page.evaluate(
      (position) =>
        tapInDev.services.locationService.setSimulation({
          permission: 'granted',
          position,
          accuracyMeters: 5,
        }),
      { lat: green.lat - 0.0002, lng: green.lng - 0.0016 },
    );
  }

  await openScreen(page, 'HolePlay', { roundId: round.id });
  await waitForCatalog(page);
  await expect(page.getByText('Center · yd')).toBeVisible();
  await captureState(page, 'round-play-blank');

  await page.getByRole('radio', { name: '5 strokes' }).click();
  await page.getByRole('radio', { name: '2 putts' }).click();
  await captureState(page, 'round-play-scored');

  await pressButton(page, 'Other score');
  await captureState(page, 'round-play-other-scores');
  await pressButton(page, 'Close');
  await pressButton(page, 'More putts');
  await captureState(page, 'round-play-more-putts');
  await pressButton(page, 'Close');

  await pressButton(page, /^Scorecard/);
  await captureState(page, 'round-scorecard-live');
  await pressButton(page, /^Hole 7,/);
  await captureState(page, 'round-scorecard-correction');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await pressButton(page, 'Round menu');
  await captureState(page, 'round-play-menu');
  await pressButton(page, 'Change tees');
  await captureState(page, 'round-play-tees');
  await pressButton(page, 'Close');

  await pressButton(page, 'Round menu');
  await pressButton(page, 'Scoring options');
  await page.getByRole('switch', { name: 'first-putt' }).click();
  await captureState(page, 'round-play-options');
  await pressButton(page, 'Close');
  await captureState(page, 'round-play-first-putt');
});

test('course without a card', async ({ openPhone }) => {
  const round = buildRound({
    status: 'active',
    startedAt: Date.now(),
    courseName: LONG_COURSE_NAME,
    card: buildCard().map((hole) => ({
      ...hole,
      par: hole.number > 11 ? null : hole.par,
      strokeIndex: null,
      yards: null,
    })),
    rating: null,
    slope: null,
    isTrackingPuttsAndFairways: false,
    currentHole: 12,
    scores: [5, 3, 12, { isPickedUp: true }, ...STROKES.slice(4, 11)],
  });
  const page = await openPhone(await createSessionWithRounds([round]));

  await openScreen(page, 'HolePlay', { roundId: round.id });
  await waitForCatalog(page);
  await expect(page.getByText("What's the par?")).toBeVisible();
  await captureState(page, 'round-play-unknown-par');
  await pressButton(page, /^Scorecard/);
  await captureState(page, 'round-scorecard-strokes-only');
  await pressButton(page, 'Back');

  await pressButton(page, 'Round menu');
  await pressButton(page, 'Note for hole 12');
  await captureState(page, 'round-play-note');
  await pressButton(page, 'Done');

  await pressButton(page, 'Round menu');
  await pressButton(page, 'Finish round');
  await captureState(page, 'round-play-finish-early');
  await pressButton(page, /as the front 9/);
  await captureState(page, 'round-summary-unrated-nine');
});

test('summary and archive', async ({ openPhone }) => {
  const history = await Promise.all(
    ['Spyglass Hill', 'Bethpage Black', COURSE_NAME, 'Torrey Pines South', 'Pinehurst No. 2'].map(
      (name, index) =>
        buildCatalogRound(name, {
          gross: 91 + index,
          startedAt: Date.now() - (index + 1) * 6 * DAY_MS,
        }),
    ),
  );
  const round = await buildCatalogRound(COURSE_NAME, {
    startedAt: Date.now(),
    handicapIndex: 12.1,
    scores: SCORES,
  });
  const pastScore = buildRound({ courseName: LONG_COURSE_NAME, pastScoreTotal: 102 });
  const incompleteRound = buildRound({ scores: SCORES.slice(0, 7) });
  const page = await openPhone(
    await createSessionWithRounds([round, pastScore, incompleteRound, ...history]),
  );

  await openScreen(page, 'Archive');
  await expect(page.getByText('8 rounds').last()).toBeVisible();
  await waitForCatalog(page);
  await captureState(page, 'round-archive');

  await pressButton(page, /Pebble Beach.*84/);
  await expect(page.getByLabel('Score: 84 +12')).toBeVisible();
  await captureState(page, 'round-summary');
  await pressButton(page, 'Share round');
  await captureState(page, 'round-summary-share');
  await pressButton(page, 'Close');
  await setOffline(page, true);
  await pressButton(page, 'Post round');
  await page.getByText('Never washing').scrollIntoViewIfNeeded();
  await captureState(page, 'round-summary-posted-offline');
  await pressButton(page, /^Full scorecard/);
  await captureState(page, 'round-scorecard-finished');

  await openScreen(page, 'RoundSummary', { roundId: incompleteRound.id });
  await captureState(page, 'round-summary-incomplete');
  await openScreen(page, 'RoundSummary', { roundId: pastScore.id });
  await captureState(page, 'round-summary-past-score');
  await pressButton(page, 'Delete');
  await captureState(page, 'round-summary-delete');
});

test('empty states', async ({ openPhone }) => {
  const round = buildRound({ status: 'deleted' });
  const page = await openPhone(await createSessionWithRounds([round]));

  await openScreen(page, 'Archive');
  await expect(page.getByText('Every round you finish')).toBeVisible();
  await captureState(page, 'round-archive-empty');
  await openScreen(page, 'HolePlay', { roundId: round.id });
  await captureState(page, 'round-deleted');
});
