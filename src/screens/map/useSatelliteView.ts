import { useServices } from '@/hooks/useServices';
import type { SatelliteMapComponent } from '@/services/satelliteMap';
import { selectPreferences, updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';
import { selectIsOnline } from '@/store/sync/connectivity';

interface SatelliteView {
  /** `null` offline, and in a build without a Google Maps API key. */
  SatelliteMap: SatelliteMapComponent | null;
  isPreferred: boolean;
  togglePreference: () => void;
}

export function useSatelliteView(): SatelliteView {
  const dispatch = useAppDispatch();
  const { SatelliteMap } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isPreferred = useAppSelector((state) => selectPreferences(state).isShowingSatellite);

  function togglePreference(): void {
    if (!SatelliteMap) dispatch(showSnackbar('Satellite view isn’t available on this device.'));
    else if (!isOnline)
      dispatch(showSnackbar('Satellite view needs a signal. Distances work without one.'));
    else dispatch(updatePreferences({ isShowingSatellite: !isPreferred }));
  }

  return { SatelliteMap: isOnline ? SatelliteMap : null, isPreferred, togglePreference };
}
