import * as Location from 'expo-location';

import { deviceLocationService } from './locationService';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: jest.fn(),
}));

const watchPosition = jest.mocked(Location.watchPositionAsync);
const removeSubscription = jest.fn();

function emitLocation({ ageMs = 0 } = {}) {
  const coords = {
    latitude: 36.5,
    longitude: -121.9,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  };
  watchPosition.mock.lastCall![1]({ coords, timestamp: Date.now() - ageMs });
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
