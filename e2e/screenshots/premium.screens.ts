import type { Page } from '@playwright/test';
import { DAY_MS, type Round } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import { callApi, createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test, waitForCatalog } from '../support/fixtures';
import { createSessionWithHistory, forceExpiry } from '../support/premium';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

async function scrollToEnd(page: Page) {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 20_000);
}

test('paywall and subscription', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await waitForCatalog(page);
  await openScreen(page, 'Subscription');
  await captureState(page, 'premium-subscription-free');

  await openScreen(page, 'Paywall', { feature: 'courseIntel' });
  await captureState(page, 'premium-paywall-trial-available');
  await pressButton(page, 'Restore');
  await captureState(page, 'premium-paywall-nothing-to-restore');
  await setOffline(page, true);
  await page.getByText("You're offline").last().waitFor();
  await captureState(page, 'premium-paywall-offline');
  await setOffline(page, false);

  await page.route(
    '**/billing/trial',
    async (route) => {
      await captureState(page, 'premium-paywall-starting');
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Start 7-day free trial');
  await page.getByRole('alert').waitFor();
  await captureState(page, 'premium-paywall-failed');

  await pressButton(page, 'Start 7-day free trial');
  await captureState(page, 'premium-subscription-trial');
  await openScreen(page, 'Paywall', { feature: 'privateLeagues' });
  await captureState(page, 'premium-paywall-trial');
});

test('end of the trial', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await waitForCatalog(page);
  await Promise.all([
    page.waitForResponse('**/billing'),
    openScreen(page, 'Paywall', { feature: 'shotQuality' }),
  ]);
  await forceExpiry(page, DAY_MS);
  await pressButton(page, 'Restore');
  await captureState(page, 'premium-paywall-restored');
  await pressButton(page, 'Continue');
  await captureState(page, 'premium-play-reminder');

  await forceExpiry(page, 0);
  await page.evaluate(() => tapInDev.services.billingService.setCanPurchase(false));
  await openScreen(page, 'Paywall', { feature: 'handicapOutlook' });
  await captureState(page, 'premium-paywall-trial-used');
  await pressButton(page, 'Close');
  await captureState(page, 'premium-play-trial-ended');

  await page.evaluate(() => tapInDev.services.billingService.setCanPurchase(true));
  await openScreen(page, 'Subscription');
  await pressButton(page, 'Subscribe to Premium');
  await captureState(page, 'premium-subscription-premium');
  await forceExpiry(page, 0);
  await openScreen(page, 'Paywall', { feature: 'puttingByDistance' });
  await captureState(page, 'premium-paywall-expired');
});

test('locks', async ({ openPhone }) => {
  const page = await openPhone(await createSessionWithHistory(54));
  await waitForCatalog(page);
  await openScreen(page, 'Tabs', { screen: 'Stats' });
  await expect(page.getByRole('heading', { name: 'Premium analysis' })).toBeVisible();
  await scrollToEnd(page);
  await captureState(page, 'premium-stats-locked');
  await openScreen(page, 'CourseIntel');
  await captureState(page, 'premium-intel-locked');
  await openScreen(page, 'Archive');
  await expect(async () => {
    await scrollToEnd(page);
    await expect(page.getByText('4 more rounds are kept')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureState(page, 'premium-archive-locked');
});

test('not enough data', async ({ openPhone }) => {
  const session = await createSession({ isPremium: true });
  const round = buildRound({ status: 'active', startedAt: Date.now() });
  await uploadRounds(session, [round]);
  const page = await openPhone(session);
  for (const [route, name] of [
    ['HandicapOutlook', 'outlook'],
    ['CourseIntel', 'intel'],
    ['ShotQuality', 'shots'],
    ['PuttingByDistance', 'putting'],
  ] as const) {
    await openScreen(page, route);
    await captureState(page, `premium-${name}-empty`);
  }

  await openScreen(page, 'HolePlay', { roundId: round.id });
  await pressButton(page, /Hole memory/);
  await captureState(page, 'premium-memory-empty');
});

test('analysis', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ username: 'alex' }));
  await waitForCatalog(page);
  await openScreen(page, 'Tabs', { screen: 'Stats' });
  await expect(page.getByRole('heading', { name: 'Premium analysis' })).toBeVisible();
  await scrollToEnd(page);
  await captureState(page, 'premium-stats');
  await openScreen(page, 'Handicap');
  await captureState(page, 'premium-handicap');

  for (const [route, name, heading] of [
    ['HandicapOutlook', 'outlook', 'Your next 18 holes'],
    ['CourseIntel', 'intel', 'Costliest holes'],
    ['ShotQuality', 'shots', 'Club distances'],
    ['PuttingByDistance', 'putting', 'First putts holed'],
  ] as const) {
    await openScreen(page, route);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureState(page, `premium-${name}`);
    await scrollToEnd(page);
    await captureState(page, `premium-${name}-end`);
  }
});

test('setup and hole memory', async ({ openPhone }) => {
  const demoRounds: Round[] = (
    await callApi(await createSession({ username: 'alex' }), 'GET', '/rounds/changes?cursor=0')
  ).items;
  const { setup, holes } = demoRounds.find((round) =>
    round.holes.some(({ note, shots }) => note && shots.length > 1),
  )!;
  const round = buildRound({
    ...setup,
    groupId: null,
    status: 'active',
    startedAt: Date.now(),
    currentHole: holes.find(({ note, shots }) => note && shots.length > 1)!.holeNumber,
  });
  const history = demoRounds
    .filter(
      (other) =>
        other.setup.courseId === setup.courseId &&
        !other.setup.groupId &&
        other.progress.status === 'finished',
    )
    .map((other) => ({ ...other, id: randomUUID() }));
  const session = await createSession({ isPremium: true });
  await uploadRounds(session, [...history, round]);
  const page = await openPhone(session);
  await waitForCatalog(page);

  await openScreen(page, 'RoundSetup', { courseId: setup.courseId });
  await page.getByRole('button', { name: /lowers your index/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'premium-setup');
  await pressButton(page, /lowers your index/);
  await captureState(page, 'premium-setup-sheet');
  await pressButton(page, 'Close');

  await openScreen(page, 'HolePlay', { roundId: round.id });
  await captureState(page, 'premium-memory-play');
  await pressButton(page, /Hole memory/);
  await captureState(page, 'premium-memory-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Map view');
  await captureState(page, 'premium-memory-map');
});
