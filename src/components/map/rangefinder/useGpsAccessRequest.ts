import { useLocationPermission } from '@/hooks/useLocationPermission';

/** The step that gets location permission. */
export interface GpsAccessRequest {
  label: string;
  onPress: () => void;
}

/** Returns `null` when permission is granted, or has not been read yet. */
export function useGpsAccessRequest(): GpsAccessRequest | null {
  const { permission, requestPermission, openSettings } = useLocationPermission();
  if (permission === 'undetermined')
    return { label: 'Turn on GPS', onPress: () => void requestPermission() };
  if (permission === 'denied')
    return { label: 'Allow GPS in Settings', onPress: () => void openSettings() };
  if (permission === 'approximate')
    return { label: 'Allow precise location', onPress: () => void openSettings() };
  return null;
}
