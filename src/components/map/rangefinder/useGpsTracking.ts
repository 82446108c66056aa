import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useServices } from '@/hooks/useServices';
import { LOCATION_INTERVAL_MS, type LocationReading } from '@/services/locationService';
import { clearGpsReading, clearStaleGpsReading, receiveGpsReading } from '@/store/gpsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsInForeground } from '@/store/sync/connectivity';

/**
 * Stores GPS readings while the calling screen is focused and the app is in the foreground. A
 * reading does not re-render the caller.
 */
export function useGpsTracking(): void {
  const dispatch = useAppDispatch();
  const { locationService } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  const isAllowed = useLocationPermission().permission === 'granted' && isInForeground;
  // iOS ignores the requested interval. The arrival time replaces the satellites' timestamp, which
  // a phone with a wrong clock would always judge stale.
  const storeReading = useThrottledCallback(
    (reading: LocationReading) =>
      dispatch(receiveGpsReading({ ...reading, timestamp: Date.now() })),
    LOCATION_INTERVAL_MS,
  );

  useEffect(() => {
    if (!isAllowed) dispatch(clearGpsReading());
    if (!isAllowed || !isFocused) return;

    const clearStaleReading = (): unknown => dispatch(clearStaleGpsReading(Date.now()));
    clearStaleReading();
    const timer = setInterval(clearStaleReading, LOCATION_INTERVAL_MS);
    const stopWatch = locationService.watchReadings(storeReading);
    return () => {
      stopWatch();
      clearInterval(timer);
      storeReading.cancel();
    };
  }, [dispatch, isAllowed, isFocused, locationService, storeReading]);
}
