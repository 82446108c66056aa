import type { Page } from '@playwright/test';
import { DAY_MS } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { callApi, createSession, uploadRounds } from './support/api';
import { buildCatalogRound } from './support/catalogRounds';
import { expect, openScreen, setOffline, test, waitForApp } from './support/fixtures';
import { signInWithEmail } from './support/signIn';

const COURSE_NAME = 'Pebble Beach Golf Links';

function getHoleHeading(page: Page, holeNumber: number) {
  return page.getByRole('heading', { name: `Hole ${holeNumber}`, exact: true });
}

test('a returning golfer plays 18 holes in 19 taps', async ({ openPhone }) => {
  const session = await createSession();
  const lastRound = await buildCatalogRound(COURSE_NAME, {
    gross: 95,
    startedAt: Date.now() - DAY_MS,
    isTrackingPuttsAndFairways: false,
  });
  await uploadRounds(session, [lastRound]);
  const page = await openPhone(session);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

  await page.getByRole('button', { name: 'Tee off' }).tap();
  for (let holeNumber = 1; holeNumber <= 18; holeNumber += 1) {
    await expect(getHoleHeading(page, holeNumber)).toBeVisible();
    await page.getByRole('radio', { name: 'Bogey' }).tap();
  }

  await expect(page.getByLabel('Score: 90 +18')).toBeVisible();
  expect(tapCount).toBe(19);
});

test('a new golfer plays a first round offline and finds it on a second phone', async ({
  openPhone,
}) => {
  const username = `new_${randomUUID().slice(0, 8)}`;
  const email = `${username}@example.com`;
  const page = await openPhone();
  await signInWithEmail(page, email);
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await page.getByRole('button', { name: 'Start playing' }).click();
  const firstRoundButton = page.getByRole('button', { name: 'Play your first round' });
  await expect(firstRoundButton).toBeVisible();

  await setOffline(page, true);
  await firstRoundButton.click();
  await page.getByRole('textbox', { name: 'Search courses or towns' }).fill(COURSE_NAME);
  await page.getByRole('button', { name: COURSE_NAME }).first().click();
  await page.getByRole('button', { name: 'Start round' }).click();
  await page.getByRole('button', { name: 'Tee off' }).dblclick();
  for (let holeNumber = 1; holeNumber <= 18; holeNumber += 1) {
    await expect(getHoleHeading(page, holeNumber)).toBeVisible();
    const fairwayKey = page.getByRole('radio', { name: 'Fairway hit' });
    if (await fairwayKey.isVisible()) await fairwayKey.click();
    await page.getByRole('radio', { name: 'Bogey' }).click();
    await page.getByRole('radio', { name: '2 putts' }).click();
  }
  await expect(page.getByLabel('Score: 90 +18')).toBeVisible();
  await page.getByRole('textbox', { name: 'Add a note' }).fill('Bogey golf, no signal');
  await page.getByRole('button', { name: 'Post round' }).dblclick();
  await setOffline(page, false);

  const session = await page.evaluate(() => tapInDev.services.tokenStore.loadSession());
  await expect
    .poll(async () => (await callApi(session, 'GET', '/rounds/changes?cursor=0')).items)
    .toMatchObject([{ sharing: { note: 'Bogey golf, no signal', postedAt: expect.any(Number) } }]);
  const secondPhone = await openPhone();
  await signInWithEmail(secondPhone, email);
  await secondPhone.getByRole('tab', { name: 'Profile' }).click();
  await secondPhone.getByRole('button', { name: /Pebble Beach.*18 holes 90/ }).click();
  await expect(secondPhone.getByLabel('Score: 90 +18')).toBeVisible();
  await expect(secondPhone.getByLabel('Putts: 36')).toBeVisible();
});

test('a swipe across the keys changes the hole, which survives a restart', async ({
  openPhone,
}) => {
  const session = await createSession();
  await uploadRounds(session, [buildRound({ status: 'active' })]);
  const page = await openPhone(session);
  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('radio', { name: 'Bogey' }).click();

  await page
    .getByRole('radio', { name: 'Triple' })
    .dragTo(page.getByRole('radio', { name: 'Birdie' }), { steps: 12 });
  await expect(getHoleHeading(page, 2)).toBeVisible();
  await page.getByRole('button', { name: 'Round menu' }).click();
  await page.getByRole('button', { name: 'Scoring options' }).click();
  await page.getByRole('switch', { name: 'Keep the screen on' }).check();
  await expect
    .poll(async () => (await callApi(session, 'GET', '/rounds/changes?cursor=0')).items)
    .toMatchObject([{ progress: { currentHole: 2 } }]);
  await page.reload();
  await waitForApp(page);
  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(getHoleHeading(page, 2)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Scorecard, +1, 5 thru 1' })).toBeVisible();
});

test('a finished round is corrected and shared as an image', async ({ openPhone }) => {
  const session = await createSession();
  await uploadRounds(session, [buildRound({ gross: 85 })]);
  const page = await openPhone(session);
  await openScreen(page, 'Archive');
  await page.getByRole('button', { name: /Heron Creek.*85/ }).click();

  await page.getByRole('button', { name: 'Hole 1, par 4' }).click();
  await page.getByRole('radio', { name: 'Birdie' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByLabel('Score: 83 +11')).toBeVisible();

  await page.getByRole('button', { name: 'Share round' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();
  const image = await readFile(await (await download).path());
  expect(image.toString('ascii', 1, 4)).toBe('PNG');
});
