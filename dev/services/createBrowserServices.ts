import { createServerBilling } from '@/services/billingService';
import { createPollingPush } from '@/services/pushService';
import type { Services } from '@/services/services';
import type { TokenStore } from '@/services/tokenStore';

import { browserDatabaseService } from './browserDatabaseService';
import { browserLocationService } from './browserLocationService';
import { browserShareService } from './browserShareService';
import { LocalIdentityProvider } from './LocalIdentityProvider';

const SESSION_KEY = 'session';

const browserTokenStore: TokenStore = {
  loadSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  saveSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

/** NetInfo listens only to `navigator.connection`, which Chromium's offline emulation leaves silent. */
function forwardConnectivityEvents(): void {
  const { connection } = navigator as Navigator & { connection?: EventTarget };
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => connection?.dispatchEvent(new Event('change')));
  }
}

/** The counterparts of the phone's services in the browser preview. */
export function createBrowserServices(apiUrl: string): Services {
  forwardConnectivityEvents();
  return {
    apiUrl,
    appearanceService: {
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme =
          colorScheme === 'system' ? 'light dark' : colorScheme;
      },
    },
    billingService: createServerBilling(apiUrl, browserTokenStore),
    crashReporter: { setUserId: () => undefined, reportError: (error) => console.error(error) },
    databaseService: browserDatabaseService,
    identityProvider: new LocalIdentityProvider(apiUrl),
    locationService: browserLocationService,
    SatelliteMap: null,
    pushService: createPollingPush(apiUrl, browserTokenStore),
    shareService: browserShareService,
    tokenStore: browserTokenStore,
  };
}
