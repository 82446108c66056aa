import { createSession } from './support/api';
import { expect, openScreen, setOffline, test, waitForCatalog } from './support/fixtures';
import { addGuest, inviteGolfer, openGroupSetup } from './support/groups';

test("acceptance check 10: player 2's birdie reaches the owner's leaderboard within 5 s", async ({
  openPhone,
}) => {
  const priya = await createSession({ displayName: 'Priya Raman' });
  const ownerPhone = await openPhone(await createSession());
  await openGroupSetup(ownerPhone);
  await inviteGolfer(ownerPhone, priya);
  await addGuest(ownerPhone, 'Dad', '20');
  await addGuest(ownerPhone, 'June', '+2');
  await ownerPhone.getByRole('button', { name: 'Tee off' }).click();
  for (let turn = 0; turn < 3; turn++) {
    await ownerPhone.getByRole('radio', { name: '4 strokes, Par' }).click();
  }
  await ownerPhone.getByRole('button', { name: /^Group card/ }).click();
  await ownerPhone.getByRole('radio', { name: 'Gross' }).click();
  const priyaPhone = await openPhone(priya);
  await waitForCatalog(priyaPhone);
  await priyaPhone.getByRole('button', { name: /Jordan invited you to play/ }).click();
  await priyaPhone.getByRole('button', { name: 'Accept and tee off' }).click();

  await priyaPhone.getByRole('radio', { name: '3 strokes, Birdie' }).click();

  const standings = ownerPhone.getByRole('list', { name: 'Leaderboard' }).getByRole('listitem');
  await expect(standings.first()).toHaveAccessibleName('1, Priya, −1 thru 1, 3 strokes', {
    timeout: 5000,
  });
  await expect(standings).toHaveCount(4);
  await expect(priyaPhone.getByRole('group', { name: 'Dad, 4 strokes' })).toBeVisible();
  await ownerPhone.waitForResponse((response) => response.status() === 304);
  await expect(ownerPhone.getByText('Live', { exact: true })).toBeVisible();
});

test('a group with a guest is played offline and reaches a new phone', async ({ openPhone }) => {
  const session = await createSession();
  const page = await openPhone(session);
  await setOffline(page, true);
  await openGroupSetup(page);
  await page.getByRole('radio', { name: 'Front 9' }).click();
  await page.getByRole('switch', { name: 'Track putts and fairways' }).click();
  await addGuest(page, 'Dad', '10');
  await page.getByRole('button', { name: 'Tee off' }).click();

  for (let holeNumber = 1; holeNumber <= 9; holeNumber++) {
    await expect(page.getByRole('heading', { name: `Hole ${holeNumber}` })).toBeVisible();
    await page.getByRole('radio', { name: /^5 strokes/ }).click();
    await page.getByRole('radio', { name: /^6 strokes/ }).click();
  }
  await expect(page.getByText('You won by 9')).toBeVisible();
  const upload = page.waitForResponse(/\/groups\/.+\/scores/);
  await setOffline(page, false);
  const { ownerRoundId } = await (await upload).json();

  const newPhone = await openPhone(session);
  await openScreen(newPhone, 'RoundSummary', { roundId: ownerRoundId });
  await newPhone.getByRole('button', { name: /Group leaderboard/ }).click();
  await expect(newPhone.getByRole('listitem', { name: /^2, Dad, .* 54 strokes/ })).toBeVisible();
});
