import type { Page } from '@playwright/test';

import { expect, openScreen, setOffline, test } from './support/fixtures';
import { createSessionWithHistory, forceExpiry } from './support/premium';

test('goes from locked through the trial to expiry, and back through a purchase', async ({
  openPhone,
}) => {
  const page = await openPhone(await createSessionWithHistory(3));
  const lock = page.getByRole('button', { name: /Locked Handicap outlook/ });
  const outlook = page.getByRole('button', { name: /or better lowers your index/ });

  await page.getByRole('tab', { name: 'Stats' }).click();
  await lock.click();
  await expect(page.getByRole('heading', { name: 'Know the score to beat' })).toBeVisible();
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await expect(outlook).toBeVisible();

  await forceExpiry(page, 0);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Subscription/ }).click();
  await expect(page.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Play' }).click();
  await expect(page.getByRole('button', { name: /Nothing was deleted/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(outlook).toBeHidden();
  await lock.click();
  await page.getByRole('button', { name: 'Subscribe to Premium' }).click();
  await expect(outlook).toBeVisible();
});

async function readRestoredIndex(page: Page) {
  await openScreen(page, 'Archive');
  await expect(page.getByText('60 rounds', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  const text = await page.getByRole('button', { name: /Handicap index/ }).innerText();
  return /\d+\.\d/.exec(text)?.[0];
}

test('gives a free account with 60 rounds the index of a premium one on a new phone', async ({
  openPhone,
}) => {
  const freePhone = await openPhone(await createSessionWithHistory(60, false));
  const premiumPhone = await openPhone(await createSessionWithHistory(60, true));

  const freeIndex = await readRestoredIndex(freePhone);
  const premiumIndex = await readRestoredIndex(premiumPhone);

  expect(freeIndex).toBeDefined();
  expect(freeIndex).toBe(premiumIndex);
});

test('works out the outlook for another course and the course intel offline', async ({
  openPhone,
}) => {
  const page = await openPhone(await createSessionWithHistory(3, true));
  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('button', { name: /or better lowers your index/ }).click();
  await setOffline(page, true);

  await page.getByRole('button', { name: /Choose another course/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Pebble Beach Golf Links');
  await page
    .getByRole('button', { name: /Pebble Beach Golf Links/ })
    .first()
    .click();
  await expect(page.getByRole('group', { name: /New index/ })).toHaveCount(8);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Course intel/ }).click();
  await expect(page.getByRole('heading', { name: /Costliest holes/ })).toBeVisible();
});
