import { Platform } from 'react-native';

import { navigationRef } from '@/navigation/NavigationRoot';
import type { Services } from '@/services/services';

import { API_URL } from '../environment';
import { createBrowserServices } from './createBrowserServices';
import { FakeBilling } from './FakeBilling';
import { FakePush } from './FakePush';
import { createInspectableDatabases, type InspectableDatabases } from './inspectableDatabases';
import { LocalIdentityProvider } from './LocalIdentityProvider';
import { SimulatedLocation } from './SimulatedLocation';

/** The services, with the stand-ins typed so that the dev menu and tests can control them. */
export interface DevServices extends Services {
  billingService: FakeBilling;
  databaseService: InspectableDatabases;
  identityProvider: LocalIdentityProvider;
  locationService: SimulatedLocation;
  pushService: FakePush;
}

declare global {
  /** Lets an end-to-end test control the stand-ins and open a screen. */
  var tapInDev: { services: DevServices; navigationRef: typeof navigationRef };
}

async function createPlatformServices(): Promise<Services> {
  if (Platform.OS === 'web') return createBrowserServices(API_URL);

  // Imported on demand, because the phone's native modules fail to load in a browser.
  const { createDeviceServices } = await import('@/createDeviceServices');
  return createDeviceServices(API_URL);
}

export async function createDevServices(): Promise<DevServices> {
  const platformServices = await createPlatformServices();
  const services: DevServices = {
    ...platformServices,
    billingService: new FakeBilling(API_URL, platformServices.tokenStore),
    databaseService: createInspectableDatabases(platformServices.databaseService),
    identityProvider: new LocalIdentityProvider(API_URL),
    locationService: new SimulatedLocation(platformServices.locationService),
    pushService: new FakePush(platformServices.pushService),
  };
  globalThis.tapInDev = { services, navigationRef };
  return services;
}
