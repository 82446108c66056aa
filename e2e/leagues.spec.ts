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
  await openScreen(ownerPage, 'League', { leagueId: league.id });
  await ownerPage.getByRole('button', { name: '1 request to join' }).click();
  await ownerPage.getByRole('button', { name: 'Approve Casey Park' }).click();
  await ownerPage.getByRole('button', { name: 'Back' }).click();

  await expect(ownerPage.getByRole('button', { name: /^1 Casey Park .* 81 \+9$/ })).toBeVisible();
});
