import { randomUUID } from 'node:crypto';

import { callApi, createSession } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test } from '../support/fixtures';

test('leagues of an owner', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ username: 'alex' }));
  await page.getByRole('tab', { name: 'Leagues' }).click();
  await expect(page.getByText('You', { exact: true }).first()).toBeVisible();
  await captureState(page, 'leagues-list');

  await page.getByRole('button', { name: /Saturday Dawn Patrol/ }).click();
  await page.getByRole('radio', { name: 'Net' }).click();
  await captureState(page, 'leagues-net');
  await page.getByRole('radio', { name: '30-day average' }).click();
  await captureState(page, 'leagues-average');

  await page.getByRole('button', { name: 'League settings' }).click();
  await captureState(page, 'leagues-menu');
  await page.getByRole('button', { name: 'Delete league' }).click();
  await captureState(page, 'leagues-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: '1 request to join' }).click();
  await expect(page.getByRole('button', { name: 'Approve Noah Chen' })).toBeVisible();
  await captureState(page, 'leagues-members');
  await page.getByRole('button', { name: 'Manage Grace Whitfield' }).click();
  await captureState(page, 'leagues-member-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await setOffline(page, true);
  await page.getByRole('button', { name: /Saturday Dawn Patrol/ }).click();
  await captureState(page, 'leagues-offline');
});

test('leagues of a new golfer', async ({ openPhone }) => {
  const settings = { name: 'The Honorable Company of Wednesday Night Hackers', isPrivate: true };
  const league = await callApi(await createSession(), 'PUT', `/leagues/${randomUUID()}`, settings);
  const page = await openPhone(await createSession());
  await page.route('**/leagues', () => undefined, { times: 1 });
  await page.getByRole('tab', { name: 'Leagues' }).click();
  await captureState(page, 'leagues-loading');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'leagues-error');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Play for something')).toBeVisible();
  await captureState(page, 'leagues-empty');

  await page.getByRole('button', { name: 'Join with a code' }).click();
  await page.getByLabel('Invite code').fill('k7m');
  await captureState(page, 'leagues-join-typing');
  await page.getByLabel('Invite code').fill('000000');
  await expect(page.getByText('No league has that code')).toBeVisible();
  await captureState(page, 'leagues-join-unknown');
  await page.getByLabel('Invite code').fill(league.inviteCode);
  await expect(page.getByText('What members see')).toBeVisible();
  await captureState(page, 'leagues-join');
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await captureState(page, 'leagues-pending');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Find a public league' }).click();
  await expect(page.getByText('Twilight Walkers')).toBeVisible();
  await captureState(page, 'leagues-search');
  await page.getByText('Twilight Walkers').click();
  await expect(page.getByText('Members compete on')).toBeVisible();
  await captureState(page, 'leagues-visitor');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'New league' }).click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByRole('button', { name: 'Create league' }).click();
  await captureState(page, 'leagues-form-invalid');
});

test('a league that turns private and is then deleted', async ({ openPhone }) => {
  const [owner, member] = [
    await createSession({ displayName: 'Casey Park' }),
    await createSession(),
  ];
  const leagueId = randomUUID();
  const path = `/leagues/${leagueId}`;
  await callApi(owner, 'PUT', path, { name: 'Sunday Skins', isPrivate: false });
  await callApi(member, 'PUT', `${path}/membership`);
  await callApi(owner, 'PATCH', path, { name: 'Sunday Skins', isPrivate: true });
  const page = await openPhone(member);
  await openScreen(page, 'League', { leagueId });
  await expect(page.getByText('This league is private now')).toBeVisible();
  await captureState(page, 'leagues-consent');

  await callApi(owner, 'DELETE', path);
  await page.getByRole('button', { name: 'Show those scores' }).click();
  await expect(page.getByText("This league isn't available")).toBeVisible();
  await captureState(page, 'leagues-unavailable');
});
