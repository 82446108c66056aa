import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { DAY_MS } from '@tap-in/golf-rules';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createServerBilling } from '@/services/billingService';
import { createTestServices } from '@test/createTestServices';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createUserWithPeriod } from '@test/server/billingHandlers';

const route = { name: 'Paywall' } as const;
const TRIAL_BUTTON = { name: 'Start 7-day free trial' };

describe('PaywallScreen', () => {
  it('leads with the feature that opened it', async () => {
    await renderApp({ route: { name: 'Paywall', params: { feature: 'privateLeagues' } } });

    expect(
      await screen.findByRole('heading', { name: 'A league for every group' }),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/Unlimited private leagues/);
  });

  it('returns to the feature, unlocked, when the trial starts', async () => {
    await renderApp({ route: { name: 'ShotQuality' } });
    fireEvent.press(await screen.findByRole('button', { name: 'Try Premium free' }));

    fireEvent.press(await screen.findByRole('button', TRIAL_BUTTON));

    await waitFor(() => expect(getCurrentRouteName()).toBe('ShotQuality'));
    expect(await screen.findByText('Mark a few shots')).toBeOnTheScreen();
  });

  it('is busy while the trial starts, and ignores a second tap', async () => {
    const { services } = await renderApp({ route });
    const startTrial = jest
      .spyOn(services.billingService, 'startTrial')
      .mockReturnValue(new Promise(() => undefined));

    fireEvent.press(await screen.findByRole('button', TRIAL_BUTTON));
    fireEvent.press(screen.getByRole('button', TRIAL_BUTTON));

    expect(screen.getByRole('button', TRIAL_BUTTON)).toBeBusy();
    expect(startTrial).toHaveBeenCalledTimes(1);
  });

  it('reports a failure, and still offers the trial', async () => {
    const { services } = await renderApp({ route });
    services.billingService.setFailing(true);

    fireEvent.press(await screen.findByRole('button', TRIAL_BUTTON));

    expect(await screen.findByText("That didn't go through")).toBeOnTheScreen();
    expect(screen.getByRole('button', TRIAL_BUTTON)).toBeEnabled();
  });

  it('shows a trial that the server granted although the response was lost', async () => {
    const { services } = await renderApp({ route });
    jest.spyOn(services.billingService, 'startTrial').mockImplementation(async () => {
      await createServerBilling(services.apiUrl, services.tokenStore).startTrial();
      throw new Error('connection reset');
    });

    fireEvent.press(await screen.findByRole('button', TRIAL_BUTTON));

    expect(await screen.findByText(/days left in your trial/)).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    await renderApp({ route });
    const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    await act(async () => notifyListener({ isConnected: false } as NetInfoState));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', TRIAL_BUTTON)).toBeDisabled();
  });

  it.each([
    {
      stage: 'trial',
      isTrial: true,
      dayCount: 5,
      title: /days left in your trial/,
      button: 'Continue',
    },
    {
      stage: 'trialUsed',
      isTrial: true,
      dayCount: -1,
      title: /trial has ended/,
      button: 'Subscribe to Premium',
    },
    {
      stage: 'premium',
      isTrial: false,
      dayCount: 30,
      title: /You have Premium/,
      button: 'Continue',
    },
    {
      stage: 'expired',
      isTrial: false,
      dayCount: -1,
      title: /Premium ended/,
      button: 'Subscribe to Premium',
    },
  ])(
    'offers "$button" and no trial at the stage $stage',
    async ({ isTrial, dayCount, title, button }) => {
      const user = createUserWithPeriod({ isTrial, remainingMs: dayCount * DAY_MS });

      await renderApp({ user, route });

      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: button })).toBeOnTheScreen();
      expect(screen.queryByRole('button', TRIAL_BUTTON)).toBeNull();
    },
  );

  it('offers no purchase without a store, and says that the data is kept', async () => {
    const services = createTestServices();
    services.billingService.setCanPurchase(false);

    await renderApp({
      user: createUserWithPeriod({ isTrial: true, remainingMs: -1 }),
      route,
      services,
    });

    expect(await screen.findByText("Subscriptions aren't on sale yet.")).toBeOnTheScreen();
    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe/ })).toBeNull();
  });

  it('restores a subscription that the phone did not know of', async () => {
    const services = createTestServices();
    jest.spyOn(services.billingService, 'getStatus').mockRejectedValue(new Error('timeout'));
    await renderApp({ route, services });
    await services.billingService.purchase();

    fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

    expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await renderApp({ route });

    fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});
