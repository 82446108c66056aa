import { buildRound } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import { callApi, createSession, uploadRounds } from './support/api';
import { expect, openScreen, test } from './support/fixtures';

const PRIVATE_LEAGUE = { name: 'Dawn Patrol', isPrivate: true };

test('a second private league opens the paywall for a free golfer (acceptance check 11)', async ({
  openPhone,
}) => {
  const session = await createSession();
  await callApi(session, 'PUT', `/leagues/${randomUUID()}`, PRIVATE_LEAGUE);
  const page = await openPhone(session);

  await page.getByRole('tab', { name: 'Leagues' }).click();
  await page.getByRole('button', { name: 'New league' }).click();
  await page.getByLabel('League name').fill('Sunday Skins');
  await page.getByRole('radio', { name: 'Private' }).click();
  await page.getByRole('button', { name: 'Create league' }).click();

  await expect(page.getByRole('button', { name: 'Start 7-day free trial' })).toBeVisible();
});

test("a golfer who joins by code reaches the leaderboard after the owner's approval", async ({
  openPhone,
}) => {
  const owner = await createSession();
  const golfer = await createSession({ displayName: 'Casey Park' });
  const league = await callApi(owner, 'PUT', `/leagues/${randomUUID()}`, PRIVATE_LEAGUE);
  await uploadRounds(golfer, [
    buildRound({ gross: 81, startedAt: Date.now(), sharing: { postedAt: Date.now() } }),
  ]);

  const golferPage = await openPhone(golfer);
  await golferPage.getByRole('tab', { name: 'Leagues' }).click();
  await golferPage.getByRole('button', { name: 'Join with a code' }).click();
  await golferPage.getByLabel('Invite code').fill(league.inviteCode.toLowerCase());
  await golferPage.getByRole('button', { name: 'Ask to join' }).click();
  await expect(golferPage.getByText('Request sent')).toBeVisible();

  const ownerPage = await openPhone(owner);
  await ownerPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await ownerPage.getByRole('button', { name: /asked to join Dawn Patrol/ }).click();
  await ownerPage.getByRole('button', { name: 'Approve Casey Park' }).click();
  await expect(ownerPage.getByRole('heading', { name: '2 members' })).toBeVisible();

  await openScreen(golferPage, 'Inbox');
  await golferPage.getByRole('button', { name: /approved your request to join/ }).click();
  await expect(golferPage.getByRole('button', { name: /^1 You .* 81 \+9$/ })).toBeVisible();
});

test('an owner creates, renames and deletes a league', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await page.getByRole('tab', { name: 'Leagues' }).click();
  await page.getByRole('button', { name: 'Create a league' }).click();
  await page.getByLabel('League name').fill('Early Birds');
  await page.getByRole('button', { name: 'Create league' }).click();

  await page.getByRole('button', { name: 'League settings' }).click();
  await page.getByRole('button', { name: 'Name and privacy' }).click();
  await page.getByLabel('League name').fill('Night Owls');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Night Owls' })).toBeVisible();

  await page.getByRole('button', { name: 'League settings' }).click();
  await page.getByRole('button', { name: 'Delete league' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Play for something')).toBeVisible();
});

test('a golfer finds, joins and leaves a public league', async ({ openPhone }) => {
  const name = `Open ${randomUUID().slice(0, 8)}`;
  await callApi(await createSession(), 'PUT', `/leagues/${randomUUID()}`, {
    name,
    isPrivate: false,
  });
  const page = await openPhone(await createSession());
  await page.getByRole('tab', { name: 'Leagues' }).click();
  await page.getByRole('button', { name: 'Find a public league' }).click();
  await page.getByLabel('League or club name').fill(name);
  await page.getByRole('button', { name }).click();

  await page.getByRole('button', { name: 'Join league' }).click();
  await expect(page.getByRole('button', { name: /You No rounds yet/ })).toBeVisible();

  await page.getByRole('button', { name: 'League settings' }).click();
  await page.getByRole('button', { name: 'Leave league' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();
  await expect(page.getByRole('button', { name: `${name} Public · 1 member` })).toBeVisible();
});
