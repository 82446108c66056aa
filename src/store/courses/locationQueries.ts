import type { GeoPoint } from '@tap-in/golf-rules';

import type { LocationPermission } from '@/services/locationService';

import { createLocalQuery, localApi } from '../localApi';

const locationQueries = localApi.injectEndpoints({
  endpoints: (build) => ({
    getLocationPermission: build.query<LocationPermission, void>({
      queryFn: createLocalQuery(({ services }) => services.locationService.getPermission()),
    }),
    /** `null` when the phone has no reading, as with location services switched off. */
    getCoarsePosition: build.query<GeoPoint | null, void>({
      queryFn: createLocalQuery(({ services }) =>
        services.locationService.getCurrentReading().then(
          ({ position }) => position,
          () => null,
        ),
      ),
    }),
  }),
});

export const { useGetLocationPermissionQuery, useGetCoarsePositionQuery } = locationQueries;
