import { DAY_MS, TRIAL_DAY_COUNT } from '@tap-in/golf-rules';

import type { Entitlement } from '@/services/api/api';

import { createErrorResponse, defineRoute } from './routing';
import { createTestUser, type TestUser } from './users';

type StoredEntitlement = Omit<Entitlement, 'isPremium'>;

function storeEntitlement(user: TestUser, stored: StoredEntitlement) {
  const entitlement = { ...stored, isPremium: (stored.premiumUntil ?? 0) > Date.now() };
  user.account = { ...user.account, entitlement };
  return entitlement;
}

function grantPeriod(user: TestUser, { remainingMs, isTrial }: PremiumPeriod) {
  return storeEntitlement(user, {
    premiumUntil: Date.now() + remainingMs,
    isTrial,
    isTrialAvailable: false,
  });
}

interface PremiumPeriod {
  /** Negative for a period that has ended. */
  remainingMs: number;
  isTrial: boolean;
}

export function createUserWithPeriod(period: PremiumPeriod) {
  const user = createTestUser();
  grantPeriod(user, period);
  return user;
}

export const billingHandlers = [
  defineRoute('get', '/billing', ({ user }) => storeEntitlement(user, user.account.entitlement)),
  defineRoute('post', '/billing/trial', ({ user }) =>
    user.account.entitlement.isTrialAvailable
      ? grantPeriod(user, { remainingMs: TRIAL_DAY_COUNT * DAY_MS, isTrial: true })
      : createErrorResponse(409, 'trial_unavailable'),
  ),
  defineRoute<StoredEntitlement>('put', '/dev/entitlement', ({ user, body }) =>
    storeEntitlement(user, body),
  ),
];
