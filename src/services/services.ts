import type { AppearanceService } from './appearanceService';
import type { Billing } from './billingService';
import type { CrashReporter } from './crashReporter';
import type { IdentityProvider } from './identityProvider';
import type { LocationService } from './locationService';
import type { Push } from './pushService';
import type { SatelliteMapComponent } from './satelliteMap';
import type { ShareService } from './shareService';
import type { DatabaseService } from './storage/database';
import type { TokenStore } from './tokenStore';

/** Everything that differs between a phone, the dev entry and a test. An entry point passes it to `<App>`. */
export interface Services {
  apiUrl: string;
  appearanceService: AppearanceService;
  billingService: Billing;
  crashReporter: CrashReporter;
  databaseService: DatabaseService;
  identityProvider: IdentityProvider;
  locationService: LocationService;
  /** `null` in a build without a Google Maps API key, where mounting the map would crash. */
  SatelliteMap: SatelliteMapComponent | null;
  pushService: Push;
  shareService: ShareService;
  tokenStore: TokenStore;
}
