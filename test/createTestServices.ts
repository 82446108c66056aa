import type { Session } from '@/services/api/api';
import type { LocationService } from '@/services/locationService';
import type { Services } from '@/services/services';
import type { TokenStore } from '@/services/tokenStore';

import { API_URL } from './server/routing';
import { createSqliteDatabaseService } from './sqliteDatabaseService';
import { FakeBilling } from '../dev/services/FakeBilling';
import { FakePush } from '../dev/services/FakePush';
import { SimulatedLocation } from '../dev/services/SimulatedLocation';

const deniedLocationService: LocationService = {
  getPermission: async () => 'denied',
  requestPermission: async () => 'denied',
  openSettings: async () => undefined,
  getCurrentReading: () => Promise.reject(new Error('location permission is denied')),
  watchReadings: () => () => undefined,
};

function createMemoryTokenStore(): TokenStore {
  let storedSession: Session | null = null;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => void (storedSession = session),
    clearSession: async () => void (storedSession = null),
  };
}

/** One phone. Reuse the result to restart the app on it. */
export function createTestServices() {
  const tokenStore = createMemoryTokenStore();
  return {
    apiUrl: API_URL,
    appearanceService: { setColorScheme: jest.fn() },
    billingService: new FakeBilling(API_URL, tokenStore),
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    databaseService: createSqliteDatabaseService(),
    identityProvider: { requestCredentials: jest.fn() },
    locationService: new SimulatedLocation(deniedLocationService),
    SatelliteMap: null as Services['SatelliteMap'],
    pushService: new FakePush(),
    shareService: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn(),
      shareImage: jest.fn(),
    },
    tokenStore,
  } satisfies Services;
}
