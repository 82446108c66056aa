import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LocationPermission } from '@/services/locationService';
import { useGetLocationPermissionQuery } from '@/store/courses/locationQueries';

import { useServices } from './useServices';

export interface LocationPermissionState {
  /** `undefined` until it has been read. */
  permission: LocationPermission | undefined;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<void>;
  /** Opens the system settings, where a denial can be reversed. */
  openSettings: () => Promise<void>;
}

/** Shared by every screen, and read again whenever the screen or the app returns to the front. */
export function useLocationPermission(): LocationPermissionState {
  const { locationService } = useServices();
  const isFocused = useIsFocused();
  const { data: permission, refetch } = useGetLocationPermissionQuery(undefined, {
    refetchOnFocus: true,
  });

  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, refetch]);

  async function requestPermission(): Promise<void> {
    await locationService.requestPermission();
    await refetch();
  }

  return { permission, requestPermission, openSettings: () => locationService.openSettings() };
}
