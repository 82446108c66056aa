import type {
  LocationPermission,
  LocationReading,
  LocationService,
} from '@/services/locationService';
import { watchWithRestart } from '@/services/locationWatch';

function convertToReading({ coords, timestamp }: GeolocationPosition): LocationReading {
  return {
    position: { lat: coords.latitude, lng: coords.longitude },
    accuracyMeters: coords.accuracy,
    timestamp,
  };
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

function getCurrentReading(): Promise<LocationReading> {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  ).then(convertToReading);
}

async function subscribeToReadings(
  onReading: (reading: LocationReading) => void,
): Promise<{ remove(): void }> {
  const watchId = navigator.geolocation.watchPosition((position) =>
    onReading(convertToReading(position)),
  );
  return { remove: () => navigator.geolocation.clearWatch(watchId) };
}

export const browserLocationService: LocationService = {
  getPermission,
  getCurrentReading,
  requestPermission: () => getCurrentReading().then(getPermission, getPermission),
  openSettings: async () =>
    alert("Allow location in the browser's site settings, or simulate it from the dev menu."),
  watchReadings: (onReading) => watchWithRestart(subscribeToReadings, onReading),
};
