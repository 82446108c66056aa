import { useEffect, useLayoutEffect } from 'react';

import { usePremium } from '@/hooks/usePremium';
import { navigationRef } from '@/navigation/NavigationRoot';
import type { PremiumFeature } from '@/navigation/routes';
import type { api } from '@/services/api/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { scheduleExpiry } from '@/store/premium/billingThunks';
import { selectRefusedMutation } from '@/store/premium/paywallSlice';
import { selectIsInForeground } from '@/store/sync/connectivity';

const FEATURES_BY_ENDPOINT: Record<string, PremiumFeature> = {
  createLeague: 'privateLeagues',
  updateLeague: 'privateLeagues',
} satisfies Partial<Record<keyof typeof api.endpoints, PremiumFeature>>;

/** Ends premium on time, and opens the paywall when the server answers an action with 402. */
export function usePremiumEffects(): void {
  const dispatch = useAppDispatch();
  const { isPremium, premiumUntil } = usePremium();
  const isInForeground = useAppSelector(selectIsInForeground);
  const refusedMutation = useAppSelector(selectRefusedMutation);

  // Timers pause while the app is suspended, so each return to the foreground reads the clock again.
  useLayoutEffect(() => {
    if (!isInForeground || !isPremium || premiumUntil === null) return;
    return dispatch(scheduleExpiry(premiumUntil));
  }, [dispatch, isInForeground, isPremium, premiumUntil]);

  useEffect(() => {
    if (!refusedMutation) return;
    navigationRef.navigate('Paywall', {
      feature: FEATURES_BY_ENDPOINT[refusedMutation.endpointName],
    });
  }, [refusedMutation]);
}
