import type { Entitlement } from './api/api';
import { zEntitlement } from './api/generated/schemas/zod.gen';
import { fetchValidated, type ApiRequest } from './api/httpClient';
import type { TokenStore } from './tokenStore';

export interface Billing {
  /** Whether a store is connected. Without one, `purchase` rejects. */
  canPurchase: boolean;
  getStatus(): Promise<Entitlement>;
  startTrial(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

/** Billing through our own server, which grants the trial and sells nothing. */
export function createServerBilling(apiUrl: string, tokenStore: TokenStore): Billing {
  async function fetchEntitlement(request: ApiRequest): Promise<Entitlement> {
    const session = await tokenStore.loadSession();
    return fetchValidated({ apiUrl, token: session?.token ?? null }, request, zEntitlement);
  }

  return {
    canPurchase: false,
    getStatus: () => fetchEntitlement({ url: '/billing' }),
    startTrial: () => fetchEntitlement({ url: '/billing/trial', method: 'POST' }),
    purchase: () => Promise.reject(new Error('purchase is unavailable: no store is connected')),
    restore: () => fetchEntitlement({ url: '/billing' }),
  };
}
