import { calculateRatio, calculateSum, type HoleTallies } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Row } from '@/components/common';
import { formatCount, formatDecimal } from '@/utils/formatNumbers';

import { Statistic } from './Statistic';

export function ParAveragesCard({
  strokesByPar,
}: Pick<HoleTallies, 'strokesByPar'>): ReactElement | null {
  const totalHoleCount = calculateSum(Object.values(strokesByPar).map((tally) => tally.holeCount));
  if (totalHoleCount === 0) return null;

  return (
    <ChartCard title="Average by par" sampleSize={formatCount(totalHoleCount, 'hole')}>
      <Row gap="sm" align="flex-start">
        {Object.entries(strokesByPar).map(([par, { strokeCount, holeCount }]) => (
          <Statistic
            key={par}
            flex={1}
            label={`Par ${par}s`}
            value={formatDecimal(calculateRatio(strokeCount, holeCount), 2)}
            sampleSize={formatCount(holeCount, 'hole')}
          />
        ))}
      </Row>
    </ChartCard>
  );
}
