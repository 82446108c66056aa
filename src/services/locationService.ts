import type { GeoPoint, Timestamp } from '@tap-in/golf-rules';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { watchWithRestart } from './locationWatch';

export const LOCATION_INTERVAL_MS = 2_000;
const MAX_CACHED_READING_AGE_MS = 15_000;
const MAX_COARSE_READING_AGE_MS = 120_000;
/** Android's dialog sends the app to the background, so each return would open it again. */
const REQUEST_OPTIONS = { mayShowUserSettingsDialog: false };
/** Below `High`, Android locates by Wi-Fi and cell towers, which fails without a signal. */
const COARSE_ACCURACY =
  Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced;

/**
 * `approximate` is accurate to a few kilometers, which finds courses but gives no distances.
 * `undetermined` means that the system will show its prompt.
 */
export type LocationPermission = 'granted' | 'approximate' | 'denied' | 'undetermined';

export interface LocationReading {
  position: GeoPoint;
  accuracyMeters: number | null;
  timestamp: Timestamp;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Opens the system settings, where a denial can be reversed. */
  openSettings(): Promise<void>;
  /** One quick reading, accurate enough to find nearby courses. */
  getCurrentReading(): Promise<LocationReading>;
  /** Precise readings until the returned function is called. */
  watchReadings(onReading: (reading: LocationReading) => void): () => void;
}

function convertToReading({ coords, timestamp }: Location.LocationObject): LocationReading {
  return {
    position: { lat: coords.latitude, lng: coords.longitude },
    accuracyMeters: coords.accuracy,
    timestamp,
  };
}

function subscribeToReadings(
  onReading: (reading: LocationReading) => void,
): Promise<Location.LocationSubscription> {
  let isFirstReading = true;
  return Location.watchPositionAsync(
    {
      ...REQUEST_OPTIONS,
      accuracy: Location.Accuracy.Highest,
      timeInterval: LOCATION_INTERVAL_MS,
      distanceInterval: 0,
    },
    (location) => {
      // A subscription can open with a cached position from several holes ago.
      const isCached =
        isFirstReading && Date.now() - location.timestamp > MAX_CACHED_READING_AGE_MS;
      isFirstReading = false;
      if (!isCached) onReading(convertToReading(location));
    },
  );
}

function convertToPermission({
  granted,
  canAskAgain,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationPermission {
  // Android's `status` is also `denied` after "Only this time" has expired.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

async function getCurrentReading(): Promise<LocationReading> {
  return convertToReading(
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_COARSE_READING_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({
        ...REQUEST_OPTIONS,
        accuracy: COARSE_ACCURACY,
      })),
  );
}

export const deviceLocationService: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertToPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertToPermission),
  openSettings: () => Linking.openSettings(),
  getCurrentReading,
  watchReadings: (onReading) => watchWithRestart(subscribeToReadings, onReading),
};
