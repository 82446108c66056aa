import { buildRound, type RoundOptions } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import { callApi, createSession } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test } from '../support/fixtures';
import { addMember, openGroupSetup, sendInvitation, uploadGroup } from '../support/groups';

/** Two account holders and two guests, on hole 11. */
async function createLiveGroup() {
  const [owner, priya] = [
    await createSession(),
    await createSession({ displayName: 'Priya Raman' }),
  ];
  const shared: RoundOptions = {
    status: 'active',
    groupId: randomUUID(),
    courseName: 'Pebble Beach Golf Links',
  };
  const ownerRound = buildRound({
    ...shared,
    handicapIndex: 12,
    scores: [5, 5, 4, 4, 4, 6, 2, 5, 6, 5],
  });
  const priyaRound = buildRound({
    ...shared,
    handicapIndex: 8,
    scores: [4, 5, 5, 3, 3, 5, 3, 5, 4, 5, 4],
  });
  await uploadGroup(owner, ownerRound, [
    { name: 'Tom', courseHandicap: 19, scores: [6, 6, 5, 5, 4, 7, 3, 6, 5, 6] },
    { name: 'Dad', courseHandicap: 24, scores: [5, 7, 5, 4, 5, 6, 4, 6, 6, 5] },
  ]);
  await addMember(owner, priya, 3, priyaRound);
  return { owner, priya, ownerRound, priyaRound };
}

test('group setup and scoring', async ({ openPhone }) => {
  const session = await createSession();
  for (const displayName of ['Maximilian Alexander Fairbanks-Wolstenholme III', 'Priya Raman']) {
    await callApi(session, 'PUT', `/follows/${(await createSession({ displayName })).account.id}`);
  }
  const page = await openPhone(session);
  await openGroupSetup(page);
  await captureState(page, 'group-setup-empty');

  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Dad');
  await page.getByRole('textbox', { name: /^Course handicap/ }).fill('99');
  await page.getByRole('button', { name: 'Add to group' }).click();
  await captureState(page, 'group-guest-error');
  await page.getByRole('button', { name: 'Close' }).click();
  await captureState(page, 'group-guest-discard');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('textbox', { name: /^Course handicap/ }).fill('20');
  await page.getByRole('button', { name: 'Add to group' }).click();

  await page.getByRole('button', { name: 'Invite golfer' }).click();
  await page.getByRole('button', { name: /^Priya/ }).click();
  await page.getByRole('button', { name: 'Invite golfer' }).click();
  await captureState(page, 'group-invite-following');
  await page.getByRole('button', { name: /^Maximilian/ }).click();
  await captureState(page, 'group-setup-full');

  await page.getByRole('button', { name: 'Tee off' }).click();
  await page.getByRole('radio', { name: '5 strokes, Bogey' }).click();
  await page.getByRole('radio', { name: '3 putts' }).click();
  await captureState(page, 'group-hole-play');
  await page.getByRole('button', { name: 'Map view' }).click();
  await captureState(page, 'group-hole-map');
});

test('live group card', async ({ openPhone }) => {
  const { owner, ownerRound } = await createLiveGroup();
  const page = await openPhone(owner);
  await openScreen(page, 'GroupCard', { roundId: ownerRound.id });
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(page.getByText('Priya')).toBeVisible();
  await captureState(page, 'group-card-live');

  await page.getByRole('button', { name: /^Hole 7,/ }).click();
  await captureState(page, 'group-card-hole-sheet');
  await page.getByRole('button', { name: 'Done' }).click();

  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Net' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  await captureState(page, 'group-leaderboard-offline');
});

test('group players', async ({ openPhone }) => {
  const owner = await createSession();
  const round = buildRound({ status: 'active', groupId: randomUUID(), handicapIndex: 12 });
  await uploadGroup(owner, round, [{ name: 'June', courseHandicap: -2 }]);
  await sendInvitation(owner, await createSession({ displayName: 'Tom Keller' }), 2, round);
  const page = await openPhone(owner);
  await openScreen(page, 'GroupCard', { roundId: round.id });
  await page.getByRole('radio', { name: 'Gross' }).click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureState(page, 'group-leaderboard-empty');

  await page.getByRole('button', { name: 'Players' }).click();
  await captureState(page, 'group-players');
  await page.getByRole('button', { name: /^Tom Keller/ }).click();
  await captureState(page, 'group-players-invited');
});

test('removed from a group', async ({ openPhone }) => {
  const { owner, priya, priyaRound } = await createLiveGroup();
  const groupId = priyaRound.setup.groupId!;
  await callApi(owner, 'DELETE', `/groups/${groupId}/members/${priya.account.id}`);
  const page = await openPhone(priya);
  await openScreen(page, 'GroupCard', { roundId: priyaRound.id });
  await expect(page.getByText("You're no longer in this group")).toBeVisible();
  await captureState(page, 'group-card-removed');

  await openScreen(page, 'GroupInvitation', { groupId });
  await expect(page.getByText('This invitation is closed')).toBeVisible();
  await captureState(page, 'group-invitation-closed');
});

test('demo invitation and finished group', async ({ openPhone }) => {
  const alex = await createSession({ username: 'alex' });
  const page = await openPhone(alex);
  const invitationCard = page.getByRole('button', { name: /June invited you to play/ });
  await expect(invitationCard).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureState(page, 'group-invitation-card');
  await invitationCard.click();
  await expect(page.getByRole('radiogroup', { name: 'Tee', exact: true })).toBeVisible();
  await captureState(page, 'group-invitation');

  const { items } = await callApi(alex, 'GET', '/groups/changes');
  await openScreen(page, 'RoundSummary', { roundId: items[0].ownerRoundId });
  await expect(page.getByText(/^Gross: /)).toBeVisible();
  await captureState(page, 'group-round-summary');
  await page.getByRole('button', { name: /Group leaderboard/ }).click();
  await captureState(page, 'group-leaderboard-final');
});
