import { Paths } from 'expo-file-system';
import keyValueStore from 'expo-sqlite/kv-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import {
  GoogleSatelliteMap,
  hasGoogleMapsApiKey,
} from '@/components/map/satellite/GoogleSatelliteMap';
import { deviceAppearanceService } from '@/services/appearanceService';
import { createServerBilling } from '@/services/billingService';
import { startCrashReporter } from '@/services/crashReporter';
import { createIdentityProvider } from '@/services/identityProvider';
import { deviceLocationService } from '@/services/locationService';
import { createPollingPush } from '@/services/pushService';
import type { Services } from '@/services/services';
import { deviceShareService } from '@/services/shareService';
import { createExpoDatabaseService } from '@/services/storage/expoDatabaseService';
import { secureTokenStore } from '@/services/tokenStore';

/** iOS backs up SQLite's default directory to iCloud. Android's backup rules exclude it. */
function getCatalogDirectory(): string | undefined {
  // Given a `file:` URL instead of a path, the import fails to replace an existing file.
  return Platform.OS === 'ios' ? decodeURIComponent(new URL(Paths.cache.uri).pathname) : undefined;
}

/** The real services of a phone. */
export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    appearanceService: deviceAppearanceService,
    billingService: createServerBilling(apiUrl, secureTokenStore),
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
    databaseService: createExpoDatabaseService(keyValueStore, getCatalogDirectory()),
    identityProvider: createIdentityProvider(openAuthSessionAsync),
    locationService: deviceLocationService,
    SatelliteMap: hasGoogleMapsApiKey() ? GoogleSatelliteMap : null,
    pushService: createPollingPush(apiUrl, secureTokenStore),
    shareService: deviceShareService,
    tokenStore: secureTokenStore,
  };
}
