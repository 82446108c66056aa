import type { Page } from '@playwright/test';
import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { callApi, createSession, uploadRounds } from './support/api';
import { expect, openScreen, test } from './support/fixtures';
import { signInWithEmail } from './support/signIn';

/** Acts as the system browser: gets a signed token and posts it to the server's relay. */
async function completeAuthSession(authorizationUrl: string) {
  const { pathname, searchParams } = new URL(authorizationUrl);
  const { idToken } = await callApi(null, 'POST', pathname, { nonce: searchParams.get('nonce') });
  const response = await fetch(searchParams.get('redirect_uri')!, {
    method: 'POST',
    body: new URLSearchParams({ id_token: idToken, state: searchParams.get('state')! }),
    redirect: 'manual',
  });
  return { type: 'success', url: response.headers.get('Location') };
}

async function downloadExport(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('a new golfer signs in by email, completes onboarding and signs out', async ({
  openPhone,
}) => {
  const username = `new_${randomUUID().slice(0, 8)}`;
  const otherSession = await createSession();
  const page = await openPhone();

  await signInWithEmail(page, `${username}@example.com`);
  await page.getByRole('textbox', { name: 'Username' }).fill(otherSession.account.username!);
  await expect(page.getByText('That username is taken')).toBeVisible();
  await page.getByRole('textbox', { name: 'Username' }).fill(username);
  await expect(page.getByText(`@${username} is available`)).toBeVisible();
  await page.getByRole('button', { name: /^Home course/ }).click();
  await page.getByLabel('Search courses or towns').fill('pebble beach golf links');
  await page
    .getByRole('button', { name: /Pebble Beach Golf Links/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Start playing' }).click();
  await expect(page.getByRole('tab', { name: 'Play' })).toBeVisible();

  await openScreen(page, 'Settings');
  await expect(page.getByRole('button', { name: /^Home course Pebble Beach/ })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeEmpty();
});

for (const providerName of ['Apple', 'Google']) {
  test(`${providerName} sign-in passes through the relay after a failed attempt`, async ({
    openPhone,
  }) => {
    const page = await openPhone();
    const providerButton = page.getByRole('button', { name: `Continue with ${providerName}` });
    await page.evaluate(() => tapInDev.services.identityProvider.setOutcome('failure'));
    await providerButton.click();
    await expect(page.getByText(`${providerName} sign-in didn't go through`)).toBeVisible();

    await page.exposeFunction('completeAuthSession', completeAuthSession);
    await page.evaluate(
      'void (tapInDev.services.identityProvider.openAuthSession = completeAuthSession)',
    );
    await providerButton.click();

    await expect(page.getByRole('textbox', { name: 'Username' })).toBeVisible();
  });
}

test('a session that expires during a round leads to sign-in and back to the round', async ({
  openPhone,
}) => {
  const session = await createSession();
  await uploadRounds(session, [buildRound({ status: 'active' })]);
  const page = await openPhone(session);
  await page.getByRole('button', { name: 'Resume' }).click();
  await page.getByRole('radio', { name: /^5 strokes/ }).waitFor();

  await page.route(
    '**/rounds/*',
    async (route) => {
      await callApi(session, 'DELETE', '/auth/session');
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('radio', { name: /^5 strokes/ }).click();
  await expect(page.getByLabel('Email address')).toHaveValue(session.account.email);
  await signInWithEmail(page, session.account.email);

  await expect(page.getByRole('radio', { name: /^5 strokes/ })).toBeChecked();
});

test('a golfer edits their profile and unblocks another', async ({ openPhone }) => {
  const session = await createSession();
  const blockedSession = await createSession({ displayName: 'Pat Quinn' });
  await callApi(session, 'PUT', `/blocks/${blockedSession.account.id}`);
  const page = await openPhone(session);
  await openScreen(page, 'Settings');

  await page.getByRole('button', { name: /^Edit profile/ }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Jordan Park');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Edit profile: Jordan Park/ })).toBeVisible();

  await page.getByRole('button', { name: 'Blocked golfers' }).click();
  await page.getByRole('button', { name: 'Unblock Pat Quinn' }).click();
  await expect(page.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
});

test('a golfer exports their data, deletes the account and starts again', async ({ openPhone }) => {
  const session = await createSession();
  const round = buildRound({ gross: 70, sharing: { note: '=best ever' } });
  await uploadRounds(session, [round]);
  const page = await openPhone(session);

  await openScreen(page, 'Export');
  await expect(page.getByText('1 round', { exact: true })).toBeVisible();
  // The buttons move when the first pull ends and this notice disappears.
  await expect(page.getByText("hasn't finished downloading")).toBeHidden();
  expect(await downloadExport(page, 'Export rounds as CSV')).toMatch(/,70,-2,.*"'=best ever"/);
  const exportedData = JSON.parse(await downloadExport(page, 'Export everything as JSON'));
  expect(exportedData).toMatchObject({ account: session.account, rounds: [round] });

  await openScreen(page, 'DeleteAccount');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete forever' }).click();
  await signInWithEmail(page, session.account.email);
  await expect(page.getByRole('textbox', { name: 'Username' })).toBeEmpty();

  await expect(callApi(session, 'GET', '/users/me')).rejects.toThrow('401');
  const remainingTables = await page.evaluate(async (accountId) => {
    const connection = await tapInDev.services.databaseService.openAccountDatabase(accountId);
    return connection.execute('SELECT name FROM sqlite_master', []);
  }, session.account.id);
  expect(remainingTables).toEqual([]);
});
