import type { GeoPoint, Timestamp } from '@tap-in/golf-rules';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

export const LOCATION_INTERVAL_MS = 2_000;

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
  watchReadings(onReading: (reading: LocationReading) => void): Promise<() => void>;
}

function convertToReading({ coords, timestamp }: Location.LocationObject): LocationReading {
  return {
    position: { lat: coords.latitude, lng: coords.longitude },
    accuracyMeters: coords.accuracy,
    timestamp,
  };
}

export const deviceLocationService: LocationService = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
  getCurrentReading: async () =>
    convertToReading(
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
    ),

  async watchReadings(onReading) {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Highest,
        timeInterval: LOCATION_INTERVAL_MS,
        distanceInterval: 0,
      },
      (location) => onReading(convertToReading(location)),
    );
    return () => subscription.remove();
  },
};
