import { DAY_MS } from '@tap-in/golf-rules';

import type { Entitlement } from '@/services/api/api';
import type { ApiError } from '@/services/api/apiError';
import { zEntitlement } from '@/services/api/generated/schemas/zod.gen';
import { fetchValidated } from '@/services/api/httpClient';
import { createServerBilling, type Billing } from '@/services/billingService';
import type { TokenStore } from '@/services/tokenStore';

const PURCHASE_PERIOD_MS = 30 * DAY_MS;
const FORCED_FAILURE: ApiError = {
  status: 503,
  code: 'billing_unavailable',
  message: 'isFailing is true',
};

/** A store that charges nothing. The trial is the server's own; the rest uses a dev-only route. */
export class FakeBilling implements Billing {
  canPurchase = true;
  isFailing = false;
  private readonly serverBilling: Billing;

  constructor(
    private readonly apiUrl: string,
    private readonly tokenStore: TokenStore,
  ) {
    this.serverBilling = createServerBilling(apiUrl, tokenStore);
  }

  getStatus(): Promise<Entitlement> {
    return this.runUnlessFailing(this.serverBilling.getStatus);
  }

  startTrial(): Promise<Entitlement> {
    return this.runUnlessFailing(this.serverBilling.startTrial);
  }

  purchase(): Promise<Entitlement> {
    if (!this.canPurchase) return this.serverBilling.purchase();
    const premiumUntil = Date.now() + PURCHASE_PERIOD_MS;
    return this.runUnlessFailing(() =>
      this.storeEntitlement({ premiumUntil, isTrial: false, isTrialAvailable: false }),
    );
  }

  restore(): Promise<Entitlement> {
    return this.runUnlessFailing(this.serverBilling.restore);
  }

  setFailing(isFailing: boolean): void {
    this.isFailing = isFailing;
  }

  setCanPurchase(canPurchase: boolean): void {
    this.canPurchase = canPurchase;
  }

  /** Moves the end of the purchase, or else of the trial, to `delayMs` from now. */
  async forceExpiry(delayMs = 0): Promise<Entitlement> {
    const { isTrial, isTrialAvailable } = await this.serverBilling.getStatus();
    return this.storeEntitlement({
      premiumUntil: Date.now() + delayMs,
      isTrial: isTrial || isTrialAvailable,
      isTrialAvailable: false,
    });
  }

  resetEntitlement(): Promise<Entitlement> {
    return this.storeEntitlement({ premiumUntil: null, isTrial: false, isTrialAvailable: true });
  }

  private runUnlessFailing(operation: () => Promise<Entitlement>): Promise<Entitlement> {
    return this.isFailing ? Promise.reject(FORCED_FAILURE) : operation();
  }

  private async storeEntitlement(body: Omit<Entitlement, 'isPremium'>): Promise<Entitlement> {
    const token = (await this.tokenStore.loadSession())?.token ?? null;
    const request = { url: '/dev/entitlement', method: 'PUT', body };
    return fetchValidated({ apiUrl: this.apiUrl, token }, request, zEntitlement);
  }
}
