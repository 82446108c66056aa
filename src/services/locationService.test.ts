import * as Location from 'expo-location';

import { deviceLocationService } from './locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPosition = jest.mocked(Location.watchPositionAsync);
const removeSubscription = jest.fn();

function buildLocation(ageMs = 0) {
  const coords = {
    latitude: 36.5,
    longitude: -121.9,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  return { coords, timestamp: Date.now() - ageMs };
}

function emitLocation({ ageMs = 0 } = {}) {
  watchPosition.mock.lastCall![1](buildLocation(ageMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  removeSubscription.mockClear();
  watchPosition.mockReset().mockResolvedValue({ remove: removeSubscription });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('getPermission', () => {
  it.each([
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { scope: 'whenInUse', accuracy: 'reduced' } }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('returns %s for %j', async (expectedPermission, response) => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue(response as Location.LocationPermissionResponse);

    expect(await deviceLocationService.getPermission()).toBe(expectedPermission);
  });
});

describe('getCurrentReading', () => {
  it('returns a recent position without waiting for a new one', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(buildLocation(30_000));

    const reading = await deviceLocationService.getCurrentReading();

    expect(reading.timestamp).toBe(Date.now() - 30_000);
  });

  it("requests a new position without Android's settings dialog", async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValue(null);
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue(buildLocation());

    await deviceLocationService.getCurrentReading();

    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('watchReadings', () => {
  it('subscribes again after 8 s without a reading, and removes the silent subscription', async () => {
    deviceLocationService.watchReadings(jest.fn());

    await jest.advanceTimersByTimeAsync(8_000);

    expect(watchPosition).toHaveBeenCalledTimes(2);
    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('keeps one subscription while readings arrive', async () => {
    deviceLocationService.watchReadings(jest.fn());

    await jest.advanceTimersByTimeAsync(6_000);
    emitLocation();
    await jest.advanceTimersByTimeAsync(6_000);

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('recovers from a subscription that failed', async () => {
    const onReading = jest.fn();
    watchPosition.mockRejectedValueOnce(new Error('location services are disabled'));
    deviceLocationService.watchReadings(onReading);

    await jest.advanceTimersByTimeAsync(8_000);
    emitLocation();

    expect(watchPosition).toHaveBeenCalledTimes(2);
    expect(onReading).toHaveBeenCalledWith(
      expect.objectContaining({ position: { lat: 36.5, lng: -121.9 } }),
    );
  });

  it('drops an old cached position at the start of a subscription', () => {
    const onReading = jest.fn();
    deviceLocationService.watchReadings(onReading);

    emitLocation({ ageMs: 600_000 });

    expect(onReading).not.toHaveBeenCalled();
  });

  it('removes a subscription that was still starting when the watch stopped', async () => {
    const stopWatch = deviceLocationService.watchReadings(jest.fn());

    stopWatch();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(removeSubscription).toHaveBeenCalledTimes(1);
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});
