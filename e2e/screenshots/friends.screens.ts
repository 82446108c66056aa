import { callApi, createSession } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test, waitForCatalog } from '../support/fixtures';

test('feed and post', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ username: 'alex' }));
  await waitForCatalog(page);
  await page.getByRole('tab', { name: 'Feed' }).click();
  const card = page.getByRole('button', { name: /Priya Raman shot/ }).first();
  await expect(card).toBeVisible();
  await captureState(page, 'feed-posts');

  await card.click();
  await expect(page.getByRole('button', { name: 'See who gave kudos' })).toBeVisible();
  await captureState(page, 'feed-post');

  await setOffline(page, true);
  await page.getByLabel('Add a comment').fill('Same time next Saturday?');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByText('Waiting to send', { exact: true })).toBeInViewport();
  await captureState(page, 'feed-post-comments');

  await page
    .getByRole('button', { name: /'s comment: options/ })
    .last()
    .click();
  await captureState(page, 'feed-comment-menu');
  await page.getByRole('button', { name: 'Report comment' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureState(page, 'feed-report');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'See who gave kudos' }).click();
  await expect(page.getByText('Offline · showing what was saved').last()).toBeVisible();
  await captureState(page, 'feed-kudos-offline');
});

test('profiles and inbox', async ({ openPhone }) => {
  const page = await openPhone(await createSession({ username: 'alex' }));
  await waitForCatalog(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'See all' })).toBeVisible();
  await captureState(page, 'profile-own');

  await page.getByRole('button', { name: /Followers/ }).click();
  await expect(page.getByText('@priya')).toBeVisible();
  await captureState(page, 'profile-followers');

  await page.getByRole('radio', { name: 'Following' }).click();
  await page.getByRole('button', { name: /^Maximilian/ }).click();
  await expect(page.getByText('Posted rounds', { exact: true })).toBeVisible();
  await captureState(page, 'profile-golfer-long-name');

  await page.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await captureState(page, 'profile-block');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openScreen(page, 'Inbox');
  await expect(page.getByText('gave you kudos').first()).toBeVisible();
  await captureState(page, 'inbox-notifications');
});

test('a new golfer finds friends', async ({ openPhone }) => {
  const session = await createSession({ isPrivate: true });
  const page = await openPhone(session);
  await waitForCatalog(page);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('button', { name: 'Search usernames' })).toBeVisible();
  await captureState(page, 'feed-empty');

  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('All quiet on the course')).toBeVisible();
  await captureState(page, 'inbox-empty');
  await page.getByRole('button', { name: 'Find golfers' }).click();
  await captureState(page, 'profile-search-blank');
  await page.getByLabel('Username or name').fill('mi');
  await expect(page.getByText('@mia')).toBeVisible();
  await captureState(page, 'profile-search-results');

  await page.getByRole('button', { name: 'Mia Berg @mia' }).click();
  await expect(page.getByText('Rounds are hidden')).toBeVisible();
  await captureState(page, 'profile-golfer-hidden');
});

test('follow requests and failures', async ({ openPhone }) => {
  const session = await createSession({ isPrivate: true });
  for (const displayName of ['Dana Whitlock', 'Theo Park']) {
    await callApi(await createSession({ displayName }), 'PUT', `/follows/${session.account.id}`);
  }
  const page = await openPhone(session);
  await waitForCatalog(page);
  await page.route('**/feed', () => undefined);
  await page.getByRole('tab', { name: 'Feed' }).click();
  await captureState(page, 'feed-loading');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'feed-error');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('2 follow requests')).toBeVisible();
  await captureState(page, 'profile-own-new');
  await page.getByText('2 follow requests').click();
  await captureState(page, 'profile-requests');

  await openScreen(page, 'Post', { roundId: crypto.randomUUID() });
  await expect(page.getByText("This round isn't available")).toBeVisible();
  await captureState(page, 'feed-post-unavailable');
});
