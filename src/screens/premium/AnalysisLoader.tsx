import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { DetailLayout, QueryStatus } from '@/components/common';
import { FEATURE_TEXTS } from '@/components/premium/features';
import { PremiumLock } from '@/components/premium/PremiumLock';
import { usePremium } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useListFinishedRoundsQuery } from '@/store/rounds/roundQueries';
import { selectIsRestoring } from '@/store/sync/syncSlice';

interface AnalysisLoaderProps {
  feature: PremiumFeature;
  /** How many of the newest rounds to read. The default is all of them. */
  limit?: number;
  /** Receives the finished rounds, newest first. */
  children: (rounds: Round[]) => ReactElement;
}

/** Renders the screen of an analysis, or its locked, loading or error state. */
export function AnalysisLoader({ feature, limit, children }: AnalysisLoaderProps): ReactElement {
  const { isPremium } = usePremium();
  const isRestoring = useAppSelector(selectIsRestoring);
  const { data, error, refetch } = useListFinishedRoundsQuery({ limit }, { skip: !isPremium });
  if (isPremium && data && (data.length > 0 || !isRestoring)) return children(data);

  return (
    <DetailLayout title={FEATURE_TEXTS[feature].title}>
      <PremiumLock feature={feature} variant="page">
        <QueryStatus query={{ error, refetch }} shape="cards" />
      </PremiumLock>
    </DetailLayout>
  );
}
