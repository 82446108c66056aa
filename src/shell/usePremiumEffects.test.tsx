import { DAY_MS } from '@tap-in/golf-rules';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { usePremium } from '@/hooks/usePremium';
import { navigationRef } from '@/navigation/NavigationRoot';
import { api } from '@/services/api/api';
import { selectRefusedMutation } from '@/store/premium/paywallSlice';
import { openTestAccount } from '@test/openTestAccount';
import { installFakeClock } from '@test/scoring';
import { createUserWithPeriod } from '@test/server/billingHandlers';
import { mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

import { usePremiumEffects } from './usePremiumEffects';

async function renderEffects(user = createTestUser()) {
  const { store } = await openTestAccount({ user });
  const { result } = renderHook(
    () => {
      usePremiumEffects();
      return usePremium();
    },
    { wrapper: ({ children }) => <Provider store={store}>{children}</Provider> },
  );
  return { store, status: result };
}

describe('expiry', () => {
  installFakeClock();

  it('takes effect at premiumUntil, also past the 24.8-day limit of a timer', async () => {
    const { status } = await renderEffects(
      createUserWithPeriod({ isTrial: false, remainingMs: 30 * DAY_MS }),
    );

    act(() => jest.advanceTimersByTime(30 * DAY_MS - 1));
    expect(status.current.stage).toBe('premium');

    act(() => jest.advanceTimersByTime(1));
    expect(status.current.stage).toBe('expired');
  });

  it('takes effect on return to the foreground, although no timer ran', async () => {
    const { store, status } = await renderEffects(
      createUserWithPeriod({ isTrial: true, remainingMs: DAY_MS }),
    );
    act(() => void store.dispatch(api.internalActions.onFocusLost()));
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    act(() => void store.dispatch(api.internalActions.onFocus()));

    expect(status.current.stage).toBe('trialUsed');
  });

  it('takes effect at launch, without the server', async () => {
    const user = createUserWithPeriod({ isTrial: true, remainingMs: DAY_MS });
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    const { status } = await renderEffects(user);

    expect(status.current.isPremium).toBe(false);
  });
});

describe('a 402 response', () => {
  const league = { id: 'league-id', body: { name: 'Sunday Skins', isPrivate: true } };
  const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation();

  beforeEach(() => {
    navigate.mockClear();
    mockServer.use(
      defineRoute('all', '/leagues/:id', () => createErrorResponse(402, 'premium_required')),
    );
  });

  it.each(['createLeague', 'updateLeague'] as const)(
    'to %s opens the paywall for private leagues',
    async (name) => {
      const { store } = await renderEffects();

      await act(() => store.dispatch(api.endpoints[name].initiate(league)));

      await waitFor(() =>
        expect(navigate.mock.calls).toEqual([['Paywall', { feature: 'privateLeagues' }]]),
      );
    },
  );

  it('opens the paywall again for a second attempt', async () => {
    const { store } = await renderEffects();
    await act(() => store.dispatch(api.endpoints.createLeague.initiate(league)));
    await waitFor(() => expect(navigate).toHaveBeenCalledTimes(1));

    await act(() => store.dispatch(api.endpoints.createLeague.initiate(league)));

    await waitFor(() => expect(navigate).toHaveBeenCalledTimes(2));
  });

  it('to a query or to the outbox requests no paywall', async () => {
    const { store } = await openTestAccount();

    await store.dispatch(api.endpoints.getLeague.initiate({ id: league.id }));
    await store.dispatch(api.endpoints.createLeague.initiate(league, { track: false }));

    expect(selectRefusedMutation(store.getState())).toBeNull();
  });
});
