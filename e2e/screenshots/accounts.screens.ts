import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import { callApi, createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test } from '../support/fixtures';
import { requestEmailCode } from '../support/signIn';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';

/** What the keyboard leaves of a 360×640 screen. */
const KEYBOARD_VIEWPORT = { width: 360, height: 340 };

test('welcome', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await captureState(page, 'accounts-welcome');

  await page.evaluate(() => tapInDev.services.identityProvider.setOutcome('failure'));
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await captureState(page, 'accounts-welcome-provider-failure');

  await page.setViewportSize(KEYBOARD_VIEWPORT);
  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.screenshot({ path: 'output/screenshots/accounts-welcome-keyboard.360.light.png' });

  await page.getByRole('link', { name: 'Privacy' }).click();
  await captureState(page, 'accounts-privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureState(page, 'accounts-terms');
});

test('expired session', async ({ openPhone }) => {
  const session = await createSession();
  await callApi(session, 'DELETE', '/auth/session');
  const page = await openPhone(session);
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureState(page, 'accounts-welcome-expired');
});

test('code entry and onboarding', async ({ openPhone }) => {
  const page = await openPhone();
  const code = await requestEmailCode(page, `jordan.${randomUUID().slice(0, 4)}@example.com`);
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill('482');
  await captureState(page, 'accounts-code');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await captureState(page, 'accounts-code-invalid');

  await codeField.fill(code);
  await expect(page.getByRole('textbox', { name: 'Username' })).toBeVisible();
  await captureState(page, 'accounts-onboarding');
  await page.getByRole('textbox', { name: 'Username' }).fill('jordan_lee');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Jordan Lee');
  await page.getByRole('button', { name: /^Home course/ }).click();
  await page.getByLabel('Search courses or towns').fill('pebble beach golf links');
  await page
    .getByRole('button', { name: /Pebble Beach Golf Links/ })
    .first()
    .click();
  await page.getByRole('switch', { name: /Private account/ }).click();
  await captureState(page, 'accounts-onboarding-filled');
});

test('settings', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ displayName: LONG_NAME, isPrivate: true }));
  await openScreen(page, 'Settings');
  await captureState(page, 'accounts-settings');
  await page.getByRole('switch', { name: /Private account/ }).click();
  await captureState(page, 'accounts-settings-make-public');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureState(page, 'accounts-settings-sign-out');
  await page.getByRole('button', { name: 'Stay signed in' }).click();
  await captureState(page, 'accounts-settings-end');
  await openScreen(page, 'EditProfile');
  await captureState(page, 'accounts-edit-profile');
});

test('about', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await openScreen(page, 'About');
  await captureState(page, 'accounts-about');
  await page.getByRole('button', { name: 'Open-source licenses' }).click();
  await captureState(page, 'accounts-licenses');
  await page.getByRole('button', { name: /^date-fns/ }).click();
  await captureState(page, 'accounts-license-text');
});

test('blocked golfers', async ({ openPhone }) => {
  const session = await createSession();
  const { account } = await createSession({ displayName: LONG_NAME });
  await callApi(session, 'PUT', `/blocks/${account.id}`);
  const page = await openPhone(session);
  await openScreen(page, 'BlockedGolfers');
  await captureState(page, 'accounts-blocked');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await expect(page.getByText('is unblocked')).toBeHidden();
  await captureState(page, 'accounts-blocked-empty');
});

test('export and deletion', async ({ openPhone }) => {
  const session = await createSession();
  await uploadRounds(session, [buildRound({ gross: 85 }), buildRound({ gross: 90 })]);
  const page = await openPhone(session);
  await openScreen(page, 'Export');
  await captureState(page, 'accounts-export');
  await setOffline(page, true);
  await page.getByRole('button', { name: 'Export everything as JSON' }).click();
  await captureState(page, 'accounts-export-offline');

  await openScreen(page, 'DeleteAccount');
  await captureState(page, 'accounts-delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureState(page, 'accounts-delete-confirm');
  await page.getByRole('button', { name: 'Delete forever' }).click();
  await captureState(page, 'accounts-delete-offline');
});

test('crash', async ({ openPhone }) => {
  const page = await openPhone();
  await page.evaluate(() => {
    tapInDev.services.databaseService.openAccountDatabase = () =>
      Promise.reject(new Error('disk I/O error'));
  });
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await expect(page.getByRole('button', { name: 'Restart Tap-In' })).toBeVisible();
  await captureState(page, 'accounts-crash');
});
