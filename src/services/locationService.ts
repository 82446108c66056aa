import type { GeoPoint, Timestamp } from '@tap-in/golf-rules';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { watchWithRestart } from './locationWatch';

export const LOCATION_INTERVAL_MS = 2_000;
const MAX_CACHED_READING_AGE_MS = 15_000;

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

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
      accuracy: Location.Accuracy.Highest,
      timeInterval: LOCATION_INTERVAL_MS,
      distanceInterval: 0,
      // Android's dialog sends the app to the background, so each return would open it again.
      mayShowUserSettingsDialog: false,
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

export const deviceLocationService: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  getCurrentReading: async () =>
    convertToReading(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
    ),
  watchReadings: (onReading) => watchWithRestart(subscribeToReadings, onReading),
};
