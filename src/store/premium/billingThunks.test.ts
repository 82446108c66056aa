import { api, type Entitlement } from '@/services/api/api';
import { openTestAccount } from '@test/openTestAccount';
import { installFakeClock } from '@test/scoring';
import { mockServer } from '@test/server/mockServer';
import { defineRoute } from '@test/server/routing';

import { refreshEntitlement, runBillingOperation } from './billingThunks';
import { selectEntitlement } from './premiumSelectors';

const PURCHASED = {
  isPremium: true,
  premiumUntil: Date.UTC(2100, 0, 1),
  isTrial: false,
  isTrialAvailable: false,
};

installFakeClock();

describe('a purchase', () => {
  it('is not overwritten by a status that was requested before it', async () => {
    const { store, services, user } = await openTestAccount();
    let resolveStatus!: (entitlement: Entitlement) => void;
    jest
      .spyOn(services.billingService, 'getStatus')
      .mockReturnValue(new Promise((resolve) => (resolveStatus = resolve)));
    jest.spyOn(services.billingService, 'purchase').mockResolvedValue(PURCHASED);
    const refresh = store.dispatch(refreshEntitlement());

    await store.dispatch(runBillingOperation('purchase'));
    resolveStatus(user.account.entitlement);
    await refresh;

    expect(selectEntitlement(store.getState())).toEqual(PURCHASED);
  });

  it('is not overwritten by an account that was requested before it', async () => {
    const { store, services } = await openTestAccount();
    jest.spyOn(services.billingService, 'purchase').mockResolvedValue(PURCHASED);
    mockServer.use(
      defineRoute('get', '/users/me', ({ user }) => {
        jest.advanceTimersByTime(1);
        void store.dispatch(runBillingOperation('purchase'));
        return user.account;
      }),
    );

    await store.dispatch(api.endpoints.getAccount.initiate()).unwrap();

    expect(selectEntitlement(store.getState())).toEqual(PURCHASED);
  });
});
