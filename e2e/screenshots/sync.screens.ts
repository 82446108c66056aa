import { buildRound } from '@tap-in/golf-rules/test';

import { createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { expect, openScreen, setOffline, test } from '../support/fixtures';

test('sync status', async ({ openPhone }) => {
  const session = await createSession();
  await uploadRounds(session, [buildRound({ status: 'active', startedAt: Date.now() })]);
  const page = await openPhone(session);
  await page.getByRole('tab', { name: /round in progress/ }).click();
  await setOffline(page, true);
  await page.getByLabel(/Bogey/).first().click();
  await openScreen(page, 'Tabs');

  await page.getByRole('button', { name: '1 change waiting to sync' }).click();
  await captureState(page, 'sync-waiting');

  await page.route('**/rounds/*-*', (route) =>
    route.fulfill({ status: 400, json: { code: 'invalid_request', message: 'refused' } }),
  );
  await setOffline(page, false);
  await expect(page.getByRole('button', { name: /^Send again/ })).toBeVisible();
  await captureState(page, 'sync-refused');
});
