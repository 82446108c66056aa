import type { GeoPoint } from '@tap-in/golf-rules';

import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useGetCoarsePositionQuery } from '@/store/courses/locationQueries';

const MAX_POSITION_AGE_SECONDS = 60;

export interface PositionFailure {
  reason: 'undetermined' | 'denied' | 'unavailable';
  /** Requests the permission, opens the system settings or retries, depending on `reason`. */
  recover: () => unknown;
}

export interface CoarsePosition {
  /** `null` while it is being read, and after a failure. */
  position: GeoPoint | null;
  failure: PositionFailure | null;
}

/** One reading, accurate enough to sort courses by distance. It never prompts by itself. */
export function useCoarsePosition(): CoarsePosition {
  const { permission, requestPermission, openSettings } = useLocationPermission();
  const { data, isFetching, refetch } = useGetCoarsePositionQuery(undefined, {
    skip: permission !== 'granted' && permission !== 'approximate',
    refetchOnFocus: true,
    refetchOnMountOrArgChange: MAX_POSITION_AGE_SECONDS,
  });

  if (permission === 'undetermined') {
    return { position: null, failure: { reason: permission, recover: requestPermission } };
  }
  if (permission === 'denied') {
    return { position: null, failure: { reason: permission, recover: openSettings } };
  }
  if (data === null && !isFetching) {
    return { position: null, failure: { reason: 'unavailable', recover: refetch } };
  }
  return { position: data ?? null, failure: null };
}
