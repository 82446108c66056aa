import { calculateRatio, type HoleTallies, type RoundAverages } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { Row } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatCount, formatDecimal } from '@/utils/formatNumbers';

import { formatShare } from './formatShare';
import { Statistic } from './Statistic';

const PUTT_GROUPS = [
  { key: 'zero', label: 'Holed out', color: 'eagle' },
  { key: 'one', label: '1 putt', color: 'birdie' },
  { key: 'two', label: '2 putts', color: 'par' },
  { key: 'threePlus', label: '3+ putts', color: 'bogey' },
] as const;

function PuttShareChart({ tallies }: { tallies: HoleTallies }): ReactElement {
  const { scoreColors } = useAppTheme();
  const groups = PUTT_GROUPS.map((group) => {
    const holeCount = tallies.holesByPutts[group.key];
    return { ...group, holeCount, share: holeCount / tallies.putts.holeCount };
  }).filter(({ key, holeCount }) => key !== 'zero' || holeCount > 0);
  const spokenShares = groups.map(({ label, share }) => `${label} ${formatShare(share)}`);

  return (
    <BarChart
      hasValueLabels
      height={88}
      items={groups}
      getValue={({ share }) => share}
      formatValue={formatShare}
      getLabel={({ label }) => label}
      getColor={({ color }) => scoreColors[color]}
      describeItem={({ holeCount }) => formatCount(holeCount, 'hole')}
      summary={`Putting: ${spokenShares.join(', ')}`}
    />
  );
}

interface PuttingCardProps {
  tallies: HoleTallies;
  roundAverages: RoundAverages[];
}

export function PuttingCard({ tallies, roundAverages }: PuttingCardProps): ReactElement {
  const { strokeCount, holeCount } = tallies.putts;
  const sampleSize = formatCount(holeCount, 'hole');

  return (
    <ChartCard title="Putting" sampleSize={sampleSize}>
      <Row gap="sm" align="flex-start">
        {roundAverages.map((averages) => {
          const unit = averages.holeCount === 9 ? 'nine' : 'round';
          return (
            <Statistic
              key={unit}
              flex={1}
              label={unit === 'round' ? 'Putts per round' : 'Per nine'}
              value={formatDecimal(averages.averagePutts)}
              sampleSize={formatCount(averages.puttRoundCount, unit)}
            />
          );
        })}
        <Statistic
          flex={1}
          label="Per hole"
          value={formatDecimal(calculateRatio(strokeCount, holeCount), 2)}
          sampleSize={sampleSize}
        />
      </Row>
      {holeCount > 0 && <PuttShareChart tallies={tallies} />}
    </ChartCard>
  );
}
