import {
  calculateQualityShare,
  calculateSum,
  countRatedShots,
  SHOT_QUALITIES,
  type ClubQuality,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { SHOT_QUALITY_LABELS } from '@/components/map/shots/shotLabels';
import { useAppTheme } from '@/theme';
import { formatCount, formatPercent } from '@/utils/formatNumbers';

import { StackedBar } from '../StackedBar';
import { ClubRow } from './ClubRow';

export function ClubQualityCard({ clubs }: { clubs: ClubQuality[] }): ReactElement {
  const { colors, scoreColors } = useAppTheme();
  const fills = { good: scoreColors.par, ok: colors.chartMuted, poor: scoreColors.birdie };
  const shotCount = calculateSum(clubs.map(({ tally }) => countRatedShots(tally)));

  return (
    <ChartCard title="Quality by club" sampleSize={formatCount(shotCount, 'shot')}>
      <Legend
        items={SHOT_QUALITIES.map((quality) => ({
          label: SHOT_QUALITY_LABELS[quality],
          fill: fills[quality],
        }))}
      />
      {clubs.map(({ club, tally }) => (
        <ClubRow
          key={club}
          club={club}
          shotCount={countRatedShots(tally)}
          figure={formatPercent(calculateQualityShare(tally, 'good'))}
          caption="good"
          spokenFigures={`${tally.good} good, ${tally.ok} OK, ${tally.poor} poor`}
        >
          <StackedBar
            segments={SHOT_QUALITIES.map((quality) => ({
              value: tally[quality],
              fill: fills[quality],
            }))}
          />
        </ClubRow>
      ))}
    </ChartCard>
  );
}
