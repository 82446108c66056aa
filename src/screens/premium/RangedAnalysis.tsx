import { HANDICAP_WINDOW_SIZE, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { DetailLayout, SegmentedControl } from '@/components/common';
import { FEATURE_TEXTS } from '@/components/premium/features';
import type { PremiumFeature } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';

import { AnalysisLoader } from './AnalysisLoader';

const RANGE_CHOICES = [
  { value: 'recent', label: `Last ${HANDICAP_WINDOW_SIZE} rounds` },
  { value: 'all', label: 'All rounds' },
];

interface RangedAnalysisProps {
  feature: PremiumFeature;
  children: (rounds: Round[]) => ReactElement;
}

/** The screen of an analysis over the recent rounds, or over all of them. */
export function RangedAnalysis({ feature, children }: RangedAnalysisProps): ReactElement {
  const [range, setRange] = useState('recent');
  const roundCount = useAppSelector((state) => selectRoundSummaries(state).length);

  return (
    <AnalysisLoader feature={feature} limit={range === 'recent' ? HANDICAP_WINDOW_SIZE : undefined}>
      {(rounds) => (
        <DetailLayout title={FEATURE_TEXTS[feature].title}>
          {roundCount > HANDICAP_WINDOW_SIZE && (
            <SegmentedControl
              label="Rounds"
              choices={RANGE_CHOICES}
              value={range}
              onChange={setRange}
            />
          )}
          {children(rounds)}
        </DetailLayout>
      )}
    </AnalysisLoader>
  );
}
