import { updateProgress } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';

import { callApi, createSession, uploadRounds } from './support/api';
import { expect, openScreen, setOffline, test } from './support/fixtures';

const POST_NAME = /Priya Raman shot 84 at Heron Creek/;

/** Priya Raman, who has posted an 84, and her follower Jordan Lee. */
async function createFollowedPost() {
  const author = await createSession({ displayName: 'Priya Raman' });
  const follower = await createSession();
  const round = buildRound({
    gross: 84,
    sharing: { postedAt: Date.now(), visibility: 'followers' },
  });
  await uploadRounds(author, [round]);
  await callApi(follower, 'PUT', `/follows/${author.account.id}`);
  return { author, follower, round };
}

test("acceptance check 7: a round played in airplane mode reaches a follower's feed", async ({
  openPhone,
}) => {
  const player = await createSession({ displayName: 'Priya Raman' });
  const follower = await createSession();
  await callApi(follower, 'PUT', `/follows/${player.account.id}`);
  const playerPhone = await openPhone(player);
  await setOffline(playerPhone, true);

  await playerPhone.getByRole('button', { name: 'Search courses or towns' }).click();
  await playerPhone
    .getByRole('textbox', { name: 'Search courses or towns' })
    .fill('pebble beach links');
  await playerPhone.getByRole('button', { name: 'Pebble Beach Golf Links' }).first().click();
  await playerPhone.getByRole('button', { name: 'Start round' }).click();
  await playerPhone.getByRole('switch', { name: /putts/i }).click();
  await playerPhone.getByRole('button', { name: 'Tee off' }).click();
  for (let holeNumber = 1; holeNumber <= 18; holeNumber += 1) {
    await playerPhone.getByRole('heading', { name: `Hole ${holeNumber}`, exact: true }).waitFor();
    await playerPhone.getByRole('radio', { name: 'Bogey' }).click();
  }
  await playerPhone.getByRole('button', { name: 'Post round' }).click();

  await expect(playerPhone.getByText('Open once your round has been sent')).toBeVisible();
  expect((await callApi(follower, 'GET', '/feed')).items).toEqual([]);

  await setOffline(playerPhone, false);
  await expect(
    playerPhone.getByRole('button', { name: 'Kudos and comments None yet' }),
  ).toBeVisible();
  const followerPhone = await openPhone(follower);
  await followerPhone.getByRole('tab', { name: 'Feed' }).click();

  await expect(
    followerPhone.getByRole('button', { name: 'Priya Raman shot 90 at Pebble Beach Golf Links' }),
  ).toBeVisible();
});

test("acceptance check 9: a private golfer's rounds are hidden until they approve the request", async ({
  openPhone,
}) => {
  const privateGolfer = await createSession({ displayName: 'Mia Berg', isPrivate: true });
  await uploadRounds(privateGolfer, [buildRound({ gross: 84, sharing: { postedAt: Date.now() } })]);
  const requesterPhone = await openPhone(await createSession());

  await requesterPhone.getByRole('tab', { name: 'Feed' }).click();
  await requesterPhone.getByRole('button', { name: 'Search usernames' }).click();
  await requesterPhone
    .getByLabel('Username or name')
    .fill(` @${privateGolfer.account.username!.toUpperCase()}`);
  await requesterPhone.getByRole('button', { name: /^Mia Berg/ }).click();
  await requesterPhone.getByRole('button', { name: 'Request to follow' }).click();

  await expect(requesterPhone.getByText('Your request is pending')).toBeVisible();
  await expect(requesterPhone.getByRole('heading', { name: 'Rounds are hidden' })).toBeVisible();
  await expect(requesterPhone.getByText('Heron Creek')).toHaveCount(0);

  const privatePhone = await openPhone(privateGolfer);
  await privatePhone.getByRole('tab', { name: 'Feed' }).click();
  await privatePhone.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await privatePhone.getByRole('button', { name: 'Jordan Lee asked to follow you' }).click();
  await privatePhone.getByRole('button', { name: 'Approve Jordan Lee' }).click();
  await expect(privatePhone.getByText('No requests waiting')).toBeVisible();

  // The next poll of the push service refetches the open profile.
  await expect(requesterPhone.getByRole('button', { name: /Heron Creek.*84/ })).toBeVisible({
    timeout: 60_000,
  });
});

test('kudos and a comment made offline reach the author after reconnecting', async ({
  openPhone,
}) => {
  const { author, follower } = await createFollowedPost();
  const followerPhone = await openPhone(follower);
  await followerPhone.getByRole('tab', { name: 'Feed' }).click();
  await expect(followerPhone.getByRole('button', { name: POST_NAME })).toBeVisible();

  await setOffline(followerPhone, true);
  await followerPhone.getByRole('button', { name: 'Give kudos' }).click();
  await followerPhone.getByRole('button', { name: '0 comments' }).click();
  await followerPhone.getByLabel('Add a comment').fill('Great back nine');
  await followerPhone.getByRole('button', { name: 'Send comment' }).click();
  await expect(followerPhone.getByText('Waiting to send', { exact: true })).toBeVisible();
  await expect(followerPhone.getByText('Great back nine')).toBeInViewport({ ratio: 1 });
  await setOffline(followerPhone, false);
  await expect(followerPhone.getByText('Waiting to send', { exact: true })).toBeHidden();
  await followerPhone.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    followerPhone.getByRole('button', { name: 'Take back kudos, 1 kudos' }),
  ).toBeVisible();
  await expect(followerPhone.getByRole('button', { name: '1 comment' })).toBeVisible();

  const authorPhone = await openPhone(author);
  await openScreen(authorPhone, 'Inbox');
  await authorPhone.getByRole('button', { name: /Jordan Lee commented.*Great back nine/ }).click();

  await expect(authorPhone.getByRole('button', { name: '1 kudos' })).toBeVisible();
  await expect(authorPhone.getByText('Great back nine', { exact: true })).toBeInViewport();
});

test('a deleted round leaves the feed and its offline copy', async ({ openPhone }) => {
  const { author, follower, round } = await createFollowedPost();
  const phone = await openPhone(follower);
  await phone.getByRole('tab', { name: 'Feed' }).click();
  await expect(phone.getByRole('button', { name: POST_NAME })).toBeVisible();

  await uploadRounds(author, [updateProgress(round, { status: 'deleted' }, Date.now())]);
  await phone.getByRole('button', { name: POST_NAME }).click();
  await phone.getByRole('button', { name: 'Go back' }).click();
  await expect(phone.getByRole('button', { name: 'Search usernames' })).toBeVisible();
  await setOffline(phone, true);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('tab', { name: 'Feed' }).click();

  await expect(phone.getByText('Offline · showing what was saved')).toBeVisible();
  await expect(phone.getByRole('button', { name: POST_NAME })).toBeHidden();
});

test('blocking a golfer from the feed removes their posts', async ({ openPhone }) => {
  const { follower } = await createFollowedPost();
  const phone = await openPhone(follower);
  await phone.getByRole('tab', { name: 'Feed' }).click();

  await phone.getByRole('button', { name: 'Options for Priya Raman' }).click();
  await phone.getByRole('button', { name: 'Block' }).click();
  await phone
    .getByRole('dialog', { name: 'Block Priya Raman?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(phone.getByRole('button', { name: 'Search usernames' })).toBeVisible();
});

test('removing a follower empties their feed', async ({ openPhone }) => {
  const { author, follower } = await createFollowedPost();
  const phone = await openPhone(author);
  await phone.getByRole('tab', { name: 'Profile' }).click();
  await phone.getByRole('button', { name: '1 Follower' }).click();

  await phone.getByRole('button', { name: 'Options for Jordan Lee' }).click();
  await phone.getByRole('button', { name: 'Remove follower' }).click();
  await phone.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(phone.getByText('No followers yet')).toBeVisible();
  expect((await callApi(follower, 'GET', '/feed')).items).toEqual([]);
});

test('scrolling the feed loads its next page', async ({ openPhone }) => {
  const { author, follower } = await createFollowedPost();
  await uploadRounds(
    author,
    Array.from({ length: 20 }, () =>
      buildRound({ gross: 90, startedAt: Date.now(), sharing: { postedAt: Date.now() } }),
    ),
  );
  const phone = await openPhone(follower);
  await phone.getByRole('tab', { name: 'Feed' }).click();
  await phone
    .getByRole('button', { name: /shot 90/ })
    .first()
    .hover();

  await expect
    .poll(async () => {
      await phone.mouse.wheel(0, 3000);
      return phone.getByRole('button', { name: POST_NAME }).count();
    })
    .toBe(1);
});

test('a profile is hidden when a removed follower returns to it', async ({ openPhone }) => {
  const [owner, follower] = [await createSession({ isPrivate: true }), await createSession()];
  await callApi(follower, 'PUT', `/follows/${owner.account.id}`);
  await callApi(owner, 'PUT', `/followers/${follower.account.id}`);
  const page = await openPhone(follower);
  await openScreen(page, 'GolferProfile', { userId: owner.account.id });
  await page.getByRole('button', { name: '1 Follower' }).click();

  await callApi(owner, 'DELETE', `/followers/${follower.account.id}`);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Rounds are hidden')).toBeVisible();
});
