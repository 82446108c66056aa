import { DAY_MS } from '@tap-in/golf-rules';
import { buildRound, buildRoundSeries } from '@tap-in/golf-rules/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { createUserWithPeriod } from '@test/server/billingHandlers';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

describe('the stored entitlement', () => {
  it('holds across a restart while billing and the network fail', async () => {
    const user = createTestUser();
    const userAtSignIn = { ...user };
    const { services, unmount } = await renderApp({ user, route: { name: 'Subscription' } });
    fireEvent.press(await screen.findByRole('button', { name: 'Start 7-day free trial' }));
    await screen.findByText(/days left in your trial/);
    unmount();

    disconnectNetwork();
    services.billingService.setFailing(true);
    await renderApp({ user: userAtSignIn, services, route: { name: 'Subscription' } });

    expect(await screen.findByText(/days left in your trial/)).toBeOnTheScreen();
  });
});

describe('the trial notice on Play', () => {
  const REMINDER = /It ends by itself/;

  it('stays dismissed after a restart', async () => {
    const user = createUserWithPeriod({ isTrial: true, remainingMs: 1.9 * DAY_MS });
    const { services, unmount } = await renderApp({ user });
    await screen.findByText(REMINDER);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
    unmount();
    await renderApp({ user, services });

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('is absent before the last two days', async () => {
    await renderApp({ user: createUserWithPeriod({ isTrial: true, remainingMs: 2.1 * DAY_MS }) });

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('is absent during a round', async () => {
    const user = createUserWithPeriod({ isTrial: true, remainingMs: DAY_MS });

    await renderApp({ user, rounds: [buildRound({ status: 'active' })] });

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('says at the end of the trial that nothing was deleted', async () => {
    await renderApp({ user: createUserWithPeriod({ isTrial: true, remainingMs: -1 }) });

    expect(await screen.findByText(/Nothing was deleted/)).toBeOnTheScreen();
  });
});

describe('the free archive', () => {
  const rounds = buildRoundSeries([
    { gross: 101 },
    { gross: 99 },
    { gross: 97 },
    ...Array(49).fill({ gross: 90 }),
  ]);
  const [, fiftyFirstRound, fiftiethRound] = rounds.map(({ id }) => ({ roundId: id }));

  it('says how many more rounds are kept', async () => {
    await renderApp({ rounds, route: { name: 'Archive' } });

    expect(await screen.findByText('2 more rounds are kept')).toBeOnTheScreen();
    expect(await screen.findByText('97')).toBeOnTheScreen();
    expect(screen.queryByText('99')).toBeNull();
  });

  it('opens the 50th round', async () => {
    await renderApp({ rounds, route: { name: 'RoundSummary', params: fiftiethRound } });

    expect(await screen.findByLabelText('Score: 97 +25')).toBeOnTheScreen();
  });

  it('shows the paywall in place of the 51st round until the trial starts', async () => {
    await renderApp({ rounds, route: { name: 'RoundSummary', params: fiftyFirstRound } });

    fireEvent.press(await screen.findByRole('button', { name: 'Start 7-day free trial' }));

    expect(await screen.findByLabelText('Score: 99 +27')).toBeOnTheScreen();
  });

  it("shows the paywall when the golfer's own post answers 402", async () => {
    mockServer.use(
      defineRoute('get', '/posts/*', () => createErrorResponse(402, 'premium_required')),
    );

    await renderApp({ route: { name: 'Post', params: fiftyFirstRound } });

    expect(await screen.findByText('Go back to any round')).toBeOnTheScreen();
  });
});
