import {
  calculateSum,
  SCORE_CATEGORIES,
  type HoleTallies,
  type ScoreCategory,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { useAppTheme } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

import { formatShare } from './formatShare';

const CATEGORY_LABELS: Record<ScoreCategory, { short: string; full: string }> = {
  eagle: { short: 'Eagle+', full: 'Eagle or better' },
  birdie: { short: 'Birdie', full: 'Birdie' },
  par: { short: 'Par', full: 'Par' },
  bogey: { short: 'Bogey', full: 'Bogey' },
  double: { short: 'Double', full: 'Double bogey' },
  triple: { short: 'Triple+', full: 'Triple or worse' },
};

export function ScoringCard({ scores }: Pick<HoleTallies, 'scores'>): ReactElement | null {
  const { scoreColors } = useAppTheme();
  const holeCount = calculateSum(Object.values(scores));
  if (holeCount === 0) return null;

  const getShare = (category: ScoreCategory): number => scores[category] / holeCount;
  const spokenShares = SCORE_CATEGORIES.map(
    (category) => `${CATEGORY_LABELS[category].full} ${formatShare(getShare(category))}`,
  );

  return (
    <ChartCard title="Scoring" sampleSize={formatCount(holeCount, 'hole')}>
      <BarChart
        hasValueLabels
        height={96}
        items={SCORE_CATEGORIES}
        getValue={getShare}
        formatValue={formatShare}
        getLabel={(category) => CATEGORY_LABELS[category].short}
        getColor={(category) => scoreColors[category]}
        describeItem={(category) =>
          joinDetails(CATEGORY_LABELS[category].full, formatCount(scores[category], 'hole'))
        }
        summary={`Scoring: ${spokenShares.join(', ')}`}
      />
    </ChartCard>
  );
}
