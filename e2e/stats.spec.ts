import type { Page } from '@playwright/test';
import { buildRoundSeries } from '@tap-in/golf-rules/test';

import { callApi, createSession, uploadRounds } from './support/api';
import { expect, setOffline, test } from './support/fixtures';

async function addPastScore(page: Page, total: string) {
  await page.getByRole('textbox', { name: 'Adjusted total' }).fill(total);
  await page.getByRole('button', { name: 'Add score' }).click();
  await expect(page.getByText(`Added ${total}`)).toBeVisible();
}

test('three past scores give an index that follows edits and matches the server', async ({
  openPhone,
}) => {
  const session = await createSession();
  const getServerIndex = async () =>
    (await callApi(session, 'GET', `/users/${session.account.id}/profile`)).handicapIndex;
  const page = await openPhone(session);

  await page.getByRole('tab', { name: 'Stats' }).click();
  await page.getByRole('button', { name: 'Add past scores' }).click();
  await page.getByRole('button', { name: 'Find your course' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('pebble beach golf links');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Pebble Beach Golf Links/ })
    .first()
    .click();
  for (const total of ['91', '84', '88']) await addPastScore(page, total);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Handicap index 8.3, details' }).click();
  await expect.poll(getServerIndex).toBe(8.3);

  await page.getByRole('button', { name: /Counts/ }).click();
  await page.getByRole('button', { name: 'Edit score' }).click();
  await page.getByRole('textbox', { name: 'Adjusted total' }).fill('95');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect.poll(getServerIndex).toBe(11.6);

  await page.getByRole('button', { name: 'Delete score' }).click();
  await page.getByRole('button', { name: 'Delete round' }).click();
  await expect(page.getByRole('progressbar', { name: '2 of 3 scores' })).toBeVisible();
});

test('touching a chart reads the nearest point', async ({ openPhone }) => {
  const session = await createSession();
  await uploadRounds(
    session,
    buildRoundSeries([{ gross: 90 }, { gross: 83, courseName: 'Poppy Hills' }, { gross: 88 }]),
  );
  const page = await openPhone(session);
  await page.getByRole('tab', { name: 'Stats' }).click();
  const chart = page.getByRole('img', { name: 'Score trend' });

  await chart.tap();

  await expect(chart).toContainText(/83.*Poppy Hills/);
});

test('a practice session logged offline reaches the server after reconnecting', async ({
  openPhone,
}) => {
  const session = await createSession();
  const page = await openPhone(session);
  await setOffline(page, true);

  await page.getByRole('button', { name: /^Practice/ }).click();
  await page.getByRole('radio', { name: 'Putting' }).click();
  await page.getByRole('button', { name: 'Made' }).click({ clickCount: 3 });
  await page.getByRole('button', { name: 'Missed' }).click();
  await page.getByRole('button', { name: 'Save session' }).click();
  await expect(page.getByRole('button', { name: /Around the clock.*3 of 4/ })).toBeVisible();
  await setOffline(page, false);

  await expect
    .poll(async () => (await callApi(session, 'GET', '/practice/changes?cursor=0')).items)
    .toMatchObject([{ type: 'putting', successes: 3, attempts: 4, puttDistanceFt: 3 }]);
});
